import { randomUUID } from "node:crypto";

import { addChannel } from "@/storage/channel-storage";

import { addUploadedDocument } from "./factories";

export function createMessage(overrides = {}) {
    return {
        id: randomUUID(),
        threadId: randomUUID(),
        role: "user",
        questionId: null,
        text: "When is the rent due?",
        status: "sent",
        errorCode: null,
        statements: [],
        isNotFound: false,
        silentDocumentIds: [],
        partlySearchedDocumentIds: [],
        revision: 1,
        createdAt: "2027-01-04T12:00:00.000Z",
        ...overrides,
    };
}

export function createCitation(documentId, overrides = {}) {
    return {
        documentId,
        sectionId: randomUUID(),
        sectionOrder: 0,
        quote: "due monthly",
        isVerified: true,
        marker: "4.2",
        page: 3,
        ...overrides,
    };
}

/** Builds the fields of an answer with one statement. */
export function createStatementFields(citation, text = "It is due monthly.") {
    return { text, statements: [{ text, citations: [citation] }] };
}

/** Builds a question and its answer. */
export function createTurn(threadId, answerOverrides = {}, questionOverrides = {}) {
    const question = createMessage({ threadId, ...questionOverrides });
    const answer = createMessage({
        threadId,
        role: "assistant",
        questionId: question.id,
        createdAt: question.createdAt,
        ...createStatementFields(createCitation(threadId)),
        ...answerOverrides,
    });
    return [question, answer];
}

export async function addTurn(store, threadId, answerOverrides = {}, questionOverrides = {}) {
    const messages = createTurn(threadId, answerOverrides, questionOverrides);
    await store.messages.putAll(() => messages);
    return messages;
}

export function createThreadChanges(messages = [], overrides = {}) {
    const revision = Math.max(0, ...messages.map((message) => message.revision));
    return { revision, clearedAtRevision: 0, messages, ...overrides };
}

/** A handler of POST /threads/:id/messages that accepts the question, with a pending answer unless overridden. */
export function acceptQuestion(answerOverrides = { status: "sending", text: "", statements: [] }) {
    return ({ id, body }) => createThreadChanges(createTurn(id, answerOverrides, body));
}

export function createServerChannel(overrides = {}) {
    return {
        id: randomUUID(),
        name: "Flat hunt",
        documentIds: [randomUUID(), randomUUID()],
        createdAt: "2027-01-04T12:00:00.000Z",
        ...overrides,
    };
}

/** Adds one uploaded Document for each of `titles` and returns their IDs. */
export async function addMembers(store, titles = ["Parkallee", "Hafenweg"]) {
    const documentIds = [];
    for (const title of titles) {
        documentIds.push((await addUploadedDocument(store, { title })).id);
    }
    return documentIds;
}

/** Adds a Channel of uploaded Documents to `store`. */
export async function addTestChannel(store, { titles = undefined, name = "Flat hunt", isOnServer = true } = {}) {
    const { id } = await addChannel(store, { name, documentIds: await addMembers(store, titles) });
    await store.channels.update(id, () => ({ isOnServer }));
    return store.channels.get(id);
}
