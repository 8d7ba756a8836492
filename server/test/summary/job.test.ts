import { describe, expect, it } from "vitest";
import type { Section } from "../../src/modules/documents/schemas.js";
import type { FakeGeminiBehavior } from "../fake-gemini/index.js";
import { startResultHarness } from "../results/harness.js";
import { buildSections } from "../support/factories.js";
import { buildContract } from "../translation/contract.js";

const { gemini, startSummary, waitUntilFinished, sendAction, getUsedQuota } = await startResultHarness();

async function summarize(sections: Section[], body: object = {}) {
    return waitUntilFinished(await startSummary(sections, body));
}

/** Builds one Section of about 2,000 characters for each page. */
function buildBook(pageCount: number): Section[] {
    return buildSections(
        Array.from({ length: pageCount }, (_, index) => ({
            page: index + 1,
            text: `Finding ${index + 1} is stated on this page. ${"Further detail follows. ".repeat(82)}`,
        })),
    );
}

async function interruptSummary() {
    gemini.setBehavior({ failures: ["payment_required"], failOnText: "Finding 300 " });
    const started = await startSummary(buildBook(500));
    const changes = await waitUntilFinished(started);
    gemini.setBehavior({});
    return { started, changes };
}

describe("a document that fits one call", () => {
    it("gets an overview and key points that link to their passages", async () => {
        const source = buildSections([
            { kind: "heading", level: 1, text: "Lease" },
            { text: "The rent is due on the first day.", page: 2 },
        ]);

        const { sections } = await summarize(source, { targetLanguage: "fr" });

        expect(sections).toMatchObject([
            { order: 0, kind: "paragraph", sourceSectionIds: [] },
            {
                kind: "list",
                text: "[fr] The rent is due on the first day.",
                page: 2,
                sourceSectionIds: [source[1]?.id],
            },
        ]);
    });

    it("takes a single call", async () => {
        await summarize(buildContract(350_000));

        expect(gemini.requests).toHaveLength(1);
    });

    it.each([
        ["short", 4],
        ["standard", 8],
        ["detailed", 18],
    ])("has, when %s, up to %i key points", async (length, keyPointCount) => {
        const { sections } = await summarize(buildBook(30), { length });

        expect(sections.filter(({ kind }) => kind === "list")).toHaveLength(keyPointCount);
    });

    it("is asked for again after unusable output", async () => {
        gemini.setBehavior({ failures: ["garbage", "truncate"], maxFailureCount: 2 });

        expect((await summarize(buildBook(2))).result.status).toBe("done");
    });

    it("fails rather than show a point with an invented citation", async () => {
        gemini.setBehavior({ inventCitation: true });

        expect(await summarize(buildBook(2))).toMatchObject({
            result: { status: "failed", errorCode: "invalid_response" },
            sections: [],
        });
    });
});

describe("a long document", () => {
    it("is covered to its 1,000th page", async () => {
        const { sections } = await summarize(buildBook(1000), { length: "short" });

        expect(sections.at(-1)).toMatchObject({ page: 1000, text: "[de] Finding 1000 is stated on this page." });
    });

    it("keeps its other parts when one fails", async () => {
        const { changes } = await interruptSummary();

        expect(changes.result).toMatchObject({ status: "failed", completedCount: 2, totalCount: 3 });
    });

    it("repeats only the failed part on Retry", async () => {
        const { started } = await interruptSummary();

        await sendAction(started, "retry");

        expect((await waitUntilFinished(started)).result).toMatchObject({ status: "done", completedCount: 3 });
        expect(gemini.requests.filter(({ input }) => input.startsWith('{"passages"'))).toHaveLength(1);
    });

    it("does not charge quota again on Retry", async () => {
        const { started } = await interruptSummary();

        await sendAction(started, "retry");

        expect(await getUsedQuota(started.user)).toBe(1);
    });
});

describe("text that Gemini blocks", () => {
    const BLOCK_PAGE_7: FakeGeminiBehavior = { failures: ["refuse"], failOnText: "Finding 7 " };

    it.each([16, 500])("leaves the rest of %i pages summarized", async (pageCount) => {
        gemini.setBehavior(BLOCK_PAGE_7);

        const { sections } = await summarize(buildBook(pageCount));

        expect(sections.at(-1)).toMatchObject({ kind: "list", page: pageCount });
    });

    it.each([
        [16, ["7"]],
        [32, ["7–8"]],
    ])("is named, in %i pages, as pages %j on the overview", async (pageCount, values) => {
        gemini.setBehavior(BLOCK_PAGE_7);

        const { sections } = await summarize(buildBook(pageCount));

        expect(sections[0]?.warnings).toEqual([{ code: "blocked", values }]);
    });

    it("gets no warning if a later request for it passes", async () => {
        gemini.setBehavior({ failures: ["refuse"], maxFailureCount: 2 });

        const { sections } = await summarize(buildBook(1));

        expect(sections[0]?.warnings).toEqual([]);
    });

    it("fails the summary if it is the whole document", async () => {
        gemini.setBehavior({ failures: ["refuse"] });

        expect((await summarize(buildBook(16))).result).toMatchObject({ status: "failed", errorCode: "blocked" });
    });

    it("is requested again on Retry after every part was blocked", async () => {
        gemini.setBehavior({ failures: ["refuse"] });
        const started = await startSummary(buildBook(250));
        await waitUntilFinished(started);
        gemini.setBehavior({});

        await sendAction(started, "retry");

        expect((await waitUntilFinished(started)).sections[0]?.warnings).toEqual([]);
    });
});
