import { describe, expect, it } from "vitest";
import { isLine } from "../blocks";
import type { TextSpan } from "../layout-page";
import { createColumn, createLines, createRows, createSpan, FULL_LINE, getCellTexts } from "../testing/factories";
import { findUnruledTables } from "./unruled-tables";

const ROWS = [
    ["Item", "Amount", "Due"],
    ["Rent", "900", "Monthly"],
    ["Deposit", "1800", "Once"],
];

function findTables(spans: TextSpan[]) {
    return findUnruledTables(createLines(spans), []).flatMap((item) =>
        !isLine(item) && item.kind === "table" ? [getCellTexts(item)] : [],
    );
}

describe("findUnruledTables", () => {
    it("finds aligned columns between paragraphs", () => {
        const prose = `${FULL_LINE} ${FULL_LINE}`;
        expect(findTables([createSpan(prose, 50, 195), ...createRows(ROWS), createSpan(prose, 50, 272)])).toEqual([
            ROWS,
        ]);
    });

    it("keeps an empty cell", () => {
        const rows = [...ROWS, ["Keys", "", "Once"]];
        expect(findTables(createRows(rows))).toEqual([rows]);
    });

    it("keeps the lines of a wrapped cell in one row", () => {
        const spans = [...createRows(ROWS), createSpan("at signing", 255, 265)];
        expect(findTables(spans)[0][2]).toEqual(["Deposit", "1800", "Once at signing"]);
    });

    it("puts a header that is centered over two columns in the first", () => {
        const spans = [createSpan("Lease", 55, 194), createSpan("Terms", 210, 194), ...createRows(ROWS)];
        expect(findTables(spans)[0][0]).toEqual(["Lease", "Terms", ""]);
    });

    it("reads a list of definitions as a table", () => {
        const spans = [200, 230, 260].flatMap((y) => [
            createSpan("“Term”", 50, y),
            ...createColumn([FULL_LINE, "in cash;"], 150, y),
        ]);
        expect(findTables(spans)).toEqual([Array(3).fill(["“Term”", `${FULL_LINE} in cash;`])]);
    });

    it.each([
        [
            "numbered clauses",
            [
                ["4.1", "Rent is due"],
                ["4.2", "Keys are lent"],
                ["4.3", "Pets are banned"],
            ],
        ],
        [
            "a table of contents",
            [
                ["Rent", "1"],
                ["Term", "4"],
                ["Notices", "9"],
            ],
        ],
        [
            "numbered equations",
            [
                ["area = a b", "(1.1)"],
                ["area = c d", "(1.2)"],
                ["area = e f", "(1.3)"],
            ],
        ],
        [
            "the ticks of two axes",
            [
                ["30", "90"],
                ["20", "60"],
                ["10", "30"],
            ],
        ],
    ])("does not take %s for a table", (_, rows) => {
        expect(findTables(createRows(rows))).toEqual([]);
    });
});
