import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Account } from "@/models/api";
import type { ChannelRecord } from "@/models/channel";
import type { DocumentRecord } from "@/models/document";
import { guardWrite } from "@/models/errors";
import type { MessageRecord, ThreadRecord } from "@/models/message";
import type { ResultRecord } from "@/models/result";
import type { FileStore } from "@/services/file-store";
import { RecordTable } from "@/storage/record-table";

export const GUEST_OWNER_ID = "guest";

/** Raise this, with a migration in `openStore`, whenever a stored record or file changes shape. */
const FORMAT_VERSION = 1;

/** A deletion made on the phone that the server has not acknowledged. */
export interface PendingDeletion {
    id: string;
    kind: "document" | "result" | "channel";
}

/** The first visible Section of the Document or Result `id`. */
export interface ReadingPosition {
    id: string;
    order: number;
}

interface Tables {
    accounts: RecordTable<Account>;
    documents: RecordTable<DocumentRecord>;
    results: RecordTable<ResultRecord>;
    channels: RecordTable<ChannelRecord>;
    threads: RecordTable<ThreadRecord>;
    messages: RecordTable<MessageRecord>;
    deletions: RecordTable<PendingDeletion>;
    readingPositions: RecordTable<ReadingPosition>;
}

/** Everything that one user, or the guest, keeps on the phone. */
export interface Store extends Tables {
    ownerId: string;
    files: FileStore;
    /** The directory of this store's files, and the prefix of its AsyncStorage keys. */
    directory: string;
    /** Set by `closeStore`; background work checks it before writing a file. */
    isClosed: boolean;
}

async function checkFormatVersion(directory: string): Promise<void> {
    const key = `${directory}/format-version`;
    const storedVersion = await AsyncStorage.getItem(key);
    if (storedVersion === null) {
        await guardWrite(() => AsyncStorage.setItem(key, String(FORMAT_VERSION)));
    } else if (Number(storedVersion) > FORMAT_VERSION) {
        throw new Error(`Store formatVersion=${storedVersion} is newer than the supported ${FORMAT_VERSION}`);
    }
}

/** Loads the store of `ownerId`, creating it if it does not exist. */
export async function openStore(ownerId: string, files: FileStore): Promise<Store> {
    const directory = `stores/${ownerId}`;
    await checkFormatVersion(directory);
    const keys = await AsyncStorage.getAllKeys();
    return {
        ownerId,
        files,
        directory,
        isClosed: false,
        accounts: await RecordTable.load(`${directory}/accounts/`, keys),
        documents: await RecordTable.load(`${directory}/documents/`, keys),
        results: await RecordTable.load(`${directory}/results/`, keys),
        channels: await RecordTable.load(`${directory}/channels/`, keys),
        threads: await RecordTable.load(`${directory}/threads/`, keys),
        messages: await RecordTable.load(`${directory}/messages/`, keys),
        deletions: await RecordTable.load(`${directory}/deletions/`, keys),
        readingPositions: await RecordTable.load(`${directory}/reading-positions/`, keys),
    };
}

/** Stops all writes through this instance of `store` and keeps its data. */
export async function closeStore(store: Store): Promise<void> {
    store.isClosed = true;
    const tables = Object.values(store).filter((value) => value instanceof RecordTable);
    await Promise.all(tables.map((table) => table.close()));
}

/** Deletes every record and file of `store`. */
export async function eraseStore(store: Store): Promise<void> {
    await closeStore(store);
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${store.directory}/`)));
    await store.files.remove(store.directory);
}

/** Returns the directory that holds the original, the Sections and the Results of `documentId`. */
export function getDocumentDirectory(store: Store, documentId: string): string {
    return `${store.directory}/documents/${documentId}`;
}

/** Tells whether a download that has just finished may still write files for `documentId`. */
export function canWriteDocumentFiles(store: Store, documentId: string): boolean {
    return !store.isClosed && store.documents.get(documentId) !== undefined;
}
