import { AiError, isAiError } from "../../../gemini/ai-error.js";
import type { GeminiClient } from "../../../gemini/client.js";
import { ANSWER_PROMPT, ANSWER_WITHOUT_QUOTES_PROMPT, type AnswerInput, type AnswerPrompt } from "../prompts/answer.js";
import type { Answer } from "../schemas.js";
import { chooseExcerpts, toPromptDocument, type Excerpt } from "./excerpts.js";
import type { Question } from "./question.js";
import { verifyAnswer, type Verification } from "./verify-answer.js";

interface AnswerRequest {
    gemini: GeminiClient;
    prompt: AnswerPrompt;
    question: Question;
    excerpts: Excerpt[];
}

/** Answers a question from its members' Sections with verified citations, or rejects with an AiError. */
export async function generateAnswer(gemini: GeminiClient, question: Question): Promise<Answer> {
    const request = { gemini, question, excerpts: await chooseExcerpts(gemini, question) };
    try {
        return await requestVerifiedAnswer({ ...request, prompt: ANSWER_PROMPT });
    } catch (error) {
        if (!isAiError(error, "blocked")) {
            throw error;
        }
        return requestVerifiedAnswer({ ...request, prompt: ANSWER_WITHOUT_QUOTES_PROMPT });
    }
}

/** Asks at most twice. An answer whose only fault is a quote is kept if the second attempt gives none to show. */
async function requestVerifiedAnswer(request: AnswerRequest): Promise<Answer> {
    const first = await requestAnswer(request, []);
    if (first.answer && first.corrections.length === 0) {
        return first.answer;
    }
    const second = await requestAnswer(request, first.corrections).catch((error: unknown) => {
        if (first.answer && error instanceof AiError) {
            return first;
        }
        throw error;
    });
    const answer = second.answer ?? first.answer;
    if (!answer) {
        throw new AiError("invalid_response", `Answer had ${second.corrections.length} violations when asked again`);
    }
    return answer;
}

async function requestAnswer(
    { gemini, prompt, question, excerpts }: AnswerRequest,
    corrections: string[],
): Promise<Verification> {
    const documents = excerpts.map(toPromptDocument);
    const input: AnswerInput = { documents, history: question.history, question: question.text, corrections };
    try {
        return await verifyAnswer(await gemini.generate({ ...prompt, input: JSON.stringify(input) }), excerpts);
    } catch (error) {
        if (!isAiError(error, "invalid_response")) {
            throw error;
        }
        return { corrections: ["The output was not complete JSON in the required schema."] };
    }
}
