import { pullAccount } from "@/sync/account-sync";
import { attemptEach } from "@/sync/attempt-each";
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

/** Sends the phone's changes, then fetches the server's. */
export function synchronize(connection: Connection): Promise<void> {
    return connection.runExclusive("synchronize", () =>
        attemptEach(STEPS, async (runStep) => {
            if (!connection.store.isClosed) {
                await runStep(connection);
            }
        }),
    );
}

/** Downloads the Sections of Documents that were added on another phone, so that they open offline. */
export function downloadLibrary(connection: Connection, documentIds: string[]): Promise<void> {
    return attemptEach(documentIds, async (id) => {
        if (!connection.store.isClosed) {
            await downloadSections(connection, id);
        }
    });
}
