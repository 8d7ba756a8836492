import { describe, expect, it } from "vitest";
import { createColumn, createPage, createRows, createVertical, FULL_LINE } from "../layout/testing/factories";
import { mayContainTable, mayContinueTable } from "./operator-list-policy";

describe("mayContainTable", () => {
    it("accepts aligned cells", () => {
        expect(mayContainTable(createRows(Array(3).fill(["Rent", "900"])))).toBe(true);
    });

    it("accepts one row of wrapped cells", () => {
        expect(mayContainTable([...createColumn(["Rent", "and fees"]), ...createColumn(["Monthly"], 150)])).toBe(true);
    });

    it("rejects two columns of prose", () => {
        expect(mayContainTable([50, 300].flatMap((left) => createColumn(Array(40).fill(FULL_LINE), left)))).toBe(false);
    });

    it("rejects numbered clauses", () => {
        expect(mayContainTable(createRows(Array(3).fill(["4.2", "Rent is due."])))).toBe(false);
    });
});

describe("mayContinueTable", () => {
    it("accepts a grid that reaches the bottom of the page", () => {
        expect(mayContinueTable(createPage([], { rulings: [createVertical(50, 500, 740)] }))).toBe(true);
    });

    it("rejects a grid that ends higher up", () => {
        expect(mayContinueTable(createPage([], { rulings: [createVertical(50, 200, 400)] }))).toBe(false);
    });
});
