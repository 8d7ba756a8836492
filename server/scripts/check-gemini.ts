import { randomUUID } from "node:crypto";
import { loadDevEnvironment } from "../dev/environment.js";
import { loadGeminiConfig } from "../src/config.js";
import { ConfigurationError } from "../src/errors.js";
import { AiError } from "../src/gemini/ai-error.js";
import { createGeminiClient, type GeminiClient } from "../src/gemini/client.js";
import { generateAnswer } from "../src/modules/chat/answering/generate-answer.js";
import { buildDocumentIndex } from "../src/modules/chat/retrieval/document-index.js";
import type { Section } from "../src/modules/documents/schemas.js";
import { planParts } from "../src/modules/summary/parts.js";
import { requestSummary } from "../src/modules/summary/request-summary.js";
import { requestInitialGlossary } from "../src/modules/translation/initial-glossary.js";
import { listSegments } from "../src/modules/translation/segments.js";
import { draftChunk, repairChunk } from "../src/modules/translation/translate-chunk.js";

const LANGUAGES = { sourceLanguage: "en", targetLanguage: "de" } as const;
const QUESTION = "How much is the security deposit?";
const SECTIONS: Section[] = [
    "This lease agreement begins on 1 March 2027 and runs for 24 months.",
    "The tenant pays a security deposit of 2,500 euros when signing the lease agreement.",
    "The landlord returns the security deposit within 30 days after the tenant moves out.",
].map((text, order) => ({ id: randomUUID(), order, kind: "paragraph", text, page: 1 }));

/** Resolves with the lines to show, or rejects with an AiError. */
type Check = (gemini: GeminiClient) => Promise<string[]>;

const CHECKS: Record<string, Check> = { translation: checkTranslation, summary: checkSummary, question: checkQuestion };

try {
    const config = loadGeminiConfig(loadDevEnvironment());
    console.log(`Model ${config.model} at ${config.baseUrl ?? "Google's address"}`);
    for (const [name, check] of Object.entries(CHECKS)) {
        await runCheck(name, check, createGeminiClient(config));
    }
} catch (error) {
    if (!(error instanceof ConfigurationError)) {
        throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
}

async function runCheck(name: string, check: Check, gemini: GeminiClient): Promise<void> {
    const startTime = performance.now();
    try {
        const lines = await check(gemini);
        console.log([`ok ${name} (${Math.round(performance.now() - startTime)} ms)`, ...lines].join("\n    "));
    } catch (error) {
        if (!(error instanceof AiError)) {
            throw error;
        }
        console.error(`FAILED ${name}: ${error.code}: ${error.message}`);
        process.exitCode = 1;
    }
}

async function checkTranslation(gemini: GeminiClient): Promise<string[]> {
    const glossary = await requestInitialGlossary(gemini, SECTIONS, LANGUAGES);
    const options = { gemini, glossary, languages: LANGUAGES, context: null };
    const segments = SECTIONS.flatMap(listSegments);
    const draft = await draftChunk(options, segments);
    const { translations } = await repairChunk(options, segments, draft.translations);
    const faulty = translations.filter(({ warnings }) => warnings.length > 0);
    if (faulty.length > 0) {
        throw new AiError("invalid_response", `Segments have warnings: ${JSON.stringify(faulty)}`);
    }
    return [
        ...glossary.map(({ term, rendering }) => `${term} = ${rendering}`),
        ...translations.map(({ text }) => text),
    ];
}

async function checkSummary(gemini: GeminiClient): Promise<string[]> {
    const source = { passages: planParts(SECTIONS).flat() };
    const { overview, keyPoints } = await requestSummary(gemini, source, "short", LANGUAGES.targetLanguage);
    return [...overview, ...keyPoints.map(({ text }) => `- ${text}`)];
}

async function checkQuestion(gemini: GeminiClient): Promise<string[]> {
    const member = {
        id: randomUUID(),
        title: "Lease",
        language: "en",
        loadSections: () => Promise.resolve(SECTIONS),
        loadIndex: () => buildDocumentIndex(SECTIONS),
    };
    const { text, statements } = await generateAnswer(gemini, { text: QUESTION, history: [], members: [member] });
    if (!statements.some(({ citations }) => citations.some(({ isVerified }) => isVerified))) {
        throw new AiError("invalid_response", `The answer has no verified citation: ${text}`);
    }
    return [QUESTION, text];
}
