import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

export interface FakeS3 {
    url: string;
    objects: Map<string, { content: Buffer; lastModified: Date }>;
    /** While false, every request gets 503. */
    isAvailable: boolean;
    close: () => void;
}

function renderListing(keys: string[], query: URLSearchParams): string {
    const prefix = query.get("prefix") ?? "";
    const entries = keys
        .filter((key) => key.startsWith(prefix))
        .map((key) => {
            const delimiterIndex = query.has("delimiter") ? key.indexOf("/", prefix.length) : -1;
            return delimiterIndex === -1
                ? `<Contents><Key>${key}</Key></Contents>`
                : `<CommonPrefixes><Prefix>${key.slice(0, delimiterIndex + 1)}</Prefix></CommonPrefixes>`;
        });
    return `<ListBucketResult><IsTruncated>false</IsTruncated>${[...new Set(entries)].join("")}</ListBucketResult>`;
}

async function handleRequest({ objects, isAvailable }: FakeS3, request: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams } = new URL(request.url ?? "", "http://localhost");
    const key = pathname.split("/").slice(2).join("/");
    const content = await buffer(request);
    const object = objects.get(key);
    if (!isAvailable) {
        response.writeHead(503).end("<Error><Code>ServiceUnavailable</Code></Error>");
    } else if (searchParams.has("list-type")) {
        response.end(renderListing([...objects.keys()], searchParams));
    } else if (searchParams.has("delete")) {
        for (const [, deletedKey = ""] of content.toString().matchAll(/<Key>(.*?)<\/Key>/g)) {
            objects.delete(deletedKey);
        }
        response.end("<DeleteResult/>");
    } else if (request.method === "PUT") {
        objects.set(key, { content, lastModified: new Date() });
        response.end();
    } else if (request.method === "DELETE") {
        objects.delete(key);
        response.writeHead(204).end();
    } else if (object) {
        response.writeHead(200, { "last-modified": object.lastModified.toUTCString() }).end(object.content);
    } else {
        response.writeHead(404).end("<Error><Code>NoSuchKey</Code></Error>");
    }
}

/** Starts an in-memory server for the path-style S3 calls that single-part files need; it checks no signature. */
export async function startFakeS3(): Promise<FakeS3> {
    const server = createServer((request, response) => void handleRequest(fakeS3, request, response));
    await once(server.listen(0, "127.0.0.1"), "listening");
    const fakeS3: FakeS3 = {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        objects: new Map(),
        isAvailable: true,
        close: () => server.close().closeAllConnections(),
    };
    return fakeS3;
}
