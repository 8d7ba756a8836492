import { ExtractionError } from "../../errors";
import { createDocument } from "../../flow/create-document";
import type { ParsedDocument } from "../../sections";
import { NoteCollector } from "../notes";
import { BodyRewriter } from "./body-rewriter";
import { DocxPackage } from "./docx-package";
import { readWithMammoth } from "./mammoth-reader";
import { Numbering } from "./numbering";
import { BodyReader, readNoteTexts } from "./read-body";
import { StyleSheet } from "./styles";
import { parseInteger } from "./xml";

const DEFAULT_DOCUMENT_PATH = "word/document.xml";
/** The main parts of Excel and PowerPoint files, which use the same container. */
const OTHER_OFFICE_PATH = /^(xl|ppt|visio)\//;

/** Reads a DOCX file as Word shows it with all tracked changes accepted. */
export async function readDocx(bytes: Uint8Array, onProgress?: (fraction: number) => void): Promise<ParsedDocument> {
    const docx = await DocxPackage.open(bytes);
    const packagePaths = await docx.readRelationships("");
    const documentPath = packagePaths.get("officeDocument") ?? DEFAULT_DOCUMENT_PATH;
    if (!docx.hasPart(documentPath) || OTHER_OFFICE_PATH.test(documentPath)) {
        const reason =
            packagePaths.has("officeDocument") && !docx.hasPart(documentPath) ? "malformed_file" : "unknown_format";
        throw new ExtractionError(reason, `The ZIP file holds no Word document at path=${documentPath}`);
    }
    const paths = await docx.readRelationships(documentPath);
    const getPath = (type: string): string => paths.get(type) ?? `word/${type}.xml`;
    const styles = new StyleSheet(await docx.readElements(getPath("styles"), ["w:style"]));
    const numberingElements = await docx.readElements(getPath("numbering"), ["w:abstractNum", "w:num"]);
    const createRewriter = (): BodyRewriter => new BodyRewriter(styles, new Numbering(numberingElements, styles));

    const noteTexts = {
        footnote: await readNoteTexts(readWithMammoth(docx.streamPart(getPath("footnotes")), createRewriter())),
        endnote: await readNoteTexts(readWithMammoth(docx.streamPart(getPath("endnotes")), createRewriter())),
    };
    const notes = new NoteCollector();
    const reader = new BodyReader(notes, (kind, noteId) => notes.addReference(kind, noteTexts[kind].get(noteId) ?? ""));
    const rewriter = createRewriter();
    for await (const element of readWithMammoth(docx.streamPart(documentPath, onProgress), rewriter)) {
        reader.add(element);
    }

    const [pages] = await docx.readElements("docProps/app.xml", ["Pages"]);
    return createDocument({
        sourceType: "docx",
        blocks: reader.finish(rewriter.sectionTypes),
        endnotes: notes.endnotes,
        declaredPageCount: parseInteger(pages?.text),
    });
}
