import { randomUUID } from "node:crypto";
import contentDisposition from "content-disposition";
import { afterAll, describe, expect, it } from "vitest";
import { User } from "../../src/modules/account/model.js";
import { startFakeGemini } from "../fake-gemini/index.js";
import { buildSections, createDocument, createUser } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";
import { readPages } from "./read-pdf.js";

const gemini = await startFakeGemini();
const server = await startTestServer({ env: { GEMINI_BASE_URL: gemini.url }, withWorkers: true });
afterAll(async () => {
    await server.close();
    await gemini.close();
});

interface ResultOptions {
    plan?: "free" | "pro" | "max";
    title?: string;
    action?: "translate" | "summarize";
    status?: "done" | "failed";
}

async function createResult({ plan = "pro", title = "Lease", action = "translate", status = "done" }: ResultOptions) {
    gemini.setBehavior({ failures: status === "failed" ? ["payment_required"] : [] });
    const user = await createUser({ plan });
    const sections = buildSections(["The tenant pays the rent on the third working day of each month."]);
    const document = await createDocument(user, { title, sections });
    const id = randomUUID();
    const body = { id, targetLanguage: "de", ...(action === "summarize" && { length: "short" }) };
    await server.request(user, "POST", `/documents/${document.id}/${action}`, body);
    await expect
        .poll(async () => (await server.request(user, "GET", `/results/${id}`)).json<object>())
        .toMatchObject({ result: { status } });
    const requestExport = (request: object = { layout: "single" }, requester = user) =>
        server.request(requester, "POST", `/results/${id}/export`, request);
    return { user, requestExport };
}

describe("POST /results/:id/export", () => {
    it.each(["pro", "max"] as const)("gives a %s user a summary as a PDF", async (plan) => {
        const { requestExport } = await createResult({ plan, action: "summarize" });

        const response = await requestExport();

        expect(response.headers["content-type"]).toBe("application/pdf");
        expect(await readPages(response.rawPayload)).toEqual([expect.stringContaining("third working day")]);
    });

    it.each([
        ["single", 1],
        ["bilingual", 2],
    ])("prints each Section of a %s translation %i times", async (layout, expectedCount) => {
        const { requestExport } = await createResult({});

        const [page] = await readPages((await requestExport({ layout })).rawPayload);

        expect(page?.match(/The tenant pays/g)).toHaveLength(expectedCount);
    });

    it("names the file after the title and kind, whatever the title holds", async () => {
        const { requestExport } = await createResult({ title: '../"租约"\r\nSet-Cookie: a=b 😀' });

        const response = await requestExport();

        const { parameters } = contentDisposition.parse(String(response.headers["content-disposition"]));
        expect(parameters.filename).toBe("租约 Set-Cookie a=b 😀 – translation.pdf");
    });

    it("refuses a Free user", async () => {
        const { requestExport } = await createResult({ plan: "free" });

        expect((await requestExport()).json()).toMatchObject({ code: "plan_required" });
    });

    it("refuses a user whose plan has expired", async () => {
        const { user, requestExport } = await createResult({});
        await User.update({ planExpiresAt: new Date(0) }, { where: { id: user.id } });

        expect((await requestExport()).json()).toMatchObject({ code: "plan_required" });
    });

    it("refuses an unfinished Result", async () => {
        const { requestExport } = await createResult({ status: "failed" });

        expect((await requestExport()).json()).toMatchObject({ code: "result_not_ready" });
    });

    it("refuses another user's Result", async () => {
        const { requestExport } = await createResult({});

        const response = await requestExport({ layout: "single" }, await createUser({ plan: "pro" }));

        expect(response.statusCode).toBe(404);
    });
});
