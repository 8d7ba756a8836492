import type { ResultResponse } from "../results/schemas.js";

/** Characters that a file system forbids, and controls, including those that reverse the text's direction. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Bidi_Control}\s]+/gu;

/** File systems allow 255 bytes, and the longest suffix takes 20. */
const MAX_TITLE_BYTES = 230;
const FALLBACK_TITLE = "Document";

/** Returns `<title> – <kind>.pdf`, with the title reduced to what every file system accepts. */
export function getExportFileName(title: string, kind: ResultResponse["kind"]): string {
    const safeTitle = title.replace(UNSAFE_CHARACTERS, " ").replace(/^[ .]+/, "");
    const { read } = new TextEncoder().encodeInto(safeTitle, new Uint8Array(MAX_TITLE_BYTES));
    return `${safeTitle.slice(0, read).trim() || FALLBACK_TITLE} – ${kind}.pdf`;
}
