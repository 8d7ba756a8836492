import { randomUUID } from "node:crypto";
import pRetry from "p-retry";
import type { Account } from "../../src/modules/account/schemas.js";
import type { ThreadChanges } from "../../src/modules/chat/schemas.js";
import type { Section } from "../../src/modules/documents/schemas.js";
import type { ResultChanges } from "../../src/modules/results/schemas.js";
import { buildSections, createDocument, createUser, type TestUser } from "./factories.js";
import type { HttpMethod, TestServer } from "./test-server.js";

const POLL_OPTIONS = { retries: Infinity, maxRetryTime: 50_000, minTimeout: 50, factor: 1 };

export interface StartedWork {
    user: TestUser;
    documentId: string;
    /** The ID of the Result or of the question. */
    id: string;
}

/** Builds numbered clauses of about 170 characters, 40 to a page; a translation chunk holds 32 of them. */
export function buildClauses(count: number): Section[] {
    return buildSections(
        Array.from({ length: count }, (_, index) => ({
            text:
                `Clause ${index + 1} of the lease agreement states that the tenant pays the rent on the first day ` +
                "of each month, and that the landlord keeps the building in good repair.",
            page: Math.floor(index / 40) + 1,
        })),
    );
}

/** Returns multi-step user actions on the in-process API. */
export function createScenarios(server: TestServer) {
    /** Sends a request that must succeed, and returns its parsed body. */
    async function send<Body>(user: TestUser, method: HttpMethod, url: string, body?: object): Promise<Body> {
        const response = await server.request(user, method, url, body);
        if (response.statusCode >= 300) {
            throw new Error(`${method} ${url} answered ${response.statusCode}: ${response.body}`);
        }
        return (response.body ? response.json() : undefined) as Body;
    }

    function pollUntil<Body>(user: TestUser, url: string, condition: (body: Body) => boolean): Promise<Body> {
        return pRetry(async () => {
            const body = await send<Body>(user, "GET", url);
            if (!condition(body)) {
                throw new Error(`GET ${url} did not reach the expected state: ${JSON.stringify(body).slice(0, 500)}`);
            }
            return body;
        }, POLL_OPTIONS);
    }

    async function startTranslation(sections = buildClauses(1), owner?: TestUser, options = {}): Promise<StartedWork> {
        const user = owner ?? (await createUser());
        const { id: documentId } = await createDocument(user, { sections });
        const id = randomUUID();
        await send(user, "POST", `/documents/${documentId}/translate`, { id, targetLanguage: "de", ...options });
        return { user, documentId, id };
    }

    async function askQuestion(user: TestUser, documentId: string, id: string = randomUUID()): Promise<StartedWork> {
        await send(user, "POST", `/threads/${documentId}/messages`, { id, text: "When does the tenant pay the rent?" });
        return { user, documentId, id };
    }

    async function startQuestion(): Promise<StartedWork> {
        const user = await createUser();
        return askQuestion(user, (await createDocument(user)).id);
    }

    function waitForResult({ user, id }: StartedWork): Promise<ResultChanges> {
        return pollUntil(user, `/results/${id}`, ({ result }) => ["done", "failed"].includes(result.status));
    }

    function waitForProgress({ user, id }: StartedWork): Promise<ResultChanges> {
        return pollUntil(user, `/results/${id}`, ({ result }) => result.completedCount > 0);
    }

    async function waitForAnswer({ user, documentId }: StartedWork) {
        const { messages } = await pollUntil<ThreadChanges>(user, `/threads/${documentId}/messages`, (changes) =>
            changes.messages.every(({ status }) => status !== "sending"),
        );
        return messages.at(-1);
    }

    async function getUsedQuota(user: TestUser): Promise<number> {
        return (await send<Account>(user, "GET", "/me")).quota.used;
    }

    /** Creates a Max account with two Documents, a file, a finished translation, an answer and a Channel. */
    async function createPopulatedAccount(sections = buildClauses(3)) {
        const user = await createUser({ plan: "max" });
        const translation = await startTranslation(sections, user);
        const { documentId } = translation;
        const documentIds = [documentId, (await createDocument(user)).id];
        const channelId = randomUUID();
        await send(user, "PUT", `/documents/${documentId}/file`, Buffer.from("original"));
        await send(user, "POST", "/channels", { id: channelId, name: "Leases", documentIds });
        await Promise.all([waitForResult(translation), waitForAnswer(await askQuestion(user, documentId))]);
        return { user, sections, documentId, documentIds, channelId, resultId: translation.id };
    }

    return {
        send,
        startTranslation,
        startQuestion,
        askQuestion,
        waitForResult,
        waitForProgress,
        waitForAnswer,
        getUsedQuota,
        createPopulatedAccount,
    };
}

export type PopulatedAccount = Awaited<ReturnType<ReturnType<typeof createScenarios>["createPopulatedAccount"]>>;
