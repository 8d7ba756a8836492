import { Op } from "sequelize";
import { splitText } from "../../split-text.js";
import { Document } from "../documents/model.js";
import type { Member, Question } from "./answering/question.js";
import { Message } from "./model.js";
import type { Turn } from "./prompts/answer.js";
import { loadDocumentIndex, loadIndexedSections } from "./retrieval/index-cache.js";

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
    return documents.map((document) => ({
        id: document.id,
        title: document.title,
        language: document.detectedLanguage,
        loadSections: () => loadIndexedSections(document),
        loadIndex: () => loadDocumentIndex(document),
    }));
}
