import { describe, expect, it } from "vitest";
import { getChromiumPath } from "../../src/chromium.js";
import { loadConfig } from "../../src/config.js";

const REQUIRED_VARIABLES = {
    DATABASE_URL: "postgres://localhost/clearleaf",
    GEMINI_API_KEY: "key",
    SMTP_URL: "smtp://localhost",
    MAIL_FROM: "sign-in@example.test",
    STORAGE_DIRECTORY: "files",
};

describe("loadConfig", () => {
    it("names every missing variable in one line", () => {
        expect(() => loadConfig({})).toThrow(/^.*DATABASE_URL: is not set.*GEMINI_API_KEY.*SMTP_URL.*S3_BUCKET.*$/);
    });

    it("treats an empty variable as unset", () => {
        expect(loadConfig({ ...REQUIRED_VARIABLES, PORT: "" }).http.port).toBe(4000);
    });

    it("trusts no proxy and no browser origin by default", () => {
        expect(loadConfig(REQUIRED_VARIABLES).http).toMatchObject({ trustedProxies: [], corsOrigins: [] });
    });

    it.each([
        ["DATABASE_URL", "mysql://localhost/clearleaf"],
        ["RESULT_CONCURRENCY", "0"],
        ["REDIRECT_URIS", "clearleaf://auth, not a URI"],
        ["TRUSTED_PROXIES", "true"],
        ["S3_BUCKET", "second-store"],
    ])("refuses %s=%s", (name, value) => {
        expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
    });
});

describe("getChromiumPath", () => {
    it("says what to set when the executable is missing", () => {
        expect(() => getChromiumPath({ chromiumPath: "/missing/chromium" })).toThrow("set CHROMIUM_PATH");
    });
});
