import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { fakeGeminiBehaviorSchema, type Failure, type FakeGeminiBehavior, type ResolvedBehavior } from "./behavior.js";
import { chatResponders } from "./chat-responders.js";
import { createRandom, pickRandomItem } from "./random.js";
import type { ResponderContext, Responders } from "./responder.js";
import { summaryResponders } from "./summary-responders.js";
import { translationResponders } from "./translation-responders.js";
import { interactionRequestSchema, sendError, sendFailure, sendInteraction } from "./wire-format.js";

export { fakeGeminiBehaviorSchema, type FakeGeminiBehavior };

const INTERACTIONS_PATH = "/v1beta/interactions";
const RESPONDERS: Responders = { ...translationResponders, ...summaryResponders, ...chatResponders };

export interface RecordedRequest {
    /** The `title` of the response schema. */
    task: string;
    input: string;
    systemInstruction: string;
    failure: Failure | undefined;
    /** Neither answered nor aborted. */
    isOpen: boolean;
}

export interface FakeGemini {
    url: string;
    /** The requests since the last `setBehavior`, in order of arrival. */
    readonly requests: RecordedRequest[];
    /** Replaces the whole behavior, and clears `requests` and the call counts. */
    setBehavior(behavior: FakeGeminiBehavior): void;
    close(): Promise<void>;
}

interface State {
    behavior: ResolvedBehavior;
    requests: RecordedRequest[];
    /** How often each input was received, so that a repeated request draws new random numbers. */
    countsByInput: Map<string, number>;
    counts: ResponderContext["counts"] & { failureCount: number };
}

/** Starts an HTTP server on loopback that speaks Gemini's Interactions protocol. */
export async function startFakeGemini(behavior: FakeGeminiBehavior = {}, port = 0): Promise<FakeGemini> {
    let state = createState(behavior);
    const server = createServer((request, response) => {
        handleRequest(state, request, response).catch((error: unknown) => {
            sendError(response, 400, "invalid_request", String(error));
        });
    });
    await once(server.listen(port, "127.0.0.1"), "listening");

    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        get requests() {
            return state.requests;
        },
        setBehavior(nextBehavior) {
            state = createState(nextBehavior);
        },
        async close() {
            server.close().closeAllConnections();
            await once(server, "close");
        },
    };
}

function createState(behavior: FakeGeminiBehavior): State {
    return {
        behavior: fakeGeminiBehaviorSchema.parse(behavior),
        requests: [],
        countsByInput: new Map(),
        counts: { callCount: 0, failureCount: 0, segmentFaultCount: 0 },
    };
}

async function handleRequest(state: State, request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method !== "POST" || request.url !== INTERACTIONS_PATH) {
        return sendError(response, 404, "not_found");
    }
    if (!request.headers["x-goog-api-key"]) {
        return sendError(response, 401, "authentication");
    }
    const body = interactionRequestSchema.parse(await json(request));
    const { input, system_instruction: systemInstruction } = body;
    const task = body.response_format.schema.title;
    const respond = RESPONDERS[task];
    if (!respond) {
        throw new Error(`No responder for response schema title "${task}"`);
    }

    const { behavior, counts } = state;
    counts.callCount++;
    const delay = sleep(behavior.delayMs);
    const random = createRequestRandom(state, input);
    const failure = chooseFailure(state, input, random);
    const record = { task, input, systemInstruction, failure, isOpen: true };
    state.requests.push(record);
    response.once("close", () => (record.isOpen = false));
    const outputText = JSON.stringify(respond({ input, systemInstruction, behavior, random, counts }));
    await delay;

    if (failure) {
        return sendFailure(response, failure, outputText, behavior);
    }
    sendInteraction(response, outputText);
}

function createRequestRandom(state: State, input: string): () => number {
    const inputCount = (state.countsByInput.get(input) ?? 0) + 1;
    state.countsByInput.set(input, inputCount);
    return createRandom(createRandom(`${state.behavior.seed}:${inputCount}:${input}`)());
}

function chooseFailure(state: State, input: string, random: () => number): Failure | undefined {
    const { failures, failureRate, failAfterCalls, failOnText, maxFailureCount = Infinity } = state.behavior;
    if (state.counts.callCount <= failAfterCalls || state.counts.failureCount >= maxFailureCount) {
        return undefined;
    }
    const failure = input.includes(failOnText) ? pickRandomItem(failures, random, failureRate) : undefined;
    if (failure) {
        state.counts.failureCount++;
    }
    return failure;
}
