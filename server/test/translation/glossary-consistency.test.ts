import { describe, expect, it } from "vitest";
import type { GlossaryEntry, ResultChanges } from "../../src/modules/results/schemas.js";
import { startResultHarness, type StartedResult } from "../results/harness.js";
import { buildSections } from "../support/factories.js";
import { buildChunkSections } from "./contract.js";

const harness = await startResultHarness();
const { server, gemini, translate, startTranslation, waitUntilFinished, listRequestedTexts } = harness;

const CHUNK_COUNT = 20;
const TERM_SENTENCE = "This lease agreement binds both parties.";
const EDIT = { term: "lease agreement", rendering: "Mietvertrag" };

/** "lease agreement" occurs ten times, in every second chunk. */
function buildLease() {
    return buildChunkSections(CHUNK_COUNT, (index) => (index % 2 === 1 ? TERM_SENTENCE : ""));
}

function listRenderings({ sections }: ResultChanges) {
    return sections.flatMap(({ text }) => /This (.+?) binds both parties/.exec(text)?.[1] ?? []);
}

function getRendering({ glossary }: ResultChanges) {
    return glossary?.find(({ term }) => term === "lease agreement")?.rendering;
}

function editGlossary({ id, user }: StartedResult, entry: GlossaryEntry) {
    return server.request(user, "PUT", `/results/${id}/glossary`, entry);
}

async function finishLease() {
    const started = await startTranslation(buildLease());
    const changes = await waitUntilFinished(started);
    gemini.setBehavior({});
    return { started, changes };
}

describe("acceptance check 6", () => {
    it("renders all ten occurrences of a term identically although the model drifts", async () => {
        gemini.setBehavior({ driftTerms: true });

        const changes = await translate(buildLease());

        expect(getRendering(changes)).toMatch(/^«\w+»$/);
        expect(listRenderings(changes)).toEqual(Array(10).fill(getRendering(changes)));
    });

    it("drifts with Keep terms consistent off", async () => {
        gemini.setBehavior({ driftTerms: true });

        const changes = await translate(buildLease(), { keepTermsConsistent: false });

        expect(new Set(listRenderings(changes)).size).toBe(10);
    });
});

describe("running glossary", () => {
    it("keeps the earliest rendering when the initial glossary fails", async () => {
        gemini.setBehavior({ driftTerms: true, failures: ["garbage"], maxFailureCount: 1 });

        const changes = await translate(buildLease());

        expect(listRenderings(changes)).toEqual(Array(10).fill(getRendering(changes)));
    });

    it("corrects Sections that were committed before their term was reported", async () => {
        server.context.config.translationBatchSize = 1;
        gemini.setBehavior({ driftTerms: true, reportTermsAfterCalls: 6 });

        const changes = await translate(buildLease());

        expect(listRenderings(changes)).toEqual(Array(10).fill(getRendering(changes)));
    });

    it("takes a term that only a repeated request reports", async () => {
        gemini.setBehavior({ driftTerms: true, segmentFaults: ["drop"], maxSegmentFaultCount: 1 });

        const changes = await translate(buildSections([TERM_SENTENCE]));

        expect(listRenderings(changes)).toEqual([getRendering(changes)]);
    });

    it("warns of a Section that keeps ignoring the glossary", async () => {
        gemini.setBehavior({ segmentFaults: ["ignore_glossary"] });

        const { sections } = await translate(buildChunkSections(2, () => TERM_SENTENCE));

        expect(sections[0]?.warnings).toEqual([
            { code: "term_mismatch", values: expect.arrayContaining(["lease agreement"]) },
        ]);
    });
});

describe("PUT /results/:id/glossary", () => {
    it("puts the new rendering in every Section that holds the term", async () => {
        const { started } = await finishLease();

        await editGlossary(started, EDIT);

        expect(listRenderings(await waitUntilFinished(started))).toEqual(Array(10).fill("Mietvertrag"));
    });

    it("translates no other Section again", async () => {
        const { started } = await finishLease();

        await editGlossary(started, EDIT);
        await waitUntilFinished(started);

        expect(listRequestedTexts()).toEqual(Array(10).fill(expect.stringContaining(TERM_SENTENCE)));
    });

    it("sends a polling client the changed Sections and the glossary", async () => {
        const { started, changes } = await finishLease();

        await editGlossary(started, EDIT);
        await waitUntilFinished(started);

        const { sections, glossary } = await harness.getChanges(started, changes.result.revision);
        expect(sections).toHaveLength(10);
        expect(glossary).toContainEqual(EDIT);
    });

    it("does not charge quota", async () => {
        const { started } = await finishLease();

        await editGlossary(started, EDIT);

        expect(await harness.getUsedQuota(started.user)).toBe(1);
    });

    it("changes nothing when the same edit is repeated", async () => {
        const { started } = await finishLease();
        await editGlossary(started, EDIT);
        const { result } = await waitUntilFinished(started);

        const response = await editGlossary(started, { ...EDIT, term: "Lease Agreement" });

        expect(response.json()).toEqual(result);
    });

    it("applies an edit that is made while the translation runs", async () => {
        gemini.setBehavior({ failures: ["hang"], failOnText: "Clause 9.", failAfterCalls: 1 });
        const started = await startTranslation(buildLease());
        await harness.waitForResult(started, ({ completedCount }) => completedCount === 8);
        gemini.setBehavior({});

        await editGlossary(started, EDIT);

        expect(listRenderings(await waitUntilFinished(started))).toEqual(Array(10).fill("Mietvertrag"));
    });

    it("leaves a failed Result failed until it is retried", async () => {
        gemini.setBehavior({ failures: ["payment_required"], failOnText: "Clause 9." });
        const started = await startTranslation(buildLease());
        await waitUntilFinished(started);
        gemini.setBehavior({});

        const response = await editGlossary(started, EDIT);
        await harness.sendAction(started, "retry");

        expect(response.json()).toMatchObject({ status: "failed", completedCount: 4 });
        expect(listRenderings(await waitUntilFinished(started))).toEqual(Array(10).fill("Mietvertrag"));
    });

    it("keeps the earlier translation, with a warning, if Gemini blocks the new one", async () => {
        const started = await startTranslation(buildSections([TERM_SENTENCE]));
        await waitUntilFinished(started);
        gemini.setBehavior({ failures: ["refuse"], failOnText: "binds" });

        await editGlossary(started, EDIT);

        expect((await waitUntilFinished(started)).sections).toMatchObject([
            { text: `[de] ${TERM_SENTENCE}`, warnings: [{ code: "term_mismatch", values: [EDIT.term] }] },
        ]);
    });

    it("refuses a summary", async () => {
        const started = await harness.startSummary(buildSections([TERM_SENTENCE]));

        expect((await editGlossary(started, EDIT)).statusCode).toBe(409);
    });
});
