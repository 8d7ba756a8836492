import type { SourceType } from "@/models/api";
import { MAX_TITLE_LENGTH } from "@/models/document";

/** A file outside the app's store that the user picked or sent from another app. */
export interface PickedFile {
    uri: string;
    /** Null if the sending app does not reveal it. */
    name: string | null;
}

const EXTENSION_PATTERN = /\.(pdf|docx?|txt)$/i;

// Control characters, and direction overrides that make a name read as another.
const INVISIBLE_PATTERN = /[\0-\x1f\x7f\u202a-\u202e\u2066-\u2069]/g;

/** Returns the type that the extension of `fileName` claims, or null if it is not a document's. */
export function getClaimedType(fileName: string | null): SourceType | null {
    const extension = fileName?.match(EXTENSION_PATTERN)?.[1];
    return extension ? (extension.toLowerCase() as SourceType) : null;
}

/** Returns `text` as a Document title of at most `MAX_TITLE_LENGTH` UTF-16 units, or null if it is blank. */
export function normalizeTitle(text: string | undefined): string | null {
    const line = (text ?? "").normalize("NFC").replace(INVISIBLE_PATTERN, " ").replace(/\s+/g, " ").trim();
    // The cut can fall inside a surrogate pair.
    const title = line.slice(0, MAX_TITLE_LENGTH).replace(/[\ud800-\udbff]$/, "");
    return title.trim() || null;
}

/** Returns `fileName` without its extension as a Document title, or null if nothing is left. */
export function getTitleFromFileName(fileName: string | null): string | null {
    return normalizeTitle(fileName?.replace(EXTENSION_PATTERN, ""));
}
