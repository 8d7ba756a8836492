import { locatePassage } from "@/models/viewer-focus";
import { createViewerItems, WIDE_TABLE_BLOCK_ROW_COUNT } from "@/models/viewer-items";

function createItems(sections, options = {}) {
    const numberedSections = sections.map((section, order) => ({
        kind: "paragraph",
        text: "",
        page: 1,
        order,
        ...section,
    }));
    return createViewerItems(numberedSections, { contentWidth: 350, showsPageDividers: false, ...options });
}

function createTable(rowCount, columnCount) {
    const tableCells = Array.from({ length: rowCount }, (_, index) => Array(columnCount).fill(`Amount${index}`));
    return { kind: "table", tableCells };
}

it("puts one divider before the first Section of each page", () => {
    const items = createItems([{ page: 1 }, { page: 1 }, { page: 3 }], { showsPageDividers: true });

    expect(items.map((item) => item.key)).toEqual(["page-1", "text-0", "text-1", "page-3", "text-2"]);
});

it("makes each row of a narrow table an item", () => {
    expect(createItems([createTable(2000, 2)])).toHaveLength(2000);
});

it("fits two columns on the screen although they hold long web addresses", () => {
    const address = "https://example.com/standards/cloud_service_agreement";

    expect(createItems([{ kind: "table", tableCells: [[address, address]] }])[0].layout.isWide).toBe(false);
});

it("repeats the header above each block of a wide table", () => {
    const [, secondBlock] = createItems([createTable(WIDE_TABLE_BLOCK_ROW_COUNT + 1, 8)]);

    expect(secondBlock.rows.map((row) => row.index)).toEqual([0, WIDE_TABLE_BLOCK_ROW_COUNT]);
});

it("pairs each table row with its original", () => {
    const companions = [{ order: 0, kind: "table", tableCells: [["Posten"], ["Miete"]] }];

    const items = createItems([{ kind: "table", tableCells: [["Item"], ["Rent"]] }], { companions });

    expect(items[1].rows).toEqual([{ index: 1, cells: ["Rent"], companionCells: ["Miete"] }]);
});

it("locates a quote in the table row that holds it", () => {
    expect(locatePassage(createItems([createTable(50, 2)]), { order: 0, quote: "amount42" }).index).toBe(42);
});

it("locates the whole Section when its quote is not found", () => {
    const items = createItems([{ text: "First" }, { text: "Second" }]);

    expect(locatePassage(items, { order: 1, quote: "First" })).toEqual({ index: 1 });
});
