import { afterAll, describe, expect, it } from "vitest";
import { PdfRenderer } from "../../src/modules/exports/pdf-renderer.js";
import { buildPdfSource, type ExportContent } from "../../src/modules/exports/result-html.js";
import { buildContent } from "./build-content.js";
import { parsePdf, readPages } from "./read-pdf.js";
import { buildRendererConfig } from "./renderer-config.js";

const renderer = new PdfRenderer(buildRendererConfig());
afterAll(() => renderer.close());

const renderPdf = (content: ExportContent) => renderer.render(() => buildPdfSource(content));
const renderText = async (content: ExportContent) => (await readPages(await renderPdf(content))).join(" ");
const openPdf = async (content: ExportContent) => parsePdf(await renderPdf(content));

function buildLongTable() {
    const rows = Array.from({ length: 50 }, (_value, index) => [`Item ${index}`, "5"]);
    return buildContent([{ kind: "table", tableCells: [["Position", "Betrag"], ...rows] }]);
}

/** Returns how far across the first page `text` starts, from 0 to 1. */
async function getHorizontalPosition(content: ExportContent, text: string) {
    const page = await (await openPdf(content)).getPage(1);
    const { items } = await page.getTextContent();
    const item = items.find(({ str }) => str.includes(text));
    return Number(item?.transform[4]) / page.getViewport({ scale: 1 }).width;
}

describe("an exported PDF", () => {
    it("repeats a table's header on every page", async () => {
        const pages = await readPages(await renderPdf(buildLongTable()));

        expect(pages.map((page) => page.includes("Position Betrag"))).toEqual([true, true]);
    });

    it("numbers its pages", async () => {
        const pages = await readPages(await renderPdf(buildLongTable()));

        expect(pages).toEqual([expect.stringContaining("1 / 2"), expect.stringContaining("2 / 2")]);
    });

    it("turns the page for a table too wide for portrait", async () => {
        const cells = Array<string>(14).fill("1,250,000");
        const pdf = await openPdf(buildContent([{ kind: "table", tableCells: [cells, cells] }]));

        const { width, height } = (await pdf.getPage(pdf.numPages)).getViewport({ scale: 1 });

        expect(width).toBeGreaterThan(height);
    });

    it("has bookmarks that follow the heading levels", async () => {
        const pdf = await openPdf(
            buildContent([
                { kind: "heading", level: 1, text: "Miete" },
                { kind: "heading", level: 2, text: "Nebenkosten" },
            ]),
        );

        expect(await pdf.getOutline()).toMatchObject([
            { title: "Lease", items: [{ title: "Miete", items: [{ title: "Nebenkosten" }] }] },
        ]);
    });

    it("keeps a clause's marker", async () => {
        const content = buildContent([{ kind: "list", marker: "(a)", text: "Heizung" }]);

        expect(await renderText(content)).toMatch(/\(a\) ?Heizung/);
    });

    it("prints markup as text wherever it stands", async () => {
        const markup = "<i>&lt;";
        const warnings = [{ code: "term_mismatch" as const, values: [markup] }];
        const content = buildContent(
            [
                { marker: markup, text: markup, warnings },
                { kind: "table", tableCells: [[markup], [markup]] },
            ],
            { title: markup },
        );

        expect((await renderText(content)).match(/<i>&lt;/g)).toHaveLength(6);
    });

    it("marks a Section that was not translated, in the interface language", async () => {
        const content = buildContent([{ text: "Rent", warnings: [{ code: "blocked", values: [] }] }], {
            locale: "fr-CA",
        });

        expect(await renderText(content)).toContain("Non traduit");
    });

    it("gives a key point the page that it cites", async () => {
        const content = buildContent([{ kind: "list", text: "Die Miete steigt.", page: 7 }], { kind: "summary" });

        expect(await renderText(content)).toContain("Die Miete steigt. p. 7");
    });

    it("names the pages that a summary leaves out", async () => {
        const warnings = [{ code: "blocked" as const, values: ["7–8", "30"] }];
        const content = buildContent([{ text: "Ein Mietvertrag.", warnings }], { kind: "summary" });

        expect(await renderText(content)).toContain("Not summarized · p. 7–8, 30");
    });

    it("starts a right-to-left list at the right margin", async () => {
        const content = buildContent([{ kind: "list", marker: "4.2", text: "الإيجار" }], { targetLanguage: "ar" });

        expect(await getHorizontalPosition(content, "4.2")).toBeGreaterThan(0.8);
    });

    it("embeds the bundled font of a script that only a table's header holds", async () => {
        const pdf = await renderPdf(buildContent([{ kind: "table", tableCells: [["สัญญา"], ["Miete"]] }]));

        expect(pdf.toString("latin1")).toContain("NotoSansThai-SemiBold");
    });
});
