import { describe, expect, it } from "vitest";
import { createBlock, createSpan, createTableBlock, getContents } from "../testing/factories";
import { joinTables } from "./join-tables";

const [HEADER, RENT, KEYS] = [
    ["Item", "Amount"],
    ["Rent", "900"],
    ["Keys", "20"],
];
const FIRST_PART = createTableBlock([HEADER, RENT], 1);

describe("joinTables", () => {
    it("joins a table with its continuation on the next page", () => {
        expect(getContents(joinTables([FIRST_PART, createTableBlock([KEYS], 2)]))).toEqual([[HEADER, RENT, KEYS]]);
    });

    it("drops the repeated header row", () => {
        expect(getContents(joinTables([FIRST_PART, createTableBlock([HEADER, KEYS], 2)]))).toEqual([
            [HEADER, RENT, KEYS],
        ]);
    });

    it("does not join a table with other columns", () => {
        expect(joinTables([FIRST_PART, createTableBlock([[...KEYS, "Once"]], 2)])).toHaveLength(2);
    });

    it("does not join a table that has its own caption", () => {
        const caption = createBlock([createSpan("Table 2. Fees", 50, 100)], "caption", 2);
        expect(joinTables([FIRST_PART, caption, createTableBlock([KEYS], 2)])).toHaveLength(3);
    });
});
