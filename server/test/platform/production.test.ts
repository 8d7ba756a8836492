import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import path from "node:path";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { createDatabaseIfMissing, dropDatabase } from "../../dev/database.js";
import { createUser } from "../support/factories.js";
import { SERVER_DIRECTORY, spawnProcess, startApiProcess, startWorkerProcess } from "../support/processes.js";
import { CLOSED_ADDRESS, startTestServer } from "../support/test-server.js";

const buildDirectory = path.join(SERVER_DIRECTORY, "dist", `test-${randomUUID()}`);
const compilerArguments = ["--project", "tsconfig.build.json", "--noCheck", "--outDir", buildDirectory];
const [server] = await Promise.all([
    startTestServer(),
    spawnProcess("node_modules/typescript/bin/tsc", {}, compilerArguments).exitCode,
]);
afterAll(() => Promise.all([server.close(), rm(buildDirectory, { recursive: true, force: true })]));

const getEntryPath = (name: string) => path.join(buildDirectory, "src", `${name}.js`);

async function runCommand(name: string, env = {}, commandArguments: string[] = []) {
    const { exitCode, output } = spawnProcess(getEntryPath(name), { ...server.env, ...env }, commandArguments);
    return { exitCode: await exitCode, output };
}

async function startApi() {
    const api = await startApiProcess(server.env, getEntryPath("main"));
    onTestFinished(async () => void (await api.stop()));
    return api;
}

async function createEmptyDatabase() {
    const url = `${server.context.config.database.url}_empty`;
    await createDatabaseIfMissing(url);
    onTestFinished(() => dropDatabase(url));
    return { DATABASE_URL: url };
}

describe("the built API", () => {
    it("serves the sign-in page's files", async () => {
        const { origin } = await startApi();
        const names = ["sign-in.js", "sign-in.css", "logo.svg", "literata.woff2"];

        const responses = await Promise.all(names.map((name) => fetch(`${origin}/auth/assets/${name}`)));

        expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    });

    it("refuses the fake store's receipt", async () => {
        const [{ origin }, { token }] = await Promise.all([startApi(), createUser()]);

        const response = await fetch(`${origin}/purchases`, {
            method: "POST",
            headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
            body: JSON.stringify({ store: "apple", receipt: "fake:clearleaf.max.monthly:1" }),
        });

        expect(await response.json()).toMatchObject({ code: "invalid_receipt" });
    });

    it.each([
        ["DATABASE_URL", ""],
        ["DATABASE_URL", `postgres://postgres@${CLOSED_ADDRESS}/clearleaf`],
        ["CHROMIUM_PATH", "/missing/chromium"],
    ])("exits with one line that names %s when it is %j", async (name, value) => {
        expect(await runCommand("main", { [name]: value })).toEqual({
            exitCode: 1,
            output: [expect.stringContaining(name)],
        });
    });

    it("refuses to start before the migrations", async () => {
        const outcome = await runCommand("main", await createEmptyDatabase());

        expect(outcome).toEqual({ exitCode: 1, output: [expect.stringContaining("npm run migrate")] });
    });
});

describe("the migrate command", () => {
    it("prepares an empty database for the built worker", async () => {
        const env = await createEmptyDatabase();

        await runCommand("commands/migrate", env);

        const worker = await startWorkerProcess({ ...server.env, ...env }, getEntryPath("worker"));
        expect(await worker.stop("SIGTERM")).toBe(0);
    });
});

describe("the set-plan command", () => {
    it("sets a plan with an expiry date", async () => {
        const user = await createUser();

        await runCommand("commands/set-plan", {}, [user.email, "pro", "2999-01-01"]);

        const response = await server.request(user, "GET", "/me");
        expect(response.json()).toMatchObject({ plan: "pro", planExpiresAt: "2999-01-01T00:00:00.000Z" });
    });

    it.each([
        [["unknown@example.test", "pro"], "No account"],
        [["unknown@example.test", "gold"], "Usage"],
    ])("refuses the arguments %j", async (commandArguments, message) => {
        const outcome = await runCommand("commands/set-plan", {}, commandArguments);

        expect(outcome).toEqual({ exitCode: 1, output: [expect.stringContaining(message)] });
    });
});
