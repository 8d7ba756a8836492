import { documentDirectory } from "expo-file-system/legacy";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";

import { getClaimedType, type PickedFile } from "@/models/picked-file";

/** Every variant's ID in app.config.ts starts with this, and so does the authority of each of its content providers. */
export const APPLICATION_ID_PREFIX = "app.clearleaf";

// Android prefixes the authority with a user ID across profiles. Escapes, which could disguise it, are not accepted.
const CONTENT_AUTHORITY_PATTERN = /^content:\/\/(?:\d+@)?([\w.-]+)\//;
const FILE_URL_PATTERN = /^(file|content):/i;
const SHARE_URL_PATTERN = /^[\w.+-]+:\/\/expo-sharing\/?$/;

/** Returns the part of `url` after its last slash, escaped or not, or "" if its escapes are malformed. */
function getLastSegment(url: string): string {
    const [path = ""] = url.split(/[?#]/);
    try {
        return decodeURIComponent(path).split("/").at(-1) ?? "";
    } catch (error) {
        console.warn("Incoming URL has malformed escapes", error);
        return "";
    }
}

// iOS copies an opened file into Documents/Inbox. Only the URL's name is used, so no link reaches another directory.
function resolveInboxFile(url: string): PickedFile | null {
    const name = getLastSegment(url);
    if (["", ".", ".."].includes(name) || name.includes("\0")) {
        return null;
    }
    return { uri: `${documentDirectory}Inbox/${encodeURIComponent(name)}`, name };
}

// The app can read its own content providers, which expose its private files, without any grant.
function resolveContentFile(url: string): PickedFile | null {
    const authority = url.match(CONTENT_AUTHORITY_PATTERN)?.[1];
    if (!authority || authority.toLowerCase().startsWith(APPLICATION_ID_PREFIX)) {
        return null;
    }
    // Many providers end the URI with a row number, or with "volume:name".
    const name = getLastSegment(url).replace(/^\w+:/, "");
    return { uri: url, name: getClaimedType(name) ? name : null };
}

// The payload queries the sending app's content provider, and an exception from that would stall the app's launch.
function takeSharedUrl(): string {
    try {
        return getSharedPayloads()[0]?.value ?? "";
    } catch (error) {
        console.warn("Shared payload is unreadable", error);
        return "";
    } finally {
        clearSharedPayloads();
    }
}

/** Tells whether `url` delivers a file, through "Open with" or Android's share sheet, and names no route. */
export function isFileUrl(url: string): boolean {
    return FILE_URL_PATTERN.test(url) || SHARE_URL_PATTERN.test(url);
}

/** Returns the file that `url` delivers, or null if it is not one that another app can have handed over. */
export function resolveIncomingFile(url: string): PickedFile | null {
    if (Platform.OS === "android") {
        return resolveContentFile(SHARE_URL_PATTERN.test(url) ? takeSharedUrl() : url);
    }
    return url.startsWith("file:") ? resolveInboxFile(url) : null;
}
