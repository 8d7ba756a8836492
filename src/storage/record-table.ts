import AsyncStorage from "@react-native-async-storage/async-storage";
import { Mutex } from "async-mutex";

import { guardWrite } from "@/models/errors";

/**
 * Records held in memory and persisted under one AsyncStorage key each.
 * Writes run in order and become visible only once persisted, so a failed write changes nothing.
 */
export class RecordTable<Row extends { id: string }> {
    private readonly listeners = new Set<() => void>();
    private readonly writeLock = new Mutex();
    private snapshot: Row[];
    private isClosed = false;

    private constructor(
        private readonly keyPrefix: string,
        private readonly rowsById: Map<string, Row>,
    ) {
        this.snapshot = [...rowsById.values()];
    }

    /** Loads the records whose key, among `storedKeys`, starts with `keyPrefix`. */
    static async load<Row extends { id: string }>(
        keyPrefix: string,
        storedKeys: readonly string[],
    ): Promise<RecordTable<Row>> {
        const keys = storedKeys.filter((key) => key.startsWith(keyPrefix));
        const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
        const rows = entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Row]));
        return new RecordTable(keyPrefix, new Map(rows.map((row) => [row.id, row])));
    }

    get(id: string): Row | undefined {
        return this.rowsById.get(id);
    }

    /** Returns the same array until the next write. */
    readonly getAll = (): Row[] => this.snapshot;

    readonly subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    put(row: Row): Promise<void> {
        return this.putAll(() => [row]);
    }

    /** Persists the rows that `getRows` returns; it runs after all earlier writes, so it reads current records. */
    putAll(getRows: () => Row[]): Promise<void> {
        return this.write(async () => {
            const rows = getRows().filter((row) => JSON.stringify(row) !== JSON.stringify(this.get(row.id)));
            if (rows.length === 0) {
                return;
            }
            await guardWrite(() =>
                AsyncStorage.multiSet(rows.map((row) => [this.keyPrefix + row.id, JSON.stringify(row)])),
            );
            rows.forEach((row) => this.rowsById.set(row.id, row));
            this.publish();
        });
    }

    /** Merges the fields that `getChanges` returns into the record `id`, unless it has been removed. */
    update(id: string, getChanges: (row: Row) => Partial<Row>): Promise<void> {
        return this.putAll(() => {
            const row = this.get(id);
            return row ? [{ ...row, ...getChanges(row) }] : [];
        });
    }

    remove(ids: string[]): Promise<void> {
        return this.write(async () => {
            const storedIds = ids.filter((id) => this.rowsById.has(id));
            if (storedIds.length === 0) {
                return;
            }
            await guardWrite(() => AsyncStorage.multiRemove(storedIds.map((id) => this.keyPrefix + id)));
            storedIds.forEach((id) => this.rowsById.delete(id));
            this.publish();
        });
    }

    /** Waits for queued writes and ignores later ones, so that a late response cannot refill an erased store. */
    close(): Promise<void> {
        return this.write(async () => {
            this.isClosed = true;
        });
    }

    private write(operation: () => Promise<void>): Promise<void> {
        return this.writeLock.runExclusive(() => (this.isClosed ? undefined : operation()));
    }

    private publish(): void {
        this.snapshot = [...this.rowsById.values()];
        this.listeners.forEach((listener) => listener());
    }
}
