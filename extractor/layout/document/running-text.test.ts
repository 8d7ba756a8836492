import { describe, expect, it } from "vitest";
import type { TextSpan } from "../layout-page";
import { createPage, createRows, createSpan } from "../testing/factories";
import { removeRunningText } from "./running-text";

function getRemainingTexts(spansByPage: TextSpan[][]) {
    return removeRunningText(
        spansByPage.map((spans) => createPage(spans)),
        10,
    ).flatMap((page) => page.spans.map((span) => span.text));
}

describe("removeRunningText", () => {
    it("removes a header that repeats", () => {
        expect(getRemainingTexts([1, 2].map(() => [createSpan("Lease", 50, 40), createSpan("Body", 50, 400)]))).toEqual(
            ["Body", "Body"],
        );
    });

    it("removes a footer whose page number counts up", () => {
        expect(getRemainingTexts([1, 2, 3].map((number) => [createSpan(`Page ${number} of 3`, 50, 770)]))).toEqual([]);
    });

    it("removes changing chapter titles beside the page number", () => {
        const pages = ["Rent", "Term", "Pets"].map((title, index) => [
            createSpan(title, 50, 40),
            createSpan(`${index + 7}`, 500, 40),
        ]);
        expect(getRemainingTexts(pages)).toEqual([]);
    });

    it("removes a Roman page number before the Arabic ones", () => {
        expect(getRemainingTexts(["iii", "1", "2"].map((text) => [createSpan(text, 300, 770)]))).toEqual([]);
    });

    it("keeps the header of a single page", () => {
        expect(getRemainingTexts([[createSpan("Lease", 50, 40)]])).toEqual(["Lease"]);
    });

    it("keeps equal text at different positions", () => {
        expect(getRemainingTexts([[createSpan("Lease", 50, 40)], [createSpan("Lease", 50, 90)]])).toHaveLength(2);
    });

    it("keeps numbered titles that follow each other by chance", () => {
        const titles = ["Rent", "Term", "Article 3", "Article 4", "Pets", "Keys", "Notices"];
        expect(getRemainingTexts(titles.map((title) => [createSpan(title, 50, 80)]))).toEqual(titles);
    });

    it("keeps the repeated header row of a table", () => {
        const pages = [
            ["Rent", "900"],
            ["Keys", "20"],
        ].map((row) => createRows([["Item", "Amount"], row], 60));
        expect(getRemainingTexts(pages)).toHaveLength(8);
    });
});
