import { describe, expect, it } from "vitest";
import type { TextSpan } from "../layout-page";
import { createLines, createPage, createSpan } from "../testing/factories";
import { normalizeDirection } from "./text-direction";

const readLines = (spans: TextSpan[]) =>
    createLines(normalizeDirection(createPage(spans)).spans).map((line) => line.text);

describe("normalizeDirection", () => {
    it("reads a right-to-left line from the right", () => {
        expect(readLines([createSpan("עולם", 50, 100), createSpan("שלום", 73, 100)])).toEqual(["שלום עולם"]);
    });

    it("keeps the order of Latin words within a right-to-left line", () => {
        const spans = [
            createSpan("עולם", 50, 100),
            createSpan("an", 73, 100),
            createSpan("ox", 86, 100),
            createSpan("שלום", 99, 100),
        ];
        expect(readLines(spans)).toEqual(["שלום an ox עולם"]);
    });

    it("reverses a right-to-left phrase within a Latin line", () => {
        const spans = [createSpan("they greeted", 50, 100), createSpan("עולם", 113, 100), createSpan("שלום", 136, 100)];
        expect(readLines(spans)).toEqual(["they greeted שלום עולם"]);
    });
});
