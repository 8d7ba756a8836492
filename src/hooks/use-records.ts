import { useSyncExternalStore } from "react";

import type { RecordTable } from "@/storage/record-table";

/** Returns all records of `table`, in no defined order, and renders again when they change. */
export function useRecords<Row extends { id: string }>(table: RecordTable<Row>): Row[] {
    return useSyncExternalStore(table.subscribe, table.getAll);
}

/** Returns the record `id` of `table`, and renders again when it changes. */
export function useRecord<Row extends { id: string }>(table: RecordTable<Row>, id: string): Row | undefined {
    return useSyncExternalStore(table.subscribe, () => table.get(id));
}
