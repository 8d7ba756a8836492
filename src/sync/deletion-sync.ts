import { withId } from "@/api/client";
import { isMissingResource } from "@/models/errors";
import type { Connection } from "@/sync/connection";

const ROUTES = { document: "/documents/{id}", result: "/results/{id}", channel: "/channels/{id}" } as const;

/** Sends the deletions made on the phone. */
export async function pushDeletions(connection: Connection): Promise<void> {
    const { api, store } = connection;
    for (const { id, kind } of store.deletions.getAll()) {
        try {
            // The lock orders the deletion after an upload of the same resource that is still in flight.
            await connection.runExclusive(`${kind}:${id}`, () => api.DELETE(ROUTES[kind], withId(id)));
        } catch (error) {
            if (!isMissingResource(error)) {
                throw error;
            }
        }
        await store.deletions.remove([id]);
    }
}
