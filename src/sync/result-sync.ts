import { getData } from "@/api/client";
import { isMissingResource } from "@/models/errors";
import { isResultActive } from "@/models/result";
import { removeResults, saveResultChanges } from "@/storage/result-storage";
import type { Connection } from "@/sync/connection";

/** Fetches what has changed in a Result since the phone's revision, and drops it if the server has deleted it. */
export function pullResult(connection: Connection, id: string): Promise<void> {
    const { api, store } = connection;
    return connection.runExclusive(`result:${id}`, async () => {
        const local = store.results.get(id);
        const params = { path: { id }, query: { afterRevision: local?.revision ?? 0 } };
        try {
            await saveResultChanges(store, await getData(api.GET("/results/{id}", { params })));
        } catch (error) {
            if (!isMissingResource(error)) {
                throw error;
            }
            await removeResults(store, local ? [local] : []);
        }
    });
}

/** Downloads new and changed Results and drops deleted ones. Running Results are left to their polling. */
export async function pullResults(connection: Connection): Promise<void> {
    const { api, store } = connection;
    // Read before the request, so that a Result started meanwhile is not mistaken for a deleted one.
    const knownResults = store.results.getAll();
    const { results } = await getData(api.GET("/results"));
    const remoteIds = new Set(results.map((result) => result.id));
    await removeResults(
        store,
        knownResults.filter((result) => !remoteIds.has(result.id)),
    );
    for (const remote of results) {
        const local = store.results.get(remote.id);
        if (!local || (!isResultActive(local) && remote.revision > local.revision)) {
            await pullResult(connection, remote.id);
        }
    }
}
