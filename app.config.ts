import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const VARIANTS = {
    development: { name: "Clearleaf Dev", id: "app.clearleaf.dev", scheme: "clearleaf-dev" },
    preview: { name: "Clearleaf Preview", id: "app.clearleaf.preview", scheme: "clearleaf-preview" },
    production: { name: "Clearleaf", id: "app.clearleaf", scheme: "clearleaf" },
};

const BRAND_COLOR = "#0b6e5a";

const DOCUMENT_TYPES = [
    { mimeType: "application/pdf", uniformType: "com.adobe.pdf" },
    { mimeType: "application/msword", uniformType: "com.microsoft.word.doc" },
    {
        mimeType: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
        uniformType: "org.openxmlformats.wordprocessingml.document",
    },
    { mimeType: "text/plain", uniformType: "public.plain-text" },
];

// Android shares links and snippets as text/plain too, and those are not files.
const SHARED_MIME_TYPES = DOCUMENT_TYPES.map(({ mimeType }) => mimeType).filter((type) => type !== "text/plain");

const variantName = (process.env.APP_VARIANT ?? "production") as keyof typeof VARIANTS;
const variant = VARIANTS[variantName];
const isProduction = variantName === "production";

const config: ExpoConfig = {
    name: variant.name,
    slug: "clearleaf",
    scheme: variant.scheme,
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    locales: Object.fromEntries(["es", "de", "fr", "zh-Hans"].map((tag) => [tag, `./assets/locales/${tag}.json`])),
    ios: {
        bundleIdentifier: variant.id,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            CFBundleDocumentTypes: [
                {
                    CFBundleTypeName: "Document",
                    CFBundleTypeRole: "Viewer",
                    LSHandlerRank: "Alternate",
                    LSItemContentTypes: DOCUMENT_TYPES.map((type) => type.uniformType),
                },
            ],
            LSSupportsOpeningDocumentsInPlace: false,
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isProduction },
        },
    },
    android: {
        package: variant.id,
        allowBackup: false,
        adaptiveIcon: {
            backgroundColor: BRAND_COLOR,
            foregroundImage: "./assets/icon-foreground.png",
            monochromeImage: "./assets/icon-foreground.png",
        },
        blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
        intentFilters: [
            {
                action: "VIEW",
                category: ["DEFAULT"],
                data: DOCUMENT_TYPES.map(({ mimeType }) => ({ scheme: "content", mimeType })),
            },
        ],
    },
    plugins: [
        "expo-router",
        "expo-font",
        "expo-web-browser",
        ["expo-sharing", { android: { enabled: true, singleShareMimeTypes: SHARED_MIME_TYPES } }],
        ["expo-dev-client", { addGeneratedScheme: !isProduction }],
        ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
        ["expo-localization", { supportedLocales: ["en", "es", "de", "fr", "zh-Hans"] }],
        [
            "expo-image-picker",
            {
                cameraPermission: "Clearleaf uses the camera to scan printed pages.",
                photosPermission: "Clearleaf reads the photos of pages that you choose.",
                microphonePermission: false,
            },
        ],
        [
            "expo-splash-screen",
            { image: "./assets/icon-foreground.png", imageWidth: 240, backgroundColor: BRAND_COLOR },
        ],
        [
            "expo-build-properties",
            // pdf.js needs the WebKit of iOS 16.4.
            { ios: { deploymentTarget: "16.4" }, android: { usesCleartextTraffic: !isProduction } },
        ],
        "./plugins/with-async-storage-size.js",
        "./plugins/with-backup-exclusion.js",
        "./plugins/with-single-use-launch-intent.js",
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
