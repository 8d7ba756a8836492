import { describe, expect, it } from "vitest";
import { createColumn, FULL_LINE } from "../testing/factories";
import { findBodyStyle } from "./body-style";

const createText = (lineCount: number, fontSize: number) =>
    createColumn(Array(lineCount).fill(FULL_LINE), 50, 100, { fontSize });

describe("findBodyStyle", () => {
    it("takes the size of most characters", () => {
        expect(findBodyStyle([...createText(1, 12), ...createText(10, 10)]).fontSize).toBe(10);
    });

    it("is not outweighed by long footnotes", () => {
        expect(findBodyStyle([...createText(6, 10), ...createText(10, 8)]).fontSize).toBe(10);
    });
});
