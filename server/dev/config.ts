import { networkInterfaces } from "node:os";
import path from "node:path";
import { loadConfig, loadDatabaseConfig, type Config, type Environment } from "../src/config.js";
import { getDatabaseName } from "./database.js";

const DEFAULT_PREVIEW_PORT = "8081";
const APP_REDIRECT_URIS = ["clearleaf://auth", "clearleaf-dev://auth", "clearleaf-preview://auth"];

function listPreviewOrigins(port: string): string[] {
    const addresses = Object.values(networkInterfaces())
        .flatMap((entries) => entries ?? [])
        .filter(({ family }) => family === "IPv4")
        .map(({ address }) => address);
    return ["localhost", ...addresses].map((host) => `http://${host}:${port}`);
}

/** Completes `env` with development defaults, and points it at the stand-ins. */
export function buildDevConfig(env: Environment, standIns: { smtpUrl: string; geminiUrl: string }): Config {
    const previewOrigins = listPreviewOrigins(env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT);
    // One directory per database, because the orphan clean-up deletes the files that its database does not list.
    const storageDirectory = path.join(import.meta.dirname, "../storage", getDatabaseName(loadDatabaseConfig(env).url));
    const fakeGeminiVariables = {
        GEMINI_API_KEY: "fake",
        GEMINI_BASE_URL: standIns.geminiUrl,
        GEMINI_RETRY_DELAY_MS: "50",
    };
    return loadConfig({
        LOG_LEVEL: "warn",
        MAIL_FROM: "Clearleaf <sign-in@clearleaf.test>",
        STORAGE_DIRECTORY: env.S3_BUCKET ? undefined : storageDirectory,
        CORS_ORIGINS: previewOrigins.join(),
        REDIRECT_URIS: [...APP_REDIRECT_URIS, ...previewOrigins.map((origin) => `${origin}/auth`)].join(),
        SIGN_IN_CODES_PER_IP: "10000",
        ...env,
        ...(env.GEMINI_API_KEY ? {} : fakeGeminiVariables),
        SMTP_URL: standIns.smtpUrl,
    });
}
