import path from "node:path";

import { copyTesseractAssets } from "../../dev/browser/copy-tesseract-assets";
import { findChromium } from "../../scripts/chromium";
import { EXPO_ENVIRONMENT } from "../../scripts/expo-environment";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

// With USE_DEV_SERVERS=1 the tests drive a running `npm run dev`, which saves the export.
const usesDevServers = process.env.USE_DEV_SERVERS === "1";
const API_PORT = usesDevServers ? 4000 : 4100;
const PREVIEW_PORT = usesDevServers ? 8081 : 8181;

export const API_URL = `http://localhost:${API_PORT}`;
export const CONTROL_URL = `http://127.0.0.1:${API_PORT + 1}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

copyTesseractAssets();

const webServers = [
    {
        command: "npm run --silent dev",
        cwd: path.join(PROJECT_DIRECTORY, "server"),
        env: { PORT: String(API_PORT), PREVIEW_PORT: String(PREVIEW_PORT), GEMINI_API_KEY: "" },
        url: `${API_URL}/health`,
    },
    {
        command: `expo export --platform web --output-dir dist && sirv dist --single --quiet --port ${PREVIEW_PORT}`,
        cwd: path.join(PROJECT_DIRECTORY, "dev"),
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: String(API_PORT) },
        url: PREVIEW_URL,
        timeout: 600_000,
    },
];

export const sharedConfig = {
    // The fake Gemini's behaviour is shared by all tests.
    workers: 1,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: "list",
    outputDir: path.join(PROJECT_DIRECTORY, "test-results"),
    webServer: usesDevServers ? [] : webServers,
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        locale: "en-US",
        actionTimeout: 20_000,
        launchOptions: { executablePath: findChromium() },
    },
};
