import {
    degrees,
    PDFDocument,
    type PDFFont,
    PDFName,
    PDFOperator,
    PDFOperatorNames,
    type PDFPage,
    rgb,
    setTextRenderingMode,
    StandardFonts,
    TextRenderingMode,
} from "pdf-lib";
import { getDocument, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";
import { describe, expect, it, vi } from "vitest";
import { analyzeLayout } from "../layout/analyze-layout";
import { readPdfPages } from "./read-pdf-pages";

const SENTENCE =
    "The tenant pays the rent to the landlord on the first day of each month and keeps the rooms in good order.";
const ONE_PIXEL_PNG =
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

async function createPdf() {
    const pdf = await PDFDocument.create();
    const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
    const regular = await pdf.embedFont(StandardFonts.Helvetica);
    const addPage = () => {
        const page = pdf.addPage([600, 800]);
        page.setFont(regular);
        page.setFontSize(10);
        page.setLineHeight(12);
        return page;
    };
    return { pdf, addPage, page: addPage(), bold };
}

function drawText(page: PDFPage, text: string, x: number, y: number, font?: PDFFont) {
    page.drawText(text, { x, y, font, maxWidth: 250 });
}

async function drawScan(pdf: PDFDocument, page: PDFPage) {
    page.drawImage(await pdf.embedPng(ONE_PIXEL_PNG), { width: 600, height: 800 });
}

async function readPdf(pdf: PDFDocument, { onProgress = () => {}, maxImageSize = -1 } = {}) {
    const document = await getDocument({ data: await pdf.save(), verbosity: VerbosityLevel.ERRORS, maxImageSize })
        .promise;
    const { pages, pageNumbersToRecognize } = await readPdfPages(document, onProgress);
    await document.destroy();
    return { sections: analyzeLayout(pages), pageNumbersToRecognize };
}

/** Draws each of texts as marked content, and gives the page a structure tree with one element of its role for each. */
function drawTaggedTexts(pdf: PDFDocument, page: PDFPage, texts: { role: string; text: string }[]) {
    const { context, catalog } = pdf;
    const rootRef = context.nextRef();
    const elementRefs = texts.map(({ role, text }, index) => {
        page.pushOperators(
            PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [PDFName.of(role), `<</MCID ${index}>>`]),
        );
        drawText(page, text, 50, 600 - index * 12);
        page.pushOperators(PDFOperator.of(PDFOperatorNames.EndMarkedContent));
        return context.register(context.obj({ S: role, P: rootRef, Pg: page.ref, K: index }));
    });
    context.assign(
        rootRef,
        context.obj({ Type: "StructTreeRoot", K: elementRefs, ParentTree: { Nums: [0, elementRefs] } }),
    );
    page.node.set(PDFName.of("StructParents"), context.obj(0));
    catalog.set(PDFName.of("StructTreeRoot"), rootRef);
    catalog.set(PDFName.of("MarkInfo"), context.obj({ Marked: true }));
}

describe("readPdfPages", () => {
    it("finds a heading by a bold font that first appears on a later page", async () => {
        const { pdf, page, addPage, bold } = await createPdf();
        drawText(page, SENTENCE, 50, 600);
        const secondPage = addPage();
        drawText(secondPage, "Late payment", 50, 600, bold);
        drawText(secondPage, SENTENCE, 50, 588);
        expect((await readPdf(pdf)).sections[1]).toEqual({ kind: "heading", level: 1, text: "Late payment", page: 2 });
    });

    it.each([90, 180, 270])("reads lines that are turned by %i degrees in order", async (angle) => {
        const { pdf, page } = await createPdf();
        page.drawText(SENTENCE, { x: 300, y: 400, maxWidth: 250, rotate: degrees(angle) });
        expect((await readPdf(pdf)).sections).toEqual([{ kind: "paragraph", text: SENTENCE, page: 1 }]);
    });

    it("keeps the ends of a skewed line together", async () => {
        const { pdf, page } = await createPdf();
        page.drawText("Rent", { x: 50, y: 600, rotate: degrees(2) });
        page.drawText("Monthly", { x: 450, y: 614, rotate: degrees(2) });
        expect((await readPdf(pdf)).sections[0].text).toBe("Rent Monthly");
    });

    it("keeps a rotated stamp out of the sentence beside it", async () => {
        const { pdf, page } = await createPdf();
        drawText(page, SENTENCE, 50, 600);
        page.drawText("Draft copy", { x: 40, y: 570, rotate: degrees(90) });
        expect((await readPdf(pdf)).sections.map((section) => section.text)).toEqual([SENTENCE, "Draft copy"]);
    });

    it.each([
        ["stroked", { borderWidth: 0.5, borderColor: rgb(0, 0, 0) }],
        ["filled", { color: rgb(0.9, 0.9, 0.9) }],
    ])("takes the rows of a table from its %s cells", async (_, style) => {
        const { pdf, page } = await createPdf();
        const rows = [
            ["Item", "Terms"],
            ["Rent\nFees", "Monthly\nIn cash"],
        ];
        rows.forEach((row, rowIndex) =>
            row.forEach((text, index) => {
                page.drawRectangle({ x: 50 + index * 100, y: 570 - rowIndex * 30, width: 98, height: 28, ...style });
                drawText(page, text, 55 + index * 100, 587 - rowIndex * 30);
            }),
        );
        expect((await readPdf(pdf)).sections[0].tableCells).toEqual([rows[0], ["Rent Fees", "Monthly In cash"]]);
    });

    it("takes roles from the structure tree", async () => {
        const { pdf, page } = await createPdf();
        drawTaggedTexts(pdf, page, [
            { role: "H2", text: "Rent" },
            { role: "P", text: "Pay on time." },
        ]);
        expect((await readPdf(pdf)).sections).toMatchObject([{ kind: "heading", level: 2 }, { kind: "paragraph" }]);
    });

    it("puts the value of a text field after its label", async () => {
        const { pdf, page } = await createPdf();
        drawText(page, "City:", 50, 600);
        const field = pdf.getForm().createTextField("city");
        field.setText("Lisbon");
        field.addToPage(page, { x: 90, y: 595, width: 100, height: 16 });
        expect((await readPdf(pdf)).sections[0].text).toBe("City: Lisbon");
    });

    it("shows which check boxes are checked", async () => {
        const { pdf, page } = await createPdf();
        ["Pets", "Parking"].forEach((label, index) => {
            pdf.getForm()
                .createCheckBox(label)
                .addToPage(page, { x: 50, y: 598 - index * 20, width: 10, height: 10 });
            drawText(page, label, 70, 600 - index * 20);
        });
        pdf.getForm().getCheckBox("Parking").check();
        expect((await readPdf(pdf)).sections).toMatchObject([
            { marker: "☐", text: "Pets" },
            { marker: "☒", text: "Parking" },
        ]);
    });

    it("lists an image-only page for recognition, and neither a text page nor a blank one", async () => {
        const { pdf, page, addPage } = await createPdf();
        drawText(page, SENTENCE, 50, 600);
        await drawScan(pdf, addPage());
        addPage();
        expect((await readPdf(pdf)).pageNumbersToRecognize).toEqual([2]);
    });

    it("lists a scan whose only text is a stamp", async () => {
        const { pdf, page } = await createPdf();
        await drawScan(pdf, page);
        drawText(page, "Exhibit 12", 50, 20);
        expect((await readPdf(pdf)).pageNumbersToRecognize).toEqual([1]);
    });

    it("lists a scan whose image pdf.js omits for its size", async () => {
        const { pdf, page } = await createPdf();
        await drawScan(pdf, page);
        expect((await readPdf(pdf, { maxImageSize: 0 })).pageNumbersToRecognize).toEqual([1]);
    });

    it("lists a page whose text layer is garbled", async () => {
        const { pdf, page } = await createPdf();
        drawText(page, '7K#H$ W%H&Q !"#$% '.repeat(10), 50, 600);
        expect((await readPdf(pdf)).pageNumbersToRecognize).toEqual([1]);
    });

    it("keeps a paragraph whole in a searchable scan whose lines vary in size", async () => {
        const { pdf, page } = await createPdf();
        await drawScan(pdf, page);
        page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
        [10, 12, 10].forEach((size, index) =>
            page.drawText(SENTENCE.slice(4, 50), { x: 50, y: 600 - index * 13, size }),
        );
        expect((await readPdf(pdf)).sections).toHaveLength(1);
    });

    it("reports each completed page", async () => {
        const { pdf, addPage } = await createPdf();
        addPage();
        const onProgress = vi.fn();
        await readPdf(pdf, { onProgress });
        expect(onProgress.mock.calls).toEqual([[1], [2]]);
    });
});
