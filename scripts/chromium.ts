import which from "which";

const CANDIDATES = [
    "chromium",
    "chromium-browser",
    "google-chrome",
    "google-chrome-stable",
    "/Applications/Chromium.app/Contents/MacOS/Chromium",
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
    "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

/** Returns the Chromium or Chrome executable named by CHROMIUM_PATH, else one on PATH or in a usual location. */
export function findChromium(): string {
    const configuredPath = process.env.CHROMIUM_PATH;
    for (const candidate of configuredPath ? [configuredPath] : CANDIDATES) {
        const path = which.sync(candidate, { nothrow: true });
        if (path) {
            return path;
        }
    }
    throw new Error(
        configuredPath
            ? `CHROMIUM_PATH=${configuredPath} is not an executable: set it to the path of Chromium or Chrome.`
            : "Chromium not found: install it, or set CHROMIUM_PATH to the path of Chromium or Chrome.",
    );
}
