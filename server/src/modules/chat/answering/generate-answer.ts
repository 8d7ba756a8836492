import { AiError, isAiError } from "../../../gemini/ai-error.js";
import type { GeminiClient } from "../../../gemini/client.js";
import { ANSWER_PROMPT, ANSWER_WITHOUT_QUOTES_PROMPT, type AnswerInput, type AnswerPrompt } from "../prompts/answer.js";
import type { Answer } from "../schemas.js";
import { chooseExcerpts, type Excerpt, type Question, toPromptDocument } from "./excerpts.js";
import { type Verdict, verifyAnswer } from "./verify-answer.js";

type Ask = (corrections: string[]) => Promise<Verdict>;

/** Answers a question from its members' Sections with verified citations, or rejects with an AiError. */
export async function generateAnswer(gemini: GeminiClient, question: Question): Promise<Answer> {
    const excerpts = await chooseExcerpts(gemini, question);
    try {
        return await askUntilVerified(createAsk(gemini, ANSWER_PROMPT, question, excerpts));
    } catch (error) {
        if (!isAiError(error, "blocked")) {
            throw error;
        }
        return askUntilVerified(createAsk(gemini, ANSWER_WITHOUT_QUOTES_PROMPT, question, excerpts));
    }
}

/** Asks at most twice. An answer whose only flaw is a quote is kept unless the second attempt gives a better one. */
async function askUntilVerified(ask: Ask): Promise<Answer> {
    const first = await ask([]);
    if (first.answer && first.corrections.length === 0) {
        return first.answer;
    }
    const second = await ask(first.corrections).catch((error: unknown) => {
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

function createAsk(gemini: GeminiClient, prompt: AnswerPrompt, question: Question, excerpts: Excerpt[]): Ask {
    const documents = excerpts.map(toPromptDocument);
    return async (corrections) => {
        const input: AnswerInput = { documents, history: question.history, question: question.text, corrections };
        try {
            return verifyAnswer(await gemini.generate({ ...prompt, input: JSON.stringify(input) }), excerpts);
        } catch (error) {
            if (!isAiError(error, "invalid_response")) {
                throw error;
            }
            return { corrections: ["The output was not complete JSON in the required schema."] };
        }
    };
}
