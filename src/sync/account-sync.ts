import { getData } from "@/api/client";
import type { Connection } from "@/sync/connection";

/** Refreshes the stored plan and usage. */
export async function pullAccount({ api, store }: Connection): Promise<void> {
    await store.accounts.put(await getData(api.GET("/me")));
}

/** Records that an AI action has counted `documentIds`, and refreshes the usage in the background. */
export async function recordQuotaCharge(connection: Connection, documentIds: string[]): Promise<void> {
    await Promise.all(documentIds.map((id) => connection.store.documents.update(id, () => ({ countedInQuota: true }))));
    pullAccount(connection).catch((error: unknown) => console.warn("Usage refresh failed", error));
}
