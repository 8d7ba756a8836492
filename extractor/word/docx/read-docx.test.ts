import { strToU8, unzipSync, zipSync } from "fflate";
import { randomBytes } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
    createCell,
    createDocx,
    createParagraph,
    createRow,
    createRun,
    createStyle,
    createStyledParagraph,
    createTable,
    type DocxParts,
} from "../../testing/docx-factory";
import { toOutline } from "../../testing/outline";
import { readDocx } from "./read-docx";

const RENDERED_BREAK = "<w:r><w:lastRenderedPageBreak/></w:r>";
const EXPLICIT_BREAK = '<w:r><w:br w:type="page"/></w:r>';

async function readOutline(body: string | string[], parts?: DocxParts) {
    return toOutline(await readDocx(createDocx(body, parts)));
}

async function readPages(body: string[], parts?: DocxParts) {
    const { sections, pageCount } = await readDocx(createDocx(body, parts));
    return { pages: sections.map((section) => section.page), pageCount };
}

/** Overwrites the unpacked size in the first entry of the ZIP directory. */
function setDeclaredSize(docx: Uint8Array, sizeBytes: number) {
    const buffer = Buffer.from(docx);
    buffer.writeUInt32LE(sizeBytes, buffer.indexOf("PK\x01\x02") + 24);
    return new Uint8Array(buffer);
}

describe("headings", () => {
    it("recognizes a built-in heading style with a localized ID", async () => {
        const styles = createStyle("berschrift2", "heading 2");
        expect(await readOutline(createStyledParagraph("Miete", "berschrift2"), { styles })).toEqual([
            "heading2 Miete",
        ]);
    });

    it("takes the outline level from the style that a style is based on", async () => {
        const styles =
            createStyle("Part", "Part", '<w:pPr><w:outlineLvl w:val="2"/></w:pPr>') +
            createStyle("Annex", "Annex", '<w:basedOn w:val="Part"/>');
        expect(await readOutline(createStyledParagraph("Fees", "Annex"), { styles })).toEqual(["heading3 Fees"]);
    });

    it("reads a style that is based on itself", async () => {
        const styles = createStyle("Loop", "Loop", '<w:basedOn w:val="Loop"/>');
        expect(await readOutline(createStyledParagraph("Fees", "Loop"), { styles })).toEqual(["paragraph Fees"]);
    });

    it("does not take a whole clause in a heading style for a heading", async () => {
        const clause =
            "The Tenant pays the rent on the first day of each month into the account that the Landlord names.";
        expect(await readOutline(createStyledParagraph(clause, "Heading2"))).toEqual([`paragraph ${clause}`]);
    });

    it("takes a short bold paragraph before body text for a heading", async () => {
        const body = [createParagraph(createRun("Rent", "<w:b/>")), createParagraph("It is due monthly.")];
        expect(await readOutline(body)).toEqual(["heading1 Rent", "paragraph It is due monthly."]);
    });
});

describe("text", () => {
    it.each([
        ["an insertion", `<w:ins>${createRun("new")}</w:ins><w:del>${createRun("old")}</w:del>`, "new"],
        ["a move", `<w:moveFrom>${createRun("old")}</w:moveFrom><w:moveTo>${createRun("new")}</w:moveTo>`, "new"],
        ["a simple field's value", `<w:fldSimple w:instr="REF a">${createRun("4.2")}</w:fldSimple>`, "4.2"],
        ["a complex field's value", `<w:r><w:instrText>REF a</w:instrText></w:r>${createRun("4.2")}`, "4.2"],
        ["a content control", `<w:sdt><w:sdtPr/><w:sdtContent>${createRun("Tenant")}</w:sdtContent></w:sdt>`, "Tenant"],
        ["hidden text", createRun("shown") + createRun("hidden", "<w:vanish/>"), "shown"],
        ["an exponent", createRun("10") + createRun("3", '<w:vertAlign w:val="superscript"/>'), "10³"],
        ["a symbol", '<w:r><w:sym w:font="Symbol" w:char="F061"/></w:r>', "α"],
        ["a line break", "<w:r><w:t>Floor 3</w:t><w:br/><w:t>Door 2</w:t></w:r>", "Floor 3\nDoor 2"],
        ["markup characters", createRun("&lt;b&gt; &amp; &quot;"), '<b> & "'],
    ])("reads %s as Word shows it", async (_, content, expectedText) => {
        expect(await readOutline(createParagraph(content))).toEqual([`paragraph ${expectedText}`]);
    });

    it("writes an equation on one line", async () => {
        const fraction = "<m:f><m:num><m:r><m:t>a+b</m:t></m:r></m:num><m:den><m:r><m:t>2</m:t></m:r></m:den></m:f>";
        expect(await readOutline(createParagraph(`<m:oMath>${fraction}</m:oMath>`))).toEqual(["paragraph (a+b)/2"]);
    });

    it("joins paragraphs whose mark between them is deleted", async () => {
        const body = [createParagraph("Rent is ", "<w:rPr><w:del/></w:rPr>"), createParagraph("due.")];
        expect(await readOutline(body)).toEqual(["paragraph Rent is due."]);
    });

    it("reads a text box once, after the paragraph that anchors it", async () => {
        const box = `<w:txbxContent>${createParagraph("In the box.")}</w:txbxContent>`;
        const alternatives = `<mc:Choice><w:drawing>${box}</w:drawing></mc:Choice><mc:Fallback>${box}</mc:Fallback>`;
        const content = `<w:r><mc:AlternateContent>${alternatives}</mc:AlternateContent></w:r>${createRun("Body.")}`;
        expect(await readOutline(createParagraph(content))).toEqual(["paragraph Body.", "paragraph In the box."]);
    });

    it("reads the text of a SmartArt diagram", async () => {
        const relationship = '<Relationship Id="rId1" Type="x/diagramData" Target="data.xml"/>';
        const file = zipSync({
            ...unzipSync(createDocx(createParagraph('<w:r><w:drawing><relIds dm="rId1"/></w:drawing></w:r>'))),
            "word/_rels/document.xml.rels": strToU8(`<Relationships>${relationship}</Relationships>`),
            "word/data.xml": strToU8("<dataModel><p><r><t>Sign.</t></r></p><p/><p><r><t>Pay.</t></r></p></dataModel>"),
        });
        expect(toOutline(await readDocx(file))).toEqual(["paragraph Sign.", "paragraph Pay."]);
    });

    it("places a footnote at the end of its page and an endnote at the end of the document", async () => {
        const references = '<w:r><w:footnoteReference w:id="7"/><w:endnoteReference w:id="7"/></w:r>';
        const body = [createRun("One.") + references, "Two.", RENDERED_BREAK + createRun("Three.")];
        const outline = await readOutline(
            body.map((content) => createParagraph(content)),
            {
                footnotes: `<w:footnote w:id="7">${createParagraph("Foot.")}</w:footnote>`,
                endnotes: `<w:endnote w:id="7">${createParagraph("End.")}</w:endnote>`,
            },
        );
        expect(outline).toEqual([
            "paragraph One.¹ⁱ",
            "paragraph Two.",
            "paragraph <¹> Foot.",
            "paragraph Three.",
            "paragraph <ⁱ> End.",
        ]);
    });
});

describe("tables", () => {
    it("puts a merged cell's text once, top left", async () => {
        const table = createTable(
            createRow([
                createCell("Wide", '<w:gridSpan w:val="2"/>'),
                createCell("Tall", '<w:vMerge w:val="restart"/>'),
            ]),
            createRow(["a", "b", createCell("Tall", "<w:vMerge/>")]),
        );
        expect(await readOutline(table)).toEqual(["table Wide||Tall / a|b|"]);
    });

    it("pads rows that start late or end early", async () => {
        const table = createTable(createRow(["a"]), createRow(["b"], '<w:gridBefore w:val="1"/>'));
        expect(await readOutline(table)).toEqual(["table a| / |b"]);
    });

    it("keeps a row inside a content control and drops a deleted row", async () => {
        const wrappedRow = `<w:sdt><w:sdtContent>${createRow(["c", "d"])}</w:sdtContent></w:sdt>`;
        const table = createTable(createRow(["a", "b"]), createRow(["x", "y"], "<w:del/>"), wrappedRow);
        expect(await readOutline(table)).toEqual(["table a|b / c|d"]);
    });

    it("keeps the text of a nested table in its cell", async () => {
        const table = createTable(createRow(["a", createTable(createRow(["b", "c"]), createRow(["d", "e"]))]));
        expect(await readOutline(table)).toEqual(["table a|b | c\nd | e"]);
    });

    it("keeps adjacent tables apart", async () => {
        const body = [createTable(createRow(["a", "b"])), createTable(createRow(["c", "d"]))];
        expect(await readOutline(body)).toEqual(["table a|b", "table c|d"]);
    });

    it("reads the content of a one-cell table as body text", async () => {
        const table = createTable(createRow([createStyledParagraph("Note", "Heading1") + createParagraph("Pay.")]));
        expect(await readOutline(table)).toEqual(["heading1 Note", "paragraph Pay."]);
    });

    it("keeps a table that is longer than a batch in one Section", async () => {
        const rows = Array.from({ length: 1500 }, (_, index) => createRow([`Row ${index}`, "Paid"]));
        const { sections } = await readDocx(createDocx(createTable(...rows)));
        expect(sections.map((section) => section.tableCells?.length)).toEqual([1500]);
    });
});

describe("pages", () => {
    it("counts an explicit break and the rendered break after it once", async () => {
        const body = ["One.", EXPLICIT_BREAK, RENDERED_BREAK + createRun("Two.")].map((item) => createParagraph(item));
        expect(await readPages(body)).toEqual({ pages: [1, 2], pageCount: 2 });
    });

    it("gives a paragraph that crosses a break the page on which it starts", async () => {
        const body = [
            createParagraph(createRun("One ") + RENDERED_BREAK + createRun("two.")),
            createParagraph("Three."),
        ];
        expect(await readPages(body)).toEqual({ pages: [1, 2], pageCount: 2 });
    });

    it("counts the break in a split table row once", async () => {
        const splitCell = createParagraph(createRun("a") + RENDERED_BREAK + createRun("b"));
        const nextRow = createRow([createParagraph(RENDERED_BREAK + createRun("c")), "d"]);
        const body = [createTable(createRow([splitCell, splitCell]), nextRow), createParagraph("After.")];
        expect(await readPages(body)).toEqual({ pages: [1, 2], pageCount: 2 });
    });

    it.each([
        ["nextPage", 2],
        ["continuous", 1],
    ])("starts a Word section of type %s on page %i", async (type, expectedPage) => {
        const lastSection = `<w:sectPr><w:type w:val="${type}"/></w:sectPr>`;
        const body = [createParagraph("One.", "<w:sectPr/>"), createParagraph("Two."), lastSection];
        expect((await readPages(body)).pages).toEqual([1, expectedPage]);
    });

    it("spreads the text over the declared page count when the file records no breaks", async () => {
        const body = Array(100).fill(createParagraph("A short sentence."));
        const { pages, pageCount } = await readPages(body, { declaredPageCount: 6 });
        expect([pages[50], pageCount]).toEqual([3, 6]);
    });

    it("ignores a declared page count that a template left behind", async () => {
        const body = Array(310).fill(createParagraph("A short sentence."));
        expect((await readPages(body, { declaredPageCount: 1 })).pageCount).toBe(10);
    });
});

describe("the container", () => {
    const docx = createDocx(createParagraph("Rent is due."));
    // Deflate cannot expand data more than 1,032 times, so only a file of this size can declare 201 MB.
    const largeDocx = zipSync({ "word/document.xml": randomBytes(250_000) });

    it("finds a main part that has another path", async () => {
        const relationships =
            '<Relationships><Relationship Type="x/officeDocument" Target="/a/b.xml"/></Relationships>';
        const file = zipSync({
            "_rels/.rels": strToU8(relationships),
            "a/b.xml": unzipSync(docx)["word/document.xml"],
        });
        expect(toOutline(await readDocx(file))).toEqual(["paragraph Rent is due."]);
    });

    it.each([
        ["a file that is cut off", docx.slice(0, -40), "truncated_file"],
        ["a ZIP file of something else", zipSync({ "notes.txt": strToU8("Notes") }), "unknown_format"],
        ["a declared size over the limit", setDeclaredSize(largeDocx, 201 * 1024 * 1024), "unpacked_size"],
        ["a part that is larger than it declares", setDeclaredSize(docx, 10), "malformed_file"],
        ["embedded HTML, which would be lost", createDocx("<w:altChunk/>"), "markup_file"],
        ["text over the limit", createDocx(Array(7).fill(createParagraph("a".repeat(1_000_000)))), "character_count"],
    ])("refuses %s", async (_, file, reason) => {
        await expect(readDocx(file)).rejects.toMatchObject({ reason });
    });
});
