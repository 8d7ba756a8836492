import { expect, it } from "vitest";
import { createDocx, createParagraph, createStyle, createStyledParagraph } from "../../testing/docx-factory";
import { toOutline } from "../../testing/outline";
import { readDocx } from "./read-docx";

function createLevel(index: number, format: string, template: string, content = "") {
    const properties = `<w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${template}"/>`;
    return `<w:lvl w:ilvl="${index}">${properties}${content}</w:lvl>`;
}

function createAbstractList(id: number, ...levels: string[]) {
    return `<w:abstractNum w:abstractNumId="${id}">${levels.join("")}</w:abstractNum>`;
}

function createList(id: number, abstractId: number, overrides = "") {
    return `<w:num w:numId="${id}"><w:abstractNumId w:val="${abstractId}"/>${overrides}</w:num>`;
}

function createNumberingProperties(listId: number, levelIndex: number) {
    return `<w:numPr><w:ilvl w:val="${levelIndex}"/><w:numId w:val="${listId}"/></w:numPr>`;
}

function createItem(listId: number, levelIndex = 0) {
    return createParagraph("Text.", createNumberingProperties(listId, levelIndex));
}

function createNumbering(...levels: string[]) {
    return createAbstractList(0, ...levels) + createList(1, 0);
}

const CLAUSES = createNumbering(
    createLevel(0, "decimal", "%1."),
    createLevel(1, "decimal", "%1.%2"),
    createLevel(2, "lowerLetter", "(%3)"),
);

async function readMarkers(body: string[], numbering = CLAUSES, styles = "") {
    const { sections } = await readDocx(createDocx(body, { numbering, styles }));
    return sections.map((section) => section.marker ?? "-").join(" ");
}

it("restarts a level after an item of a level above it", async () => {
    const body = [0, 1, 2, 2, 1, 2, 0, 1].map((levelIndex) => createItem(1, levelIndex));
    expect(await readMarkers(body)).toBe("1. 1.1 (a) (b) 1.2 (a) 2. 2.1");
});

it("gives each item the depth of its level", async () => {
    const document = await readDocx(createDocx([createItem(1, 0), createItem(1, 1)], { numbering: CLAUSES }));
    expect(toOutline(document)).toEqual(["list1 <1.> Text.", "list2 <1.1> Text."]);
});

it("resumes a list after other paragraphs", async () => {
    expect(await readMarkers([createItem(1), createParagraph("Other."), createItem(1)])).toBe("1. - 2.");
});

it("continues the numbers across lists of one definition", async () => {
    expect(await readMarkers([createItem(1), createItem(2)], CLAUSES + createList(2, 0))).toBe("1. 2.");
});

it("applies a start override to the list's first item only", async () => {
    const override = '<w:lvlOverride w:ilvl="0"><w:startOverride w:val="10"/></w:lvlOverride>';
    const body = [createItem(1), createItem(2), createItem(2)];
    expect(await readMarkers(body, CLAUSES + createList(2, 0, override))).toBe("1. 10. 11.");
});

it("counts a skipped level as having had its first item", async () => {
    expect(await readMarkers([createItem(1, 1), createItem(1, 0)])).toBe("1.1 2.");
});

it("does not restart a level whose lvlRestart is 0", async () => {
    const numbering = createNumbering(
        createLevel(0, "upperLetter", "%1."),
        createLevel(1, "decimal", "%2.", '<w:lvlRestart w:val="0"/>'),
    );
    const body = [0, 1, 0, 1].map((levelIndex) => createItem(1, levelIndex));
    expect(await readMarkers(body, numbering)).toBe("A. 1. B. 2.");
});

it("writes legal-style numbers in digits", async () => {
    const numbering = createNumbering(
        createLevel(0, "upperRoman", "%1."),
        createLevel(1, "decimalZero", "%1.%2", "<w:isLgl/>"),
    );
    expect(await readMarkers([createItem(1, 0), createItem(1, 1)], numbering)).toBe("I. 1.01");
});

it("numbers a paragraph by the level that is linked to its style", async () => {
    const numbering = createNumbering(
        createLevel(0, "decimal", "%1."),
        createLevel(1, "decimal", "%1.%2", '<w:pStyle w:val="Clause"/>'),
    );
    const styles = createStyle("Clause", "Clause", '<w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr>');
    expect(await readMarkers([createStyledParagraph("Text.", "Clause")], numbering, styles)).toBe("1.1");
});

it("follows a list style to its definition", async () => {
    const numbering = CLAUSES + createAbstractList(1, '<w:numStyleLink w:val="Legal"/>') + createList(2, 1);
    const styles = createStyle("Legal", "Legal", `<w:pPr>${createNumberingProperties(1, 0)}</w:pPr>`);
    expect(await readMarkers([createItem(2, 2)], numbering, styles)).toBe("(a)");
});

it.each([
    ["an empty item", "", "", "2."],
    ["a deleted item", "", "<w:rPr><w:del/></w:rPr>", "1."],
    ["a paragraph that holds only a section break", "", "<w:sectPr/>", "1."],
])("numbers the item after %s as Word does", async (_, text, properties, expectedMarker) => {
    const body = [createParagraph(text, createNumberingProperties(1, 0) + properties), createItem(1)];
    expect(await readMarkers(body)).toBe(expectedMarker);
});

it("replaces a symbol font's bullet", async () => {
    expect(await readMarkers([createItem(1)], createNumbering(createLevel(0, "bullet", "\uf0b7")))).toBe("•");
});

it.each([
    ["decimal", "Article %1", "paragraph Article 1 Text."],
    ["chineseCounting", "第%1条", "paragraph 第一条 Text."],
    ["decimal", "§ %1", "list1 <§ 1> Text."],
])("keeps a label out of the marker only if it needs translation: %s %s", async (format, template, expected) => {
    const numbering = createNumbering(createLevel(0, format, template));
    expect(toOutline(await readDocx(createDocx(createItem(1), { numbering })))).toEqual([expected]);
});
