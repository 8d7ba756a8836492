import type { PageMessage, PageRequest } from "../../../extractor/protocol";
import type { ByteSource, ExtractFileOptions } from "./extractor";
import { CHUNK_SIZE_BYTES, ExtractorClient } from "./extractor-client";
import { INACTIVITY_TIMEOUT_SECONDS, type PageListener } from "./page-connection";
import { IDLE_TIMEOUT_MS } from "./page-queue";

const DOCUMENT = { sourceType: "pdf", pageCount: 1, sections: [] };
const DEFAULT_RESULTS = { readDocument: { pageNumbersToRecognize: [] }, finishDocument: DOCUMENT, renderPage: {} };
const PENDING = Symbol("no response");

interface FakePage {
    listener: PageListener;
    isClosed: boolean;
    send(message: PageMessage): void;
}

/** `firstPageResults` replaces the results of the first page that is opened; later pages give the defaults. */
function createClient(firstPageResults: Record<string, unknown> = {}) {
    const pages: FakePage[] = [];
    const requests: PageRequest[] = [];
    const client = new ExtractorClient((listener) => {
        const results: Record<string, unknown> = { ...DEFAULT_RESULTS, ...(pages.length === 0 && firstPageResults) };
        const page = {
            listener,
            isClosed: false,
            send: (message: PageMessage) => listener.onMessage(JSON.stringify(message)),
        };
        pages.push(page);
        Promise.resolve().then(() => page.send({ type: "ready" }));
        return {
            postMessage: (message) => {
                const request: PageRequest = JSON.parse(message);
                requests.push(request);
                if (results[request.method] !== PENDING) {
                    page.send({
                        type: "result",
                        jsonPart: JSON.stringify(results[request.method] ?? null),
                        isLastPart: true,
                    });
                }
            },
            close: () => (page.isClosed = true),
        };
    });
    return {
        client,
        pages,
        requests,
        countRequests: (method: string) => requests.filter((request) => request.method === method).length,
        extract: (options: Partial<ExtractFileOptions> = {}, source = createSource()) =>
            client.extractFile(source, { fileName: "lease.pdf", ...options }).catch((error: unknown) => error),
    };
}

function createSource(sizeBytes = 3): ByteSource {
    return { sizeBytes, readBase64: jest.fn(async (_, length) => Buffer.alloc(length).toString("base64")) };
}

function flushPromises() {
    return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("transfer", () => {
    it("reads a file in chunks", async () => {
        const source = createSource(CHUNK_SIZE_BYTES + 10);
        await createClient().extract({}, source);
        expect(jest.mocked(source.readBase64).mock.calls).toEqual([
            [0, CHUNK_SIZE_BYTES],
            [CHUNK_SIZE_BYTES, 10],
        ]);
    });

    it("sends no chunk before the previous one is acknowledged", async () => {
        const { extract, countRequests } = createClient({ writeFile: PENDING });
        extract({}, createSource(CHUNK_SIZE_BYTES * 2));
        await flushPromises();
        expect(countRequests("writeFile")).toBe(1);
    });

    it("refuses a file over 25 MB without loading the page", async () => {
        const { extract, pages } = createClient();
        expect(await extract({}, createSource(25 * 1024 * 1024 + 1))).toMatchObject({ code: "file_too_large" });
        expect(pages).toEqual([]);
    });

    it.each([
        ["fails", () => Promise.reject(new Error("ENOENT"))],
        ["is shorter than its size", async () => ""],
    ])("reports read_failed for a source that %s", async (_, readBase64) => {
        expect(await createClient().extract({}, { sizeBytes: 3, readBase64 })).toMatchObject({ reason: "read_failed" });
    });

    it("reports the page's progress", async () => {
        const { extract, pages } = createClient({ readDocument: PENDING });
        const onProgress = jest.fn();
        extract({ onProgress });
        await flushPromises();
        pages[0].send({ type: "progress", progress: { fraction: 0.5, pageCount: 4 } });
        expect(onProgress).toHaveBeenLastCalledWith({ stage: "reading", fraction: 0.5, pageCount: 4 });
    });

    it("runs operations one at a time", async () => {
        const { extract, requests } = createClient();
        await Promise.all([extract(), extract()]);
        const methods = ["createFile", "writeFile", "readDocument", "finishDocument"];
        expect(requests.map((request) => request.method)).toEqual([...methods, ...methods]);
    });
});

describe("recovery", () => {
    it("reports a killed page and reads the next file in a new one", async () => {
        const { extract, pages } = createClient({ readDocument: PENDING });
        const outcomes = Promise.all([extract(), extract()]);
        await flushPromises();
        pages[0].listener.onTerminated("Out of memory");
        expect(await outcomes).toMatchObject([{ reason: "page_terminated" }, DOCUMENT]);
    });

    it("reports a hung page and reads the next file in a new one", async () => {
        const { extract } = createClient({ readDocument: PENDING });
        const outcomes = Promise.all([extract(), extract()]);
        await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_SECONDS * 1000);
        expect(await outcomes).toMatchObject([{ reason: "timeout" }, DOCUMENT]);
    });

    it("does not time out while the page reports progress", async () => {
        const { extract, pages } = createClient({ readDocument: PENDING });
        extract();
        await jest.advanceTimersByTimeAsync((INACTIVITY_TIMEOUT_SECONDS - 1) * 1000);
        pages[0].send({ type: "progress", progress: { fraction: 0.5 } });
        await jest.advanceTimersByTimeAsync((INACTIVITY_TIMEOUT_SECONDS - 1) * 1000);
        expect(pages[0].isClosed).toBe(false);
    });

    it("unloads the page when it is idle", async () => {
        const { extract, pages } = createClient();
        await extract();
        await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
        expect(pages[0].isClosed).toBe(true);
    });
});

describe("cancellation", () => {
    it("unloads the page to stop a running extraction", async () => {
        const { extract, pages } = createClient({ readDocument: PENDING });
        const controller = new AbortController();
        const outcomes = Promise.all([extract({ signal: controller.signal }), extract()]);
        await flushPromises();
        controller.abort();
        expect(await outcomes).toMatchObject([{ code: "cancelled" }, DOCUMENT]);
        expect(pages[0].isClosed).toBe(true);
    });

    it("rejects a queued extraction at once and leaves the running one alone", async () => {
        const { extract, pages } = createClient({ readDocument: PENDING });
        const controller = new AbortController();
        extract();
        const queued = extract({ signal: controller.signal });
        controller.abort();
        expect(await queued).toMatchObject({ code: "cancelled" });
        expect(pages[0].isClosed).toBe(false);
    });

    it("keeps the next operation waiting until the one before a cancelled one ends", async () => {
        const { extract, countRequests } = createClient({ readDocument: PENDING });
        const controller = new AbortController();
        extract();
        extract({ signal: controller.signal });
        extract();
        controller.abort();
        await flushPromises();
        expect(countRequests("createFile")).toBe(1);
    });

    it("cancels while the recognizer waits for the user", async () => {
        const { extract } = createClient({ readDocument: { pageNumbersToRecognize: [1] } });
        const controller = new AbortController();
        const outcomes = Promise.all([
            extract({ signal: controller.signal, recognizePage: () => new Promise(() => controller.abort()) }),
            extract(),
        ]);
        expect(await outcomes).toMatchObject([{ code: "cancelled" }, DOCUMENT]);
    });
});

describe("page images", () => {
    it("renders no more pages after the recognizer skips the remaining ones", async () => {
        const { extract, countRequests } = createClient({ readDocument: { pageNumbersToRecognize: [1, 2, 3] } });
        await extract({ recognizePage: async () => "skip_remaining" });
        expect(countRequests("renderPage")).toBe(1);
    });

    it("sends a PDF once while its pages are rendered", async () => {
        const { client, countRequests } = createClient();
        const source = createSource();
        await Promise.all([1, 2].map((pageNumber) => client.renderPage(source, pageNumber, { width: 100 })));
        expect(countRequests("createFile")).toBe(1);
    });

    it.each([
        ["another file was read", ({ extract }: ReturnType<typeof createClient>) => extract()],
        ["the page was unloaded", () => jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS)],
    ])("sends the PDF again after %s", async (_, interrupt) => {
        const setup = createClient();
        const source = createSource();
        await setup.client.renderPage(source, 1, { width: 100 });
        await interrupt(setup);
        await setup.client.renderPage(source, 2, { width: 100 });
        expect(source.readBase64).toHaveBeenCalledTimes(2);
    });
});
