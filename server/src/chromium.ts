import which from "which";
import type { Config } from "./config.js";
import { ConfigurationError } from "./errors.js";

const EXECUTABLE_NAMES = [
    "chromium",
    "chromium-browser",
    "google-chrome",
    "/Applications/Chromium.app/Contents/MacOS/Chromium",
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** Returns the executable named by `CHROMIUM_PATH`, or else the first installed Chromium or Chrome. */
export function getChromiumPath({ chromiumPath }: Pick<Config, "chromiumPath">): string {
    const candidates = chromiumPath ? [chromiumPath] : EXECUTABLE_NAMES;
    const path = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!path) {
        throw new ConfigurationError(
            `Chromium was not found at ${chromiumPath ?? "any directory of PATH"}: set CHROMIUM_PATH to its executable.`,
        );
    }
    return path;
}
