import { ExtractionError } from "../../errors";
import { createDocument } from "../../flow/create-document";
import type { ParsedDocument } from "../../sections";
import { NoteCollector } from "../notes";
import { BodyRewriter } from "./body-rewriter";
import { DocxPackage, type Relationship } from "./docx-package";
import { readWithMammoth } from "./mammoth-reader";
import { Numbering } from "./numbering";
import { ParagraphAnnotator } from "./paragraph-annotator";
import { BodyReader, readNoteTexts } from "./read-body";
import { StyleSheet } from "./styles";
import { findChild, parseInteger } from "./xml";

const DEFAULT_DOCUMENT_PATH = "word/document.xml";
/** The main parts of Excel and PowerPoint files, which use the same container. */
const OTHER_OFFICE_PATH = /^(xl|ppt|visio)\//;

/** Reads a DOCX file as Word shows it with all tracked changes accepted. */
export async function readDocx(bytes: Uint8Array, onProgress?: (fraction: number) => void): Promise<ParsedDocument> {
    const docx = await DocxPackage.open(bytes);
    const documentPath = await findDocumentPath(docx);
    const relationships = await docx.readRelationships(documentPath);
    const getPath = (type: string): string => findPath(relationships, type) ?? `word/${type}.xml`;
    const styles = new StyleSheet(await docx.readElements(getPath("styles"), ["w:style"]));
    const numberingElements = await docx.readElements(getPath("numbering"), ["w:abstractNum", "w:num"]);
    const createAnnotator = (): ParagraphAnnotator => new ParagraphAnnotator(new Numbering(numberingElements, styles));
    const readNotes = (type: string): ReturnType<typeof readNoteTexts> =>
        readNoteTexts(readWithMammoth(docx.streamPart(getPath(type)), new BodyRewriter(styles, createAnnotator())));

    const noteTexts = { footnote: await readNotes("footnotes"), endnote: await readNotes("endnotes") };
    const notes = new NoteCollector();
    const reader = new BodyReader(notes, (kind, noteId) => notes.addReference(kind, noteTexts[kind].get(noteId) ?? ""));
    const annotator = createAnnotator();
    const rewriter = new BodyRewriter(styles, annotator, await readDiagramTexts(docx, relationships));
    for await (const element of readWithMammoth(docx.streamPart(documentPath, onProgress), rewriter)) {
        reader.add(element);
    }

    const [pages] = await docx.readElements("docProps/app.xml", ["Pages"]);
    return createDocument({
        sourceType: "docx",
        blocks: reader.finish(annotator.sectionTypes),
        endnotes: notes.endnotes,
        declaredPageCount: parseInteger(pages?.text),
    });
}

async function findDocumentPath(docx: DocxPackage): Promise<string> {
    const declaredPath = findPath(await docx.readRelationships(""), "officeDocument");
    if (declaredPath !== undefined && !docx.hasPart(declaredPath)) {
        throw new ExtractionError("malformed_file", `The main part is missing: path=${declaredPath}`);
    }
    const path = declaredPath ?? DEFAULT_DOCUMENT_PATH;
    if (!docx.hasPart(path) || OTHER_OFFICE_PATH.test(path)) {
        throw new ExtractionError("unknown_format", `The ZIP file holds no Word document at path=${path}`);
    }
    return path;
}

function findPath(relationships: Relationship[], type: string): string | undefined {
    return relationships.find((relationship) => relationship.type === type)?.path;
}

/** Returns the paragraphs of each SmartArt diagram, which are in a part of their own, by relationship ID. */
async function readDiagramTexts(docx: DocxPackage, relationships: Relationship[]): Promise<Map<string, string[]>> {
    const textsById = new Map<string, string[]>();
    for (const { id, path } of relationships.filter(({ type }) => type === "diagramData")) {
        const paragraphs = await docx.readElements(path, ["p"]);
        textsById.set(
            id,
            paragraphs.map(({ children }) => children.map((run) => findChild(run, "t")?.text ?? " ").join("")),
        );
    }
    return textsById;
}
