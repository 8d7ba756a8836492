import pretty from "pino-pretty";
import { buildApp } from "../src/app.js";
import { getChromiumPath } from "../src/chromium.js";
import { createContext } from "../src/context.js";
import { ConfigurationError } from "../src/errors.js";
import { runEntryPoint, stopOnShutdown } from "../src/lifecycle.js";
import type { App } from "../src/module.js";
import { runMigrations } from "../src/plugins/migrations.js";
import { startWorkers } from "../src/plugins/workers.js";
import { startFakeGemini } from "../test/fake-gemini/index.js";
import { buildDevConfig } from "./config.js";
import { buildControlServer } from "./control-server.js";
import { createDatabaseIfMissing } from "./database.js";
import { loadDevEnvironment } from "./environment.js";
import { verifyFakeReceipt } from "./fake-store.js";
import { startMailServer } from "./mail-server.js";
import { seedUser, TEST_LOGINS } from "./test-logins.js";

/** Long enough for the app's progress states to be seen. */
const FAKE_GEMINI_DELAY_MS = 300;

async function startListening(app: App, host: string, port: number): Promise<void> {
    await app.listen({ host, port }).catch((cause: Error) => {
        throw new ConfigurationError(`Cannot listen on port ${port} (${cause.message}): set PORT.`, { cause });
    });
}

await runEntryPoint(async () => {
    const env = loadDevEnvironment();
    const mailServer = await startMailServer(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
    const fakeGemini = await startFakeGemini({ delayMs: FAKE_GEMINI_DELAY_MS });
    const config = buildDevConfig(env, { smtpUrl: mailServer.url, geminiUrl: fakeGemini.url });
    config.chromiumPath = getChromiumPath(config);

    await createDatabaseIfMissing(config.database.url);
    const context = createContext(config, {
        receiptVerifier: verifyFakeReceipt,
        logDestination: pretty({ sync: true }),
    });
    await runMigrations(context.database, config.database);
    await Promise.all(TEST_LOGINS.map((login) => seedUser(context, login)));

    const app = await buildApp(context);
    const controlServer = buildControlServer(context, mailServer, fakeGemini);
    await startListening(controlServer, "127.0.0.1", config.http.port + 1);
    await startListening(app, config.http.host, config.http.port);
    const workers = await startWorkers(context);
    stopOnShutdown(context, () => Promise.all([app.close(), controlServer.close(), workers.stop()]));

    const geminiStatus = env.GEMINI_API_KEY
        ? `real (${config.gemini.model})`
        : "fake (set GEMINI_API_KEY for the real one)";
    console.log(`API:         http://localhost:${config.http.port}`);
    console.log(`Gemini:      ${geminiStatus}`);
    console.log(`Test logins: ${TEST_LOGINS.map(({ email }) => email).join(", ")} (sign-in codes appear here)`);
});
