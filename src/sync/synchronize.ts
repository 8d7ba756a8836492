import { isMissingResource } from "@/models/errors";
import { pullAccount } from "@/sync/account-sync";
import { pullChannels, pushChannels } from "@/sync/channel-sync";
import type { Connection } from "@/sync/connection";
import { pushDeletions } from "@/sync/deletion-sync";
import { downloadSections, pullDocuments } from "@/sync/document-download";
import { pushDocuments } from "@/sync/document-upload";
import { pullResults } from "@/sync/result-sync";
import { pullThreads } from "@/sync/thread-sync";

const STEPS = [
    pullAccount,
    pushDeletions,
    pushDocuments,
    pushChannels,
    pullDocuments,
    pullChannels,
    pullResults,
    pullThreads,
];

/**
 * Sends the phone's changes, then fetches the server's.
 * A step that fails does not hold up the later ones; the first error is thrown at the end.
 */
export function synchronize(connection: Connection): Promise<void> {
    return connection.runExclusive("synchronize", async () => {
        const errors: unknown[] = [];
        for (const runStep of STEPS) {
            if (connection.store.isClosed) {
                return;
            }
            await runStep(connection).catch((error: unknown) => errors.push(error));
        }
        if (errors.length > 0) {
            throw errors[0];
        }
    });
}

/** Downloads the Sections of Documents that were added on another phone, so that they open offline. */
export async function downloadLibrary(connection: Connection, documentIds: string[]): Promise<void> {
    for (const id of documentIds) {
        if (connection.store.isClosed) {
            return;
        }
        await downloadSections(connection, id).catch((error: unknown) => {
            if (!isMissingResource(error)) {
                throw error;
            }
        });
    }
}
