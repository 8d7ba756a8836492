import { getData, withId } from "@/api/client";
import type { paths } from "@/api/schema";
import { isMissingResource } from "@/models/errors";
import { isResultActive } from "@/models/result";
import { removeResults, saveResultChanges } from "@/storage/result-storage";
import { recordQuotaCharge } from "@/sync/account-sync";
import { attemptEach } from "@/sync/attempt-each";
import type { Connection } from "@/sync/connection";
import { uploadDocumentText } from "@/sync/document-upload";

type StartPath = "/documents/{id}/translate" | "/documents/{id}/summarize";
type StartOptions<Path extends StartPath> = Omit<
    paths[Path]["post"]["requestBody"]["content"]["application/json"],
    "id"
>;

export type ResultRequest =
    | { kind: "translation"; options: StartOptions<"/documents/{id}/translate"> }
    | { kind: "summary"; options: StartOptions<"/documents/{id}/summarize"> };

/** Uploads the Document if the server lacks it, and starts the Result `id`. Repeating it starts nothing new. */
export async function startResult(
    connection: Connection,
    documentId: string,
    id: string,
    request: ResultRequest,
): Promise<void> {
    const { api, store } = connection;
    await uploadDocumentText(connection, documentId);
    const result = await getData(
        request.kind === "translation"
            ? api.POST("/documents/{id}/translate", { ...withId(documentId), body: { id, ...request.options } })
            : api.POST("/documents/{id}/summarize", { ...withId(documentId), body: { id, ...request.options } }),
    );
    // The response carries no content, so the first poll must ask for all of it.
    const emptyResult = { ...result, status: "queued" as const, revision: 0 };
    await connection.runExclusive(`result:${id}`, () =>
        saveResultChanges(store, { result: emptyResult, sections: [], glossary: null }),
    );
    await recordQuotaCharge(connection, [documentId]);
}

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
    const outdatedResults = results.filter(({ id, revision }) => {
        const local = store.results.get(id);
        return !local || (!isResultActive(local) && revision > local.revision);
    });
    await attemptEach(outdatedResults, ({ id }) => pullResult(connection, id));
}
