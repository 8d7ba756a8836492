import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 500;
const TIMEOUT_MS = 180_000;

/** Polls `isMet` until it resolves to true; `description` names the condition in the timeout error. */
export async function waitUntil(description: string, isMet: () => Promise<boolean>): Promise<void> {
    const deadline = Date.now() + TIMEOUT_MS;
    while (!(await isMet())) {
        if (Date.now() > deadline) {
            throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
}
