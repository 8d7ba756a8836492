import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { InjectOptions, LightMyRequestResponse } from "fastify";
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from "../../dev/database.js";
import { loadDevEnvironment } from "../../dev/environment.js";
import { buildApp } from "../../src/app.js";
import { loadConfig, loadDatabaseConfig, type Environment } from "../../src/config.js";
import { createContext, type AppContext, type ContextOptions } from "../../src/context.js";
import type { App } from "../../src/module.js";
import { runMigrations } from "../../src/plugins/migrations.js";
import { startWorkers, type Workers } from "../../src/plugins/workers.js";

export type HttpMethod = NonNullable<InjectOptions["method"]>;

export interface TestServerOptions extends ContextOptions {
    env?: Environment;
    withWorkers?: boolean;
}

export interface TestServer {
    app: App;
    context: AppContext;
    /** The variables that make another process use the same database and storage. */
    env: Environment;
    /** Injects a request; a Buffer is sent as application/octet-stream and any other body as JSON. */
    request: (
        user: { token: string } | null,
        method: HttpMethod,
        url: string,
        body?: object,
    ) => Promise<LightMyRequestResponse>;
    startWorkers: () => Promise<void>;
    stopWorkers: () => Promise<void>;
    close: () => Promise<void>;
}

/** A loopback port on which nothing listens, so that no test reaches a service by default. */
export const CLOSED_ADDRESS = "127.0.0.1:1";

function buildEnvironment(storageDirectory: string): Environment {
    const devEnvironment = loadDevEnvironment();
    const databaseName = `clearleaf_test_${randomBytes(6).toString("hex")}`;
    return {
        DATABASE_URL: replaceDatabaseName(loadDatabaseConfig(devEnvironment).url, databaseName),
        DATABASE_POOL_SIZE: "6",
        STORAGE_DIRECTORY: storageDirectory,
        GEMINI_API_KEY: "test-key",
        GEMINI_RETRY_DELAY_MS: "50",
        GEMINI_BASE_URL: `http://${CLOSED_ADDRESS}`,
        SMTP_URL: `smtp://${CLOSED_ADDRESS}`,
        MAIL_FROM: "Clearleaf <sign-in@clearleaf.test>",
        HOST: "127.0.0.1",
        CHROMIUM_PATH: devEnvironment.CHROMIUM_PATH,
        LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
    };
}

/** Starts the real app on a new database. Models are bound per process, so start one server per test file. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
    const storageDirectory = await mkdtemp(path.join(tmpdir(), "clearleaf-storage-"));
    const env = { ...buildEnvironment(storageDirectory), ...options.env };
    const config = loadConfig(env);
    await createDatabaseIfMissing(config.database.url);
    const context = createContext(config, options);
    await runMigrations(context.database, config.database);
    const app = await buildApp(context);
    let workers: Workers | undefined;

    const server: TestServer = {
        app,
        context,
        env,
        request: (user, method, url, body) =>
            app.inject({
                method,
                url,
                body,
                headers: {
                    ...(user && { authorization: `Bearer ${user.token}` }),
                    ...(Buffer.isBuffer(body) && { "content-type": "application/octet-stream" }),
                },
            }),
        startWorkers: async () => {
            workers ??= await startWorkers(context);
        },
        stopWorkers: async () => {
            await workers?.stop();
            workers = undefined;
        },
        close: async () => {
            await Promise.all([server.stopWorkers(), app.close()]);
            await context.database.close();
            await dropDatabase(config.database.url);
            await rm(storageDirectory, { recursive: true, force: true });
        },
    };
    if (options.withWorkers) {
        await server.startWorkers();
    }
    return server;
}
