import { Op } from "sequelize";
import { Document } from "../documents/model.js";
import { splitText } from "../translation/split-text.js";
import type { Member, Question } from "./answering/excerpts.js";
import { Message } from "./model.js";
import type { Turn } from "./prompts/answer.js";
import { loadDocumentIndex } from "./retrieval/index-cache.js";

const HISTORY_TURN_COUNT = 6;
const MAX_HISTORY_ANSWER_LENGTH = 2_000;

/** Loads what a pending answer is built from: its question, the turns before it, and the Documents that still exist. */
export async function loadQuestion(userId: string, answer: Message): Promise<Question> {
    return {
        text: answer.question?.text ?? "",
        history: await loadHistory(answer),
        members: await loadMembers(userId, answer.documentIds),
    };
}

async function loadHistory({ threadId, position }: Message): Promise<Turn[]> {
    const answers = await Message.findAll({
        where: { threadId, status: "sent", position: { [Op.lt]: position } },
        include: { association: "question", required: true },
        order: [["position", "DESC"]],
        limit: HISTORY_TURN_COUNT,
    });
    return answers.reverse().map(({ question, text }) => ({
        question: question?.text ?? "",
        answer: splitText(text, MAX_HISTORY_ANSWER_LENGTH)[0] ?? "",
    }));
}

async function loadMembers(userId: string, documentIds: string[]): Promise<Member[]> {
    const documents = await Document.findAll({ where: { id: documentIds, userId } });
    documents.sort((first, second) => documentIds.indexOf(first.id) - documentIds.indexOf(second.id));
    const members: Member[] = [];
    // One at a time, because building an index takes several times the memory that the finished index does.
    for (const document of documents) {
        const { id, title, detectedLanguage: language } = document;
        members.push({ id, title, language, index: await loadDocumentIndex(document) });
    }
    return members;
}
