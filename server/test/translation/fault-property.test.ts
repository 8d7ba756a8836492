import fc from "fast-check";
import { expect, it } from "vitest";
import type { Section } from "../../src/modules/documents/schemas.js";
import type { ResultChanges } from "../../src/modules/results/schemas.js";
import { FAILURES, SEGMENT_FAULTS } from "../fake-gemini/behavior.js";
import { renderTerms } from "../fake-gemini/terms.js";
import { startResultHarness } from "../results/harness.js";
import { buildSections } from "../support/factories.js";
import { getExpectedSection } from "./expected.js";

const { server, gemini, startTranslation, waitUntilFinished, sendAction } = await startResultHarness();

const SEED = 20_270_111;
const RUN_COUNT = 40;
const FAULTY_RETRY_COUNT = 2;
const PHRASES = ["the tenant pays", "under this lease agreement", "within 30 days", "a fee of 1,250.50", "in writing"];

/** Each text has a word of its own, so that a translation under the wrong ID is a different text. */
const textArbitrary = fc
    .tuple(
        fc.noBias(fc.stringMatching(/^[A-Z][a-z]{9}$/)),
        fc.array(fc.constantFrom(...PHRASES), { maxLength: 30, size: "max" }),
    )
    .map(([name, phrases]) => [name, ...phrases].join(", "));
const cellArbitrary = fc.oneof(
    textArbitrary.map((text) => text.slice(0, 10)),
    fc.constantFrom("", "12.5"),
);
const sectionArbitrary = fc.oneof(
    fc.record<Partial<Section>>({
        kind: fc.constantFrom("heading", "paragraph", "list"),
        level: fc.integer({ min: 1, max: 3 }),
        marker: fc.constantFrom("•", "4.2"),
        text: textArbitrary,
    }),
    fc.record<Partial<Section>>({
        kind: fc.constant("table"),
        tableCells: fc.array(fc.array(cellArbitrary, { minLength: 3, maxLength: 3 }), { minLength: 1, maxLength: 30 }),
    }),
);
const behaviorArbitrary = fc.record({
    seed: fc.nat(),
    // A hang would add only the wait for its timeout.
    failures: fc.subarray(FAILURES.filter((failure) => failure !== "hang")),
    failureRate: fc.constantFrom(0, 0.05, 0.3),
    segmentFaults: fc.subarray([...SEGMENT_FAULTS]),
    segmentFaultRate: fc.constantFrom(0.05, 0.3, 0.8),
    driftTerms: fc.boolean(),
});

function expectTranslatedOrMarked(source: Section[], { sections, glossary }: ResultChanges): void {
    expect(sections).toHaveLength(source.length);
    for (const [index, { text, tableCells, warnings, revision, ...structure }] of sections.entries()) {
        const expected = getExpectedSection(source[index]!);
        const { text: expectedText, tableCells: expectedCells, warnings: _, ...expectedStructure } = expected;
        expect(structure).toEqual(expectedStructure);
        expect(tableCells?.map((row) => row.length)).toEqual(expectedCells?.map((row) => row.length));
        if (warnings.length === 0) {
            expect({ text, tableCells }).toEqual({
                text: renderTerms(expectedText, glossary ?? []),
                tableCells: expectedCells,
            });
        }
    }
}

it("keeps the structure, and translates or marks every Section, under any mix of faults", async () => {
    const sectionsArbitrary = fc.array(sectionArbitrary, { minLength: 1, maxLength: 40, size: "max" });
    const batchSizeArbitrary = fc.constantFrom(1, 3, 16);
    await fc.assert(
        fc.asyncProperty(sectionsArbitrary, behaviorArbitrary, batchSizeArbitrary, async (items, behavior, size) => {
            server.context.config.translationBatchSize = size;
            gemini.setBehavior(behavior);
            const started = await startTranslation(buildSections(items));

            let changes = await waitUntilFinished(started);
            for (let retryCount = 0; changes.result.status === "failed"; retryCount++) {
                expect(changes.result.errorCode).not.toBe("internal_error");
                if (retryCount === FAULTY_RETRY_COUNT) {
                    gemini.setBehavior({ ...behavior, failures: [] });
                }
                await sendAction(started, "retry");
                changes = await waitUntilFinished(started);
            }

            expectTranslatedOrMarked(started.sections, changes);
        }),
        { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );
}, 240_000);
