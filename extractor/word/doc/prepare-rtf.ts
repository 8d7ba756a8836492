import { strFromU8, strToU8 } from "fflate";
import { ExtractionError } from "../../errors";
import type { PreparedFile } from "./prepare-doc";

/** A group that contains no other group. */
const INNERMOST_GROUP = /(?<!\\)\{(?:[^{}\\]|\\[^]){0,20000}\}/g;
const LEADING_CONTROL_WORDS = /^\{(\\[a-z]+-?\d*\s*)*/;
const INVISIBLE_CONTROL_WORD = /\\(deleted|v)(?![a-z]|0)/;
/** Control words after which the rest of a group is visible again, or that a table needs. */
const VISIBLE_CONTROL_WORD = /\\(deleted|v)(?![a-z])[^]*\\(plain|deleted0|v0)|\\(cell|row)\b/;

/** Rewrites an RTF file for anydoc, which would keep deleted and hidden text and accept a file that is cut off. */
export function prepareRtf(bytes: Uint8Array): PreparedFile {
    const source = strFromU8(bytes, true);
    const rtf = source
        .slice(source.indexOf("{"))
        .replace(INNERMOST_GROUP, (group) => (isInvisible(group) ? "{}" : group));
    if (
        !rtf
            .slice(-1024)
            .replace(/[\s\0\x1a]/g, "")
            .endsWith("}")
    ) {
        throw new ExtractionError("truncated_file", "The RTF file does not end with a closing brace");
    }
    const pageCount = /\\nofpages(\d+)/.exec(rtf)?.[1];
    return { bytes: strToU8(rtf, true), declaredPageCount: pageCount ? Number(pageCount) : undefined };
}

function isInvisible(group: string): boolean {
    const [controlWords = ""] = LEADING_CONTROL_WORDS.exec(group) ?? [];
    return INVISIBLE_CONTROL_WORD.test(controlWords) && !VISIBLE_CONTROL_WORD.test(group);
}
