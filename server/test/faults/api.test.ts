import { once } from "node:events";
import { request as createRequest, type IncomingMessage } from "node:http";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { startMailServer } from "../../dev/mail-server.js";
import { MEGABYTE } from "../../src/modules/account/plans.js";
import { createDocument, createUser, generateEmail } from "../support/factories.js";
import { listStoredFiles } from "../support/inspection.js";
import { startApiProcess } from "../support/processes.js";
import { buildStartRequest } from "../support/sign-in.js";
import { startTestServer } from "../support/test-server.js";

const HALF_FILE = Buffer.alloc(2 * MEGABYTE, "x");

const mailServer = await startMailServer();
const server = await startTestServer();
afterAll(() => Promise.all([server.close(), mailServer.close()]));

async function startApi() {
    const api = await startApiProcess({ ...server.env, SMTP_URL: mailServer.url });
    onTestFinished(async () => void (await api.stop()));
    return api;
}

/** Starts replacing a stored file through a new API process, and sends half of the body. */
async function startPartialUpload() {
    const user = await createUser();
    const path = `/documents/${(await createDocument(user)).id}/file`;
    await server.request(user, "PUT", path, Buffer.from("original"));
    const api = await startApi();
    const request = createRequest(api.origin + path, {
        method: "PUT",
        headers: {
            authorization: `Bearer ${user.token}`,
            "content-type": "application/octet-stream",
            "content-length": HALF_FILE.length * 2,
        },
    });
    request.write(HALF_FILE);
    await api.waitForOutput(/incoming request/);
    return { user, path, api, request };
}

function requestCode(origin: string, email: string) {
    const body = JSON.stringify(buildStartRequest(email));
    return fetch(`${origin}/auth/start`, { method: "POST", headers: { "content-type": "application/json" }, body });
}

describe("an interrupted upload", () => {
    it("keeps the earlier file, and no other, when the API is killed", async () => {
        const { user, path, api, request } = await startPartialUpload();

        await Promise.all([once(request, "error"), api.stop("SIGKILL")]);

        expect((await server.request(user, "GET", path)).body).toBe("original");
        expect(await listStoredFiles(server, user)).toHaveLength(1);
    });

    it("keeps the earlier file when the client disconnects", async () => {
        const { user, path, api, request } = await startPartialUpload();

        await once(request.destroy(), "error");

        const response = await fetch(api.origin + path, { headers: { authorization: `Bearer ${user.token}` } });
        expect(await response.text()).toBe("original");
    });
});

describe("an API that gets SIGTERM", () => {
    it("completes the upload in progress and exits cleanly", async () => {
        const { api, request } = await startPartialUpload();

        api.child.kill("SIGTERM");
        await api.waitForOutput(/Shutting down/);
        const [response] = (await once(request.end(HALF_FILE), "response")) as [IncomingMessage];

        expect(response.resume()).toMatchObject({ statusCode: 204, headers: { connection: "close" } });
        expect(await api.exitCode).toBe(0);
    });
});

describe("rate limits", () => {
    it("hold across two API processes", async () => {
        const apis = await Promise.all([startApi(), startApi()]);
        const email = generateEmail();

        const responses = await Promise.all(
            [...apis, ...apis, ...apis, ...apis].map(({ origin }) => requestCode(origin, email)),
        );

        expect(responses.filter(({ ok }) => ok)).toHaveLength(5);
    });
});

describe("while SMTP is down", () => {
    const postStart = (email: string) => server.request(null, "POST", "/auth/start", buildStartRequest(email));

    it("answers a code request with 503", async () => {
        expect((await postStart(generateEmail())).json()).toMatchObject({ code: "service_unavailable" });
    });

    it("does not use up the address's codes", async () => {
        const email = generateEmail();
        await Promise.all(Array.from({ length: 5 }, () => postStart(email)));

        const response = await requestCode((await startApi()).origin, email);

        expect(response.status).toBe(200);
    });
});
