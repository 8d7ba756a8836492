import { parseArgs } from "node:util";

import { runCommand } from "../../scripts/run-command";
import { createApiClient, getData } from "../../src/api/client";
import { NetworkError } from "../../src/models/errors";
import { isGeminiFake } from "./control-client";
import { CHANNEL } from "./demo-content";
import { DEMO_EMAIL, openDemoSession } from "./demo-session";
import { seedAiContent } from "./seed-ai-content";
import { seedLibrary } from "./seed-library";
import { waitUntil } from "./wait-until";

const COMMAND = "npx tsx dev/demo/seed-demo-account.ts";

async function isServerUp(apiUrl: string): Promise<boolean> {
    try {
        await createApiClient(apiUrl).GET("/health");
        return true;
    } catch (error) {
        if (error instanceof NetworkError) {
            return false;
        }
        throw error;
    }
}

/** Adds what the demo account lacks, and returns false if the AI content was left out to save real credit. */
async function seedDemoAccount(apiUrl: string, allowsRealGemini: boolean): Promise<boolean> {
    const api = await openDemoSession(apiUrl);
    const { channels, deletedIds } = await getData(api.GET("/channels"));
    const { threads } = await getData(api.GET("/threads"));
    // The Channel and its thread come last, so they mark a finished seed, which a developer may have edited since.
    if (deletedIds.includes(CHANNEL.id) || threads.some(({ id }) => id === CHANNEL.id)) {
        return true;
    }
    if (!channels.some(({ id }) => id === CHANNEL.id)) {
        await seedLibrary(api);
    }
    if (!allowsRealGemini && !(await isGeminiFake(apiUrl))) {
        return false;
    }
    await seedAiContent(api);
    return true;
}

runCommand(async () => {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { "use-real-gemini": { type: "boolean", default: false } },
    });
    const [apiUrl] = positionals;
    if (!apiUrl) {
        throw new Error(`usage: ${COMMAND} API_URL [--use-real-gemini]`);
    }
    await waitUntil(`${apiUrl}/health responds`, () => isServerUp(apiUrl));
    const hasAiContent = await seedDemoAccount(apiUrl, values["use-real-gemini"]);
    const content = hasAiContent
        ? "a filled library, Results and a conversation"
        : `a filled library; for Results and a conversation from the real Gemini: ${COMMAND} ${apiUrl} --use-real-gemini`;
    console.log(`Demo login: ${DEMO_EMAIL} (Pro, with ${content})`);
});
