const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jsdoc = require("eslint-plugin-jsdoc");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**", "**/testing/**", "e2e/**", "bench/app/**"];

// Jest and the browser preview have these built-ins, so only a phone would show the failure.
const HERMES_MESSAGE = "Hermes does not implement this built-in.";
const MISSING_GLOBALS = ["WebAssembly", "crypto", "document", "window", "localStorage", "navigator", "TextDecoder"];
const MISSING_PROPERTIES = [
    ...["Segmenter", "DisplayNames", "PluralRules", "RelativeTimeFormat", "ListFormat"].map((property) => ({
        object: "Intl",
        property,
    })),
    { object: "Object", property: "groupBy" },
    { object: "Map", property: "groupBy" },
    { object: "Promise", property: "withResolvers" },
    { object: "Array", property: "fromAsync" },
    { object: "AbortSignal", property: "timeout" },
    { object: "AbortSignal", property: "any" },
    ...[
        "toSorted",
        "throwIfAborted",
        "union",
        "intersection",
        "difference",
        "symmetricDifference",
        "isSubsetOf",
        "isSupersetOf",
        "isDisjointFrom",
    ].map((property) => ({ property })),
];

const DEV_ONLY_IMPORTS = {
    regex: "^(\\.|@/).*/(dev|test|server)/",
    message: "Production code imports nothing from dev/, test/ or server/.",
};

/** Forbids the files of `directories` in src/ to import from the layers in `upperLayers`. */
function restrictLayer(directories, upperLayers) {
    const upwardImports = {
        regex: `^@/(${upperLayers.join("|")})/`,
        message: "Imports point from routes down to models.",
    };
    return {
        files: directories.map((directory) => `src/${directory}/**`),
        ignores: TEST_FILES,
        rules: { "no-restricted-imports": ["error", { patterns: [DEV_ONLY_IMPORTS, upwardImports] }] },
    };
}

module.exports = defineConfig([
    // The server has a configuration of its own.
    globalIgnores(["server/", "**/dist/", "**/.expo/", "dev/public/", "android/", "ios/", "src/api/schema.d.ts"]),
    expoConfig,
    {
        rules: {
            curly: ["error", "all"],
            "no-empty": "error",
            "@typescript-eslint/no-unused-vars": "off",
            "import/no-named-as-default-member": "off",
        },
    },
    {
        files: ["**/*.{ts,tsx}"],
        rules: { "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }] },
    },
    { files: ["**/*.js"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
    {
        files: ["**/*.{ts,tsx}"],
        ignores: TEST_FILES,
        plugins: { jsdoc },
        rules: {
            "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
            "@typescript-eslint/no-explicit-any": "error",
            "jsdoc/require-jsdoc": ["error", { publicOnly: true }],
            "jsdoc/no-types": "error",
        },
    },
    {
        files: ["index.ts", "src/**", "extractor/**"],
        ignores: TEST_FILES,
        rules: { "no-restricted-imports": ["error", { patterns: [DEV_ONLY_IMPORTS] }] },
    },
    {
        files: ["index.ts", "src/**"],
        ignores: TEST_FILES,
        rules: {
            "no-restricted-syntax": [
                "error",
                {
                    selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > LogicalExpression",
                    message: "On a phone, NativeWind drops className when style is false. Pass undefined.",
                },
            ],
            "no-restricted-globals": ["error", ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))],
            "no-restricted-properties": [
                "error",
                ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
            ],
        },
    },
    restrictLayer(["components", "hooks", "context"], ["app"]),
    restrictLayer(["storage", "api", "services", "sync", "utils"], ["app", "components", "hooks", "context"]),
    restrictLayer(["models"], ["app", "components", "hooks", "context", "storage", "services", "sync"]),
]);
