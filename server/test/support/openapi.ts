import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import type { OpenAPIV3_1 } from "openapi-types";
import { buildDocumentRequest, generateEmail } from "./factories.js";
import { SERVER_DIRECTORY } from "./processes.js";
import type { PopulatedAccount } from "./scenarios.js";
import { buildStartRequest, CODE_CHALLENGE, CODE_VERIFIER, REDIRECT_URI } from "./sign-in.js";
import type { HttpMethod } from "./test-server.js";

export interface Operation {
    operationId: string;
    method: HttpMethod;
    path: string;
}

/** A well-formed request; `id` fills the path parameter. */
export interface SampleRequest {
    id?: string;
    query?: Record<string, string>;
    body?: object;
}

const specificationPath = path.join(SERVER_DIRECTORY, "openapi.json");
const specification = JSON.parse(readFileSync(specificationPath, "utf8")) as OpenAPIV3_1.Document;

/** Every operation of the committed OpenAPI file. */
export const OPERATIONS = Object.entries(specification.paths ?? {}).flatMap(([operationPath, pathItem]) =>
    Object.entries(pathItem as Record<string, { operationId: string }>).map(([method, { operationId }]): Operation => ({
        operationId,
        method: method.toUpperCase() as HttpMethod,
        path: operationPath,
    })),
);

const SIGN_IN_QUERY = {
    redirect_uri: REDIRECT_URI,
    state: "state",
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: "S256",
    ui_locales: "de",
};

function buildSampleRequests(account: PopulatedAccount): Record<string, SampleRequest> {
    const { documentId, documentIds, channelId, resultId, sections } = account;
    const query = { afterRevision: "0" };
    return {
        getHealth: {},
        getSignInPage: { query: SIGN_IN_QUERY },
        startSignIn: { body: { ...buildStartRequest(generateEmail()), locale: "en" } },
        verifySignInCode: { body: { attemptToken: "unknown", code: "123456" } },
        createSession: { body: { code: "unknown", codeVerifier: CODE_VERIFIER, redirectUri: REDIRECT_URI } },
        signOut: {},
        getAccount: {},
        updateAccount: { body: { defaultLanguage: "de" } },
        deleteAccount: {},
        recordPurchase: { body: { store: "apple", receipt: `fake:clearleaf.max.monthly:${randomUUID()}` } },
        listDocuments: {},
        createDocument: { body: buildDocumentRequest({ unreadablePages: [1] }) },
        updateDocument: { id: documentId, body: { title: "Renamed", detectedLanguage: "en" } },
        deleteDocument: { id: documentId },
        uploadDocumentFile: { id: documentId, body: Buffer.from("original") },
        downloadDocumentFile: { id: documentId },
        uploadDocumentSections: { id: documentId, body: { sections } },
        getDocumentSections: { id: documentId },
        translateDocument: {
            id: documentId,
            body: { id: randomUUID(), targetLanguage: "de", sourceLanguage: "en", keepTermsConsistent: true },
        },
        summarizeDocument: { id: documentId, body: { id: randomUUID(), targetLanguage: "de", length: "short" } },
        listResults: {},
        getResultChanges: { id: resultId, query },
        retryResult: { id: resultId },
        stopResult: { id: resultId },
        deleteResult: { id: resultId },
        editGlossary: { id: resultId, body: { term: "lease agreement", rendering: "Mietvertrag" } },
        exportResult: { id: resultId, body: { layout: "bilingual", locale: "en" } },
        listChannels: {},
        createChannel: { body: { id: randomUUID(), name: "Leases", documentIds } },
        updateChannel: { id: channelId, body: { name: "Renamed", documentIds } },
        deleteChannel: { id: channelId },
        listThreads: {},
        sendMessage: { id: documentId, body: { id: randomUUID(), text: "When is the rent due?" } },
        getThreadChanges: { id: documentId, query },
        clearThread: { id: documentId },
    };
}

/** Returns a well-formed request on the account's data; throws for an operation that has no sample yet. */
export function buildSampleRequest({ operationId }: Operation, account: PopulatedAccount): SampleRequest {
    const request = buildSampleRequests(account)[operationId];
    if (!request) {
        throw new Error(`Add a sample request for operation ${operationId}.`);
    }
    return request;
}

/** Fills in an operation's path parameter and query string. */
export function buildUrl(operation: Operation, { id = "", query }: SampleRequest): string {
    const search = query ? `?${new URLSearchParams(query).toString()}` : "";
    return operation.path.replace("{id}", encodeURIComponent(id.toWellFormed())) + search;
}
