import type { SourceType } from "@/models/api";
import { MAX_TITLE_LENGTH } from "@/models/document";

/** A file outside the app's store that the user picked or sent from another app. */
export interface PickedFile {
    uri: string;
    /** Null if the sending app does not reveal it. */
    name: string | null;
}

const EXTENSION_PATTERN = /\.(pdf|docx?|txt)$/i;
const SLUG_PATTERN = /^[a-z][a-z\d]*(-[a-z\d]+)*$/;
// An identifier such as "1706.03762v7", a hash, or a default name with a counter.
const GENERATED_NAME_PATTERN =
    /^(?:[\d .()v-]+|[\da-f -]{16,}|(?:doc|document|download|file|img|paper|scan|untitled)[\d ()-]*)$/i;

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

/** Returns `fileName` without its extension as a Document title, with a slug turned into words, or null if blank. */
export function getTitleFromFileName(fileName: string | null): string | null {
    const name = fileName?.replace(EXTENSION_PATTERN, "").replaceAll("_", " ") ?? "";
    if (!SLUG_PATTERN.test(name)) {
        return normalizeTitle(name);
    }
    // A hyphen between digits belongs to a date or a number.
    const words = name.replace(/-(?!\d)|(?<!\d)-/g, " ");
    return normalizeTitle(words.charAt(0).toUpperCase() + words.slice(1));
}

/** Chooses a Document's title: its file name, or its `heading` if a website, scanner or other app made the name up. */
export function chooseTitle(fileName: string | null, heading: string | null): string | null {
    const nameTitle = getTitleFromFileName(fileName);
    return nameTitle === null || GENERATED_NAME_PATTERN.test(nameTitle) ? (heading ?? nameTitle) : nameTitle;
}
