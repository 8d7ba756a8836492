import { describe, expect, it } from "vitest";
import { getClauseNumber } from "../../src/modules/chat/answering/clause-number.js";
import type { Section } from "../../src/modules/documents/schemas.js";
import { buildSections } from "../support/factories.js";

const buildHeading = (marker?: string, level = 1) => ({ kind: "heading", level, marker, text: "Rent" }) as const;
const buildItem = (marker: string, level = 1) => ({ kind: "list", level, marker, text: "Text" }) as const;

describe("getClauseNumber", () => {
    it.each<[string, (string | Partial<Section>)[], string | null]>([
        ["its own number", [buildHeading("4"), buildItem("4.2")], "4.2"],
        ["its own number if that ends in an item's label", [buildItem("4.2(a)"), buildItem("4.2(b)")], "4.2(b)"],
        ["its heading's number for a paragraph", [buildHeading("§ 9"), "Text"], "§ 9"],
        ["the number in its heading's text", [{ kind: "heading", text: "§ 9 Kündigung" }, "Text"], "§ 9"],
        ["the enclosing clause's number for a bullet", [buildItem("3."), buildItem("•", 2)], "3."],
        [
            "the clause's number before an item's label",
            [buildHeading("4"), buildItem("4.2"), buildItem("(a)", 2), buildItem("(b)", 2)],
            "4.2 (b)",
        ],
        [
            "the heading's number after a numbered list",
            [buildHeading("4"), buildItem("1."), buildItem("2."), "Text"],
            "4",
        ],
        [
            "the chapter's number under an unnumbered subheading",
            [buildHeading("4"), buildHeading("4.1", 2), buildHeading(undefined, 2), "Text"],
            "4",
        ],
        ["nothing under an unnumbered heading", [buildHeading("4"), buildItem("4.2"), buildHeading(), "Text"], null],
        ["nothing for a year in a heading", [{ kind: "heading", text: "2026 in review" }, "Text"], null],
    ])("gives a Section %s", (_name, items, expected) => {
        const sections = buildSections(items);

        expect(sections.map((section) => getClauseNumber(sections, section)).at(-1)).toBe(expected);
    });
});
