import { describe, expect, it } from "vitest";
import { AiError } from "../../src/gemini/ai-error.js";
import type { GeminiClient } from "../../src/gemini/client.js";
import type { Question } from "../../src/modules/chat/answering/question.js";
import { generateAnswer } from "../../src/modules/chat/answering/generate-answer.js";
import type { AnswerInput, ModelAnswer } from "../../src/modules/chat/prompts/answer.js";
import { buildDocumentIndex } from "../../src/modules/chat/retrieval/document-index.js";
import { buildSections } from "../support/factories.js";
import { collectGarbage } from "../support/garbage-collection.js";

const RENT = "The rent is 950 euros.";
const LONG_TEXT = Array<string>(300).fill("Der Mieter hält die Wohnung sauber. ".repeat(28));

/** Returns a client that gives `outputs` in order, and throws those that are errors. */
function createScriptedClient(...outputs: unknown[]) {
    const inputs: AnswerInput[] = [];
    const gemini: GeminiClient = {
        generate({ input, schema }) {
            const output = outputs[inputs.push(JSON.parse(input) as AnswerInput) - 1];
            const { success, data } = schema.safeParse(output);
            const error = output instanceof Error ? output : new AiError("invalid_response", "Schema mismatch");
            return success ? Promise.resolve(data) : Promise.reject(error);
        },
    };
    return { gemini, inputs };
}

function buildQuestion(...documents: string[][]): Question {
    const members = documents.map(buildSections).map((sections, index) => ({
        id: `document-${index + 1}`,
        title: "Lease",
        language: null,
        loadSections: () => Promise.resolve(sections),
        loadIndex: () => buildDocumentIndex(sections),
    }));
    return { text: "How much do I pay?", history: [], members };
}

function buildOutput(sectionId = "D1-0", quote = "950 euros", overrides: Partial<ModelAnswer> = {}): ModelAnswer {
    const statements = [{ text: "It is 950 euros.", citations: [{ sectionId, quote }] }];
    return { statements, documentIdsWithoutAnswer: [], notFoundText: "", ...overrides };
}

const buildKeywords = (...keywords: string[]) => ({ searches: [{ language: "de", keywords }] });

describe("generateAnswer", () => {
    it.each([
        ["an invented Section", buildOutput("D1-7"), "D1-7"],
        ["an invented quote", buildOutput("D1-0", "590 euros"), "590 euros"],
        ["unreadable output", new AiError("invalid_response", "Garbage"), "JSON"],
    ])("tells the model about %s, and takes its corrected answer", async (_name, firstOutput, expectedCorrection) => {
        const { gemini, inputs } = createScriptedClient(firstOutput, buildOutput());

        const answer = await generateAnswer(gemini, buildQuestion([RENT]));

        expect(inputs[1]?.corrections).toEqual([expect.stringContaining(expectedCorrection)]);
        expect(answer.statements).toMatchObject([{ citations: [{ quote: "950 euros", isVerified: true }] }]);
    });

    it.each([
        ["a statement with no citation", { statements: [{ text: "It is 950 euros.", citations: [] }] }],
        ["an empty answer", { statements: [] }],
        ["an uncited answer in place of the not-found sentence", { statements: [], notFoundText: RENT.repeat(20) }],
    ])("rejects %s", async (_name, overrides) => {
        const output = { ...buildOutput(), ...overrides };

        const promise = generateAnswer(createScriptedClient(output, output).gemini, buildQuestion([RENT]));

        await expect(promise).rejects.toMatchObject({ code: "invalid_response" });
    });

    it("rejects a citation of a Section that exists but was not sent", async () => {
        const output = buildOutput("D1-299", "Der Mieter");
        const { gemini } = createScriptedClient(buildKeywords("Miete"), output, output);

        await expect(generateAnswer(gemini, buildQuestion(LONG_TEXT))).rejects.toMatchObject({
            code: "invalid_response",
        });
    });

    it.each([
        ["invents a Section", buildOutput("D1-7")],
        ["times out", new AiError("timeout", "Too slow")],
    ])("keeps an answer with an unverified quote when the second attempt %s", async (_name, secondOutput) => {
        const { gemini } = createScriptedClient(buildOutput("D1-0", "590 euros"), secondOutput);

        const answer = await generateAnswer(gemini, buildQuestion([RENT]));

        expect(answer.statements).toMatchObject([{ citations: [{ quote: "590 euros", isVerified: false }] }]);
    });

    it("does not verify a quote from another Section than the cited one", async () => {
        const output = buildOutput("D1-1");

        const answer = await generateAnswer(
            createScriptedClient(output, output).gemini,
            buildQuestion([RENT, "No pets."]),
        );

        expect(answer.statements).toMatchObject([{ citations: [{ isVerified: false }] }]);
    });

    it("searches with the keywords in the Document's language", async () => {
        const { gemini } = createScriptedClient(buildKeywords("Kaltmiete"), buildOutput("D1-300", "950 Euro"));

        const answer = await generateAnswer(
            gemini,
            buildQuestion([...LONG_TEXT, `Kaltmiete: 950 Euro. ${LONG_TEXT[0]}`]),
        );

        expect(answer.statements).toMatchObject([{ citations: [{ sectionOrder: 300, isVerified: true }] }]);
    });

    it("cites the end of a member that is narrowed to bound the memory", async () => {
        const { gemini } = createScriptedClient(buildKeywords("Kaltmiete"), buildOutput("D15-300", "950 Euro"));
        const question = buildQuestion(...Array<string[]>(14).fill(LONG_TEXT), [...LONG_TEXT, "Kaltmiete: 950 Euro."]);

        const answer = await generateAnswer(gemini, question);

        expect(answer.statements).toMatchObject([{ citations: [{ documentId: "document-15", isVerified: true }] }]);
    });

    it("releases an index past the memory bound before it loads the others", async () => {
        const { gemini } = createScriptedClient(buildKeywords("Miete"), buildOutput("D1-0", "Der Mieter"));
        const { members, ...question } = buildQuestion(...Array<string[]>(20).fill(LONG_TEXT));
        const references: WeakRef<object>[] = [];
        let heldCount = 0;
        const trackedMembers = members.map((member) => ({
            ...member,
            loadIndex: async () => {
                collectGarbage();
                heldCount = references.filter((reference) => reference.deref()).length;
                const index = await member.loadIndex();
                references.push(new WeakRef(index));
                return index;
            },
        }));

        await generateAnswer(gemini, { ...question, members: trackedMembers });

        // 4,000,000 characters are 13 of these indexes, and the previous one is still in a variable.
        expect(heldCount).toBeLessThanOrEqual(14);
    });

    it("calls a member silent only if the model says so, it is not cited, and it was read whole", async () => {
        const output = buildOutput("D1-0", "950 euros", { documentIdsWithoutAnswer: ["D1", "D2", "D4"] });
        const { gemini } = createScriptedClient(buildKeywords("Miete"), output);

        const answer = await generateAnswer(gemini, buildQuestion([RENT], ["No pets."], [RENT], LONG_TEXT));

        expect(answer.silentDocumentIds).toEqual(["document-2"]);
    });
});
