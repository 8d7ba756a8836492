// Characters that a file system or a share target rejects, and direction overrides that disguise an extension.
const UNSAFE_PATTERN = /[\0-\x1f\x7f/\\:*?"<>|\u202a-\u202e\u2066-\u2069]/g;

/** File systems allow 255 bytes; the rest is left for the suffix. */
const MAX_TITLE_BYTES = 190;

/** Returns a file name that starts with `title`, made safe and short enough, and ends with `suffix`. */
export function createFileName(title: string, suffix: string): string {
    const safeTitle = title
        .replace(UNSAFE_PATTERN, " ")
        .replace(/\s+/g, " ")
        .replace(/^[. ]+/, "");
    const characters = Array.from(safeTitle);
    while (new TextEncoder().encode(characters.join("")).length > MAX_TITLE_BYTES) {
        characters.pop();
    }
    return (characters.join("").trim() || "Clearleaf") + suffix;
}
