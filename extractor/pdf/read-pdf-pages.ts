import { AnnotationMode, type PDFDocumentProxy, type PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { getDominant } from "../layout/collections";
import type { LayoutPage, TextSpan } from "../layout/layout-page";
import { FontRegistry } from "./fonts";
import { type FormAnnotation, readFormValues } from "./form-values";
import { needsGlyphRepair, repairRuns } from "./glyph-repair";
import { type PageGraphics, readGraphics } from "./graphics";
import { findLineSettingSpans, mayContainTable, mayContinueTable } from "./operator-list-policy";
import { hasOnlyStamp, hasRecognizedTextLayer, isImageOnly, levelFontSizes } from "./scanned-pages";
import { readTaggedElements, type StructureNode } from "./structure-tree";
import { isGarbledText } from "./text-quality";
import { readTextRuns, type TextContent, type TextRun } from "./text-runs";
import { createPageView, createTextSpans } from "./text-spans";

export interface PdfPages {
    /**
     * Every page, in order. A page to recognize keeps whatever text it has, for use when recognition is not possible.
     */
    pages: LayoutPage[];
    /** The 1-based pages that are only an image or whose text layer is garbled. */
    pageNumbersToRecognize: number[];
}

interface DocumentContext {
    fonts: FontRegistry;
    isTagged: boolean;
    hasForm: boolean;
}

interface PageSource {
    page: PDFPageProxy;
    content: TextContent;
    tree: StructureNode | null;
    annotations: FormAnnotation[];
}

interface PageResult {
    layoutPage: LayoutPage;
    needsRecognition: boolean;
}

const DEFAULT_FONT_SIZE = 10;
const BATCH_PAGE_COUNT = 4;

/** Reads the positioned text, rulings and structure tree of every page of pdf. */
export async function readPdfPages(
    pdf: PDFDocumentProxy,
    onProgress: (completedPageCount: number) => void,
): Promise<PdfPages> {
    const [markInfo, metadata] = await Promise.all([pdf.getMarkInfo(), pdf.getMetadata()]);
    const context: DocumentContext = {
        fonts: new FontRegistry(),
        isTagged: markInfo?.Marked === true,
        hasForm: "IsAcroFormPresent" in metadata.info && metadata.info.IsAcroFormPresent === true,
    };
    const result: PdfPages = { pages: [], pageNumbersToRecognize: [] };
    const readBatch = async (sources: PageSource[]): Promise<void> => {
        for (const source of sources) {
            const { layoutPage, needsRecognition } = await readPage(source, context.fonts, result.pages.at(-1));
            source.page.cleanup();
            result.pages.push(layoutPage);
            if (needsRecognition) {
                result.pageNumbersToRecognize.push(layoutPage.pageNumber);
            }
            onProgress(layoutPage.pageNumber);
        }
    };
    let batch = await loadBatch(pdf, 1, context);
    for (let nextPageNumber = 1 + BATCH_PAGE_COUNT; batch.length > 0; nextPageNumber += BATCH_PAGE_COUNT) {
        // pdf.js's worker parses the next pages while this thread converts the current ones.
        [batch] = await Promise.all([loadBatch(pdf, nextPageNumber, context), readBatch(batch)]);
    }
    return result;
}

function loadBatch(pdf: PDFDocumentProxy, firstPageNumber: number, context: DocumentContext): Promise<PageSource[]> {
    const length = Math.min(BATCH_PAGE_COUNT, pdf.numPages - firstPageNumber + 1);
    return Promise.all(Array.from({ length }, (_, index) => loadPageSource(pdf, firstPageNumber + index, context)));
}

async function loadPageSource(
    pdf: PDFDocumentProxy,
    pageNumber: number,
    { isTagged, hasForm }: DocumentContext,
): Promise<PageSource> {
    const page = await pdf.getPage(pageNumber);
    const [content, tree, annotations] = await Promise.all([
        page.getTextContent({ includeMarkedContent: isTagged, disableNormalization: true }),
        isTagged ? page.getStructTree() : null,
        hasForm ? page.getAnnotations() : [],
    ]);
    return { page, content, tree, annotations };
}

async function readPage(
    { page, content, tree, annotations }: PageSource,
    fonts: FontRegistry,
    previousPage: LayoutPage | undefined,
): Promise<PageResult> {
    const textRuns = readTextRuns(content);
    const fontSize = textRuns.length > 0 ? getDominant(textRuns, (run) => run.fontSize) : DEFAULT_FONT_SIZE;
    const runs = [...textRuns, ...readFormValues(annotations, fontSize)];
    const view = createPageView(page, textRuns);
    let spans = createTextSpans(runs, view, fonts);
    let graphics: PageGraphics = { rulings: [], shapes: [], images: [] };
    let isRecognized = false;
    if (needsOperatorList(runs, spans, fonts, previousPage)) {
        const operators = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
        await fonts.resolveFonts(page, operators);
        graphics = readGraphics(operators, view.transform);
        isRecognized = hasRecognizedTextLayer(operators);
        spans = createTextSpans(isRecognized ? levelFontSizes(runs) : repairRuns(runs, operators), view, fonts);
    }
    const layoutPage: LayoutPage = {
        pageNumber: page.pageNumber,
        width: view.width,
        height: view.height,
        spans,
        rulings: graphics.rulings,
        shapes: graphics.shapes,
        taggedElements: tree ? readTaggedElements(tree) : [],
        isRecognized,
    };
    const decodedText = content.items.map((item) => ("str" in item ? item.str : "")).join(" ");
    return { layoutPage, needsRecognition: isImageOnly(layoutPage, graphics) || isGarbledText(decodedText) };
}

/** The operator list costs about as much as the text, so it is loaded only for a page that needs it. */
function needsOperatorList(
    runs: TextRun[],
    spans: TextSpan[],
    fonts: FontRegistry,
    previousPage: LayoutPage | undefined,
): boolean {
    return (
        (previousPage !== undefined && (previousPage.isRecognized || mayContinueTable(previousPage))) ||
        hasOnlyStamp(spans) ||
        findLineSettingSpans(spans).some((span) => !fonts.isResolved(span.font)) ||
        mayContainTable(spans) ||
        runs.some(needsGlyphRepair)
    );
}
