import { strToU8, zipSync } from "fflate";
import mammoth from "mammoth";
import { ExtractionError } from "../../errors";
import { EXTRACTION_LIMITS } from "../../limits";
import type { BodyRewriter } from "./body-rewriter";
import { streamElements } from "./xml";

/** mammoth needs about a hundred times its input in memory, so it gets this many characters of XML at a time. */
const BATCH_LENGTH = 100_000;
/** Empty paragraphs make no Sections, so they need a bound of their own. */
const MAX_BLOCK_COUNT = 3 * EXTRACTION_LIMITS.section_count;
const WORD_NAMESPACE = "http://schemas.openxmlformats.org/wordprocessingml/2006/main";

/** The parts of mammoth's document model that are used here; mammoth ships no types for it. */
export type MammothElement =
    | { type: "paragraph" | "hyperlink" | "table" | "tableRow" | "tableCell"; children: MammothElement[] }
    | { type: "run"; isBold: boolean; verticalAlignment: string; children: MammothElement[] }
    | { type: "text"; value: string }
    | { type: "tab" }
    | { type: "checkbox"; checked: boolean }
    | { type: "break"; breakType: "line" | "page" | "column" }
    | { type: "bookmarkStart"; name: string }
    | { type: "noteReference"; noteType: "footnote" | "endnote"; noteId: string };

/** Yields the paragraphs and tables of a document, footnotes or endnotes part as mammoth reads them. */
export async function* readWithMammoth(
    part: AsyncIterable<Uint8Array>,
    rewriter: BodyRewriter,
): AsyncGenerator<MammothElement> {
    let batch = "";
    let blockCount = 0;
    for await (const element of streamElements(part, ["w:p", "w:tr", "w:sectPr", "w:altChunk"])) {
        if (++blockCount > MAX_BLOCK_COUNT) {
            throw new ExtractionError("section_count", `The part has over ${MAX_BLOCK_COUNT} paragraphs and rows`);
        }
        batch += rewriter.rewriteBlock(element);
        if (batch.length >= BATCH_LENGTH && !rewriter.hasDeletedParagraphMark) {
            yield* await readBatch(batch);
            batch = "";
        }
    }
    // The empty paragraph receives the content of a last paragraph whose mark is deleted.
    yield* await readBatch(`${batch}<w:p/>`);
}

async function readBatch(bodyXml: string): Promise<MammothElement[]> {
    const documentXml = `<w:document xmlns:w="${WORD_NAMESPACE}"><w:body>${bodyXml}</w:body></w:document>`;
    const docx = zipSync({ "word/document.xml": strToU8(documentXml) }, { level: 0 });
    let elements: MammothElement[] = [];
    // mammoth's browser build reads `arrayBuffer`, and its Node build `buffer`.
    const input = { arrayBuffer: docx.buffer, buffer: docx };
    await mammoth.convertToHtml(input, {
        includeDefaultStyleMap: false,
        transformDocument: (document: { children: MammothElement[] }) => {
            elements = document.children;
            return { ...document, children: [] };
        },
    });
    return elements;
}
