import { analyse } from "chardet";
import { ExtractionError } from "../errors";

/** chardet runs about thirty recognizers over its whole input, so it gets a sample. */
const SAMPLE_SIZE_BYTES = 64 * 1024;
/** chardet's least confidence for input with valid multi-byte sequences and next to no invalid ones. */
const VALID_UTF8_CONFIDENCE = 80;
/** Text has next to no control characters; compressed or executable data has about ten percent. */
const MAX_INVALID_CHARACTER_SHARE = 0.02;
const CONTROL_CHARACTERS = /[\0-\x08\x0e-\x19\x1c-\x1f]/g;
const REPLACEMENT_CHARACTERS = /\ufffd/g;

/** Decodes a text file in the encoding that its content shows, and refuses binary data. */
export function decodeText(bytes: Uint8Array): string {
    const encoding = detectEncoding(bytes);
    const text = createDecoder(encoding).decode(bytes);
    const start = text.slice(0, SAMPLE_SIZE_BYTES).replace(/\0{2,}/g, "");
    const isFrequent = (pattern: RegExp): boolean =>
        (start.match(pattern)?.length ?? 0) > Math.max(1, start.length * MAX_INVALID_CHARACTER_SHARE);
    if (isFrequent(CONTROL_CHARACTERS)) {
        throw new ExtractionError("unknown_format", "The file has no known signature and is not text");
    }
    if (isFrequent(REPLACEMENT_CHARACTERS)) {
        throw new ExtractionError("text_encoding", `The text is not valid in the detected encoding=${encoding}`);
    }
    return text;
}

/** chardet can rank Latin-1 first for English with one UTF-8 accent, although valid UTF-8 hardly arises by chance. */
function detectEncoding(bytes: Uint8Array): string {
    const matches = analyse(takeSample(bytes));
    const utf8Match = matches.find(({ name, confidence }) => name === "UTF-8" && confidence >= VALID_UTF8_CONFIDENCE);
    return (utf8Match ?? matches.at(0))?.name ?? "UTF-8";
}

/** The sample surrounds the first byte outside ASCII, since the bytes before it fit every encoding. */
function takeSample(bytes: Uint8Array): Uint8Array {
    const start = Math.max(0, bytes.findIndex((byte) => byte >= 0x80) - SAMPLE_SIZE_BYTES / 16);
    return bytes.subarray(start, start + SAMPLE_SIZE_BYTES);
}

function createDecoder(encoding: string): TextDecoder {
    try {
        return new TextDecoder(encoding);
    } catch (error) {
        throw new ExtractionError("text_encoding", `Cannot decode encoding=${encoding}: ${String(error)}`);
    }
}
