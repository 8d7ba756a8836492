import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { afterAll, expect, it } from "vitest";
import { startFakeGemini } from "../fake-gemini/index.js";

const gemini = await startFakeGemini();
afterAll(() => gemini.close());

function runScript() {
    return promisify(execFile)(process.execPath, ["--import", "tsx", "scripts/check-gemini.ts"], {
        cwd: path.join(import.meta.dirname, "../.."),
        env: { ...process.env, GEMINI_API_KEY: "test-key", GEMINI_BASE_URL: gemini.url },
    });
}

it("reports a working translation, summary and question", async () => {
    gemini.setBehavior({});

    const { stdout } = await runScript();

    expect(stdout.match(/^ok \w+/gm)).toEqual(["ok translation", "ok summary", "ok question"]);
});

it("exits with 1 and names Gemini's error", async () => {
    gemini.setBehavior({ failures: ["payment_required"] });

    await expect(runScript()).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining("HTTP 402") });
});
