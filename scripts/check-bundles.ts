import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { EXPO_ENVIRONMENT } from "./expo-environment";

const PLATFORMS = ["android", "ios"];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\/|node_modules\/(tesseract\.js|idb-keyval)\//;

function listBundleSources(outputDirectory: string, platform: string): string[] {
    const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
    const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
    if (!sourceMapName) {
        throw new Error(`No source map was exported: platform=${platform}`);
    }
    const sources: string[] = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), "utf8")).sources;
    return sources.map((source) => source.replace(process.cwd(), ""));
}

// Exports the production bundles for both platforms and fails if either holds development code.
const outputDirectory = mkdtempSync(path.join(tmpdir(), "clearleaf-bundles-"));
// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
execFileSync("expo", ["export", "--source-maps", "--output-dir", outputDirectory, ...bytecodeOptions], {
    stdio: "inherit",
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: "https://api.clearleaf.example" },
});
for (const platform of PLATFORMS) {
    const sources = listBundleSources(outputDirectory, platform);
    if (!sources.some((source) => /^\/?src\/register-app/.test(source))) {
        throw new Error(`Source paths are not relative to the project: platform=${platform}, first=${sources[0]}`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0) {
        throw new Error(`The ${platform} bundle contains development code: ${forbiddenSources.join(", ")}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from development code`);
}
rmSync(outputDirectory, { recursive: true });
