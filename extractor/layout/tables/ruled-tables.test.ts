import { describe, expect, it } from "vitest";
import type { Box } from "../geometry";
import type { TextSpan } from "../layout-page";
import {
    createColumn,
    createGrid,
    createHorizontal,
    createPage,
    createRows,
    createSpan,
    createVertical,
    FULL_LINE,
    getCellTexts,
} from "../testing/factories";
import { findRuledTables } from "./ruled-tables";
import { mergeRulings } from "./rulings";

const ROWS = [
    ["Item", "Amount"],
    ["Rent", "900"],
    ["Deposit", "1800"],
];

function findTables(spans: TextSpan[], rulings: Box[], shapes: Box[] = []) {
    return findRuledTables(createPage(spans).spans, mergeRulings(rulings), shapes).tables.map(getCellTexts);
}

describe("findRuledTables", () => {
    it("reads the cells of a grid", () => {
        expect(findTables(createRows(ROWS), createGrid(3, 2))).toEqual([ROWS]);
    });

    it("puts the text of a cell that spans rows in its first row", () => {
        const rulings = createGrid(3, 2).map((ruling) => (ruling.top === 240 ? { ...ruling, left: 150 } : ruling));
        const spans = createRows([ROWS[0], ["", "900"], ["Rent", "950"]]);
        expect(findTables(spans, rulings)).toEqual([[ROWS[0], ["Rent", "900"], ["", "950"]]]);
    });

    it("puts the text of a cell that spans columns in its first column", () => {
        const rulings = createGrid(3, 2).map((ruling) => (ruling.left === 150 ? { ...ruling, top: 220 } : ruling));
        const spans = [createSpan("Payments", 135, 214), ...createRows(ROWS.slice(1), 234)];
        expect(findTables(spans, rulings)).toEqual([[["Payments", ""], ...ROWS.slice(1)]]);
    });

    it("splits a span that runs across a cell border", () => {
        const rows = Array.from({ length: 10 }, () => ["Rent", "900"]);
        const spans = [createSpan("1200 3400", 127, 214), ...createRows(rows, 234)];
        expect(findTables(spans, createGrid(11, 2))).toEqual([[["1200", "3400"], ...rows]]);
    });

    it("finds the columns of a table that has only horizontal rules", () => {
        expect(
            findTables(
                createRows(ROWS),
                [200, 220, 260].map((y) => createHorizontal(y, 50, 250)),
            ),
        ).toEqual([ROWS]);
    });

    it("finds the columns inside a frame with row rules", () => {
        expect(
            findTables(
                createRows(ROWS),
                createGrid(3, 2).filter((ruling) => ruling.left !== 150),
            ),
        ).toEqual([ROWS]);
    });

    it("separates two tables that prose stands between", () => {
        const rulings = [200, 220, 260, 300, 320, 360].map((y) => createHorizontal(y, 50, 250));
        const spans = [...createRows(ROWS), ...createColumn([FULL_LINE, FULL_LINE], 50, 276), ...createRows(ROWS, 314)];
        expect(findTables(spans, rulings)).toEqual([ROWS, ROWS]);
    });

    it("leaves a statement that only underlines its figures to the unruled stage", () => {
        const spans = createRows([
            ["Year", "2026", "2027"],
            ["Rent", "900", "950"],
            ["Total", "900", "950"],
        ]);
        expect(
            findTables(
                spans,
                [220, 240, 260].map((y) => createHorizontal(y, 150, 350)),
            ),
        ).toEqual([]);
    });

    it("does not take a framed paragraph for a table", () => {
        const frame = [
            createHorizontal(190, 40, 260),
            createHorizontal(230, 40, 260),
            createVertical(40, 190, 230),
            createVertical(260, 190, 230),
        ];
        expect(findTables(createColumn([FULL_LINE, FULL_LINE]), frame)).toEqual([]);
    });

    it("does not take the grid of a plot for a table", () => {
        expect(
            findTables(createRows(ROWS), createGrid(3, 2), [{ left: 60, top: 210, right: 240, bottom: 250 }]),
        ).toEqual([]);
    });
});
