import { ExtractionError } from "../errors";

export type FileFormat = "pdf" | "docx" | "doc" | "rtf" | "txt";

/** PDF readers accept a header anywhere in this many leading bytes. */
const HEADER_LENGTH = 1024;

const DOCUMENT_SIGNATURES: [FileFormat, RegExp][] = [
    ["docx", /^PK\x03\x04/],
    ["doc", /^\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1/],
    ["rtf", /^(\xef\xbb\xbf)?\s*\{\\rtf/],
    // A header followed by a binary comment or an object, which prose that quotes a header lacks.
    ["pdf", /^%PDF-|%PDF-\d\.\d\s+(%|\d+ \d+ obj)/],
];
/** JPEG, PNG, GIF, TIFF, WebP, HEIF and AVIF. */
const IMAGE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8[79]a|II\*\0|MM\0\*|RIFF.{4}WEBP|.{4}ftyp(hei|mif|avif))/s;
/** Web pages, Word's XML formats and MIME archives, which are often named .doc or .pdf and would be read as tags. */
const MARKUP_SIGNATURE = /^(\xef\xbb\xbf)?\s*(<!doctype html|<html|<\?xml|MIME-Version:[^]*multipart\/related)/i;

/** Chooses the parser by the file's signature; a file without one is text until decoding shows otherwise. */
export function detectFormat(bytes: Uint8Array): FileFormat {
    if (bytes.length === 0) {
        throw new ExtractionError("empty_file", "The file has 0 bytes");
    }
    const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
    if (IMAGE_SIGNATURE.test(header)) {
        throw new ExtractionError("image_file", "The file has the signature of an image");
    }
    if (MARKUP_SIGNATURE.test(header)) {
        throw new ExtractionError("markup_file", "The file starts as HTML, XML or MHTML");
    }
    return DOCUMENT_SIGNATURES.find(([, signature]) => signature.test(header))?.[0] ?? "txt";
}
