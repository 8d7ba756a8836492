import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { afterAll, describe, expect, it } from "vitest";
import { verifyFakeReceipt } from "../../dev/fake-store.js";
import { startMailServer } from "../../dev/mail-server.js";
import { startFakeGemini } from "../fake-gemini/index.js";
import { createDocument } from "../support/factories.js";
import { buildSampleRequest, buildUrl, OPERATIONS, type SampleRequest } from "../support/openapi.js";
import { createScenarios } from "../support/scenarios.js";
import { startTestServer } from "../support/test-server.js";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = 60;
const UNLIMITED = "1000000";

const [gemini, mailServer] = await Promise.all([startFakeGemini(), startMailServer()]);
const server = await startTestServer({
    env: {
        GEMINI_BASE_URL: gemini.url,
        SMTP_URL: mailServer.url,
        AI_REQUESTS_PER_MINUTE: UNLIMITED,
        SIGN_IN_CODES_PER_IP: UNLIMITED,
    },
    receiptVerifier: verifyFakeReceipt,
    withWorkers: true,
});
const { createPopulatedAccount } = createScenarios(server);
afterAll(() => Promise.all([server.close(), gemini.close(), mailServer.close()]));

const edgeString = fc.constantFrom(
    ...["", " ", "\0", "a\0b", "\ud800", "📄".repeat(61), "x".repeat(5000), "$1", "'; --", "\\", "(.*", "__proto__"],
    ...["-1", "1e400", "2147483648", "NaN", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59.999Z"],
    ...["00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF", "und", "en-u-co-x"],
);
const randomString = fc.oneof(edgeString, fc.string({ unit: "binary" }));
const randomNumber = fc.oneof(fc.constantFrom(0, -1, 1.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e300), fc.integer());

/** Mostly keeps `value`, so that a request often passes validation with one unusual field. */
function keepOrReplace<Value>(value: fc.Arbitrary<Value>, replacement: fc.Arbitrary<Value>) {
    return fc.oneof({ arbitrary: value, weight: 4 }, replacement);
}

function mutateFields<Value>(record: object, mutateField: (value: never) => fc.Arbitrary<Value>) {
    const entries = Object.entries(record).map(([key, value]) => [key, mutateField(value as never)] as const);
    return fc.record(Object.fromEntries(entries));
}

function mutateString(value: string): fc.Arbitrary<string> {
    return keepOrReplace(fc.constant(value), randomString);
}

function mutateKeepingType(value: unknown): fc.Arbitrary<unknown> {
    if (Buffer.isBuffer(value)) {
        return fc.uint8Array().map((bytes) => Buffer.from(bytes));
    }
    if (Array.isArray(value)) {
        return fc.tuple(...value.map(mutateValue));
    }
    if (typeof value === "object" && value !== null) {
        const fields = mutateFields(value, mutateValue);
        // A repeated client ID would return the stored record without writing the other fields.
        return "id" in value ? fields.map((record) => ({ ...record, id: randomUUID() })) : fields;
    }
    return typeof value === "string" ? mutateString(value) : keepOrReplace(fc.constant(value), randomNumber);
}

function mutateValue(value: unknown): fc.Arbitrary<unknown> {
    return fc.oneof({ arbitrary: mutateKeepingType(value), weight: 15 }, fc.jsonValue({ maxDepth: 2 }));
}

function mutateRequest({ id = "", query = {}, body }: SampleRequest): fc.Arbitrary<SampleRequest> {
    const randomBody = fc.oneof(fc.constant(undefined), fc.object({ maxDepth: 2 }), fc.array(fc.jsonValue()));
    return fc.record({
        id: mutateString(id),
        query: mutateFields(query, mutateString),
        body: keepOrReplace(
            body ? mutateKeepingType(body) : fc.constant(undefined),
            randomBody,
        ) as fc.Arbitrary<object>,
    });
}

describe("seeded random input", () => {
    it.each(OPERATIONS)("causes no server error on $method $path", async (operation) => {
        const account = await createPopulatedAccount();
        const sample = buildSampleRequest(operation, account);
        if (operation.operationId === "uploadDocumentSections") {
            sample.id = (await createDocument(account.user)).id;
        }

        await fc.assert(
            fc.asyncProperty(mutateRequest(sample), async (request) => {
                const url = buildUrl(operation, request);

                const response = await server.request(account.user, operation.method, url, request.body);

                expect(response.statusCode, response.body.slice(0, 200)).toBeLessThan(500);
            }),
            { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
        );
    });
});
