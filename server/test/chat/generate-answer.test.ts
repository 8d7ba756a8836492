import { describe, expect, it } from "vitest";
import { AiError } from "../../src/gemini/ai-error.js";
import type { GeminiClient } from "../../src/gemini/client.js";
import type { Question } from "../../src/modules/chat/answering/excerpts.js";
import { generateAnswer } from "../../src/modules/chat/answering/generate-answer.js";
import type { AnswerInput, ModelAnswer } from "../../src/modules/chat/prompts/answer.js";
import { buildDocumentIndex } from "../../src/modules/chat/retrieval/document-index.js";
import { buildSections } from "../support/factories.js";

const RENT = "The rent is 950 euros.";
const LONG_TEXT = Array<string>(300).fill("Der Mieter hält die Wohnung sauber. ".repeat(28));

/** Returns a client that gives `outputs` in order, and throws those that are errors. */
function scriptModel(...outputs: unknown[]) {
    const inputs: AnswerInput[] = [];
    const gemini: GeminiClient = {
        generate({ input, schema }) {
            const output = outputs[inputs.push(JSON.parse(input) as AnswerInput) - 1];
            return output instanceof Error ? Promise.reject(output) : schema.parseAsync(output);
        },
    };
    return { gemini, inputs };
}

async function buildQuestion(...documents: string[][]): Promise<Question> {
    const members = documents.map(async (texts, index) => ({
        id: `document-${index + 1}`,
        title: "Lease",
        language: null,
        index: await buildDocumentIndex(buildSections(texts)),
    }));
    return { text: "How much do I pay?", history: [], members: await Promise.all(members) };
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
        const { gemini, inputs } = scriptModel(firstOutput, buildOutput());

        const answer = await generateAnswer(gemini, await buildQuestion([RENT]));

        expect(inputs[1]?.corrections).toEqual([expect.stringContaining(expectedCorrection)]);
        expect(answer.statements).toMatchObject([{ citations: [{ quote: "950 euros", isVerified: true }] }]);
    });

    it.each([
        ["a statement with no citation", { statements: [{ text: "It is 950 euros.", citations: [] }] }],
        ["an empty answer", { statements: [] }],
        ["an uncited answer in place of the not-found sentence", { statements: [], notFoundText: RENT.repeat(20) }],
    ])("rejects %s", async (_name, overrides) => {
        const output = { ...buildOutput(), ...overrides };

        const promise = generateAnswer(scriptModel(output, output).gemini, await buildQuestion([RENT]));

        await expect(promise).rejects.toMatchObject({ code: "invalid_response" });
    });

    it("rejects a citation of a Section that exists but was not sent", async () => {
        const output = buildOutput("D1-299", "Der Mieter");
        const { gemini } = scriptModel(buildKeywords("Miete"), output, output);

        await expect(generateAnswer(gemini, await buildQuestion(LONG_TEXT))).rejects.toMatchObject({
            code: "invalid_response",
        });
    });

    it.each([
        ["invents a Section", buildOutput("D1-7")],
        ["times out", new AiError("timeout", "Too slow")],
    ])("keeps an answer with an unverified quote when the second attempt %s", async (_name, secondOutput) => {
        const { gemini } = scriptModel(buildOutput("D1-0", "590 euros"), secondOutput);

        const answer = await generateAnswer(gemini, await buildQuestion([RENT]));

        expect(answer.statements).toMatchObject([{ citations: [{ quote: "590 euros", isVerified: false }] }]);
    });

    it("does not verify a quote from another Section than the cited one", async () => {
        const output = buildOutput("D1-1");

        const answer = await generateAnswer(
            scriptModel(output, output).gemini,
            await buildQuestion([RENT, "No pets."]),
        );

        expect(answer.statements).toMatchObject([{ citations: [{ isVerified: false }] }]);
    });

    it("searches with the keywords in the Document's language", async () => {
        const { gemini } = scriptModel(buildKeywords("Kaltmiete"), buildOutput("D1-300", "950 Euro"));

        const answer = await generateAnswer(
            gemini,
            await buildQuestion([...LONG_TEXT, `Kaltmiete: 950 Euro. ${LONG_TEXT[0]}`]),
        );

        expect(answer.statements).toMatchObject([{ citations: [{ sectionOrder: 300, isVerified: true }] }]);
    });

    it("calls a member silent only if the model says so, it is not cited, and it was read whole", async () => {
        const output = buildOutput("D1-0", "950 euros", { documentIdsWithoutAnswer: ["D1", "D2", "D4"] });
        const { gemini } = scriptModel(buildKeywords("Miete"), output);

        const answer = await generateAnswer(gemini, await buildQuestion([RENT], ["No pets."], [RENT], LONG_TEXT));

        expect(answer.silentDocumentIds).toEqual(["document-2"]);
    });
});
