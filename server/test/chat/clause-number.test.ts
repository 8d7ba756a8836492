import { describe, expect, it } from "vitest";
import { getClauseNumber } from "../../src/modules/chat/answering/clause-number.js";
import type { Section } from "../../src/modules/documents/schemas.js";
import { buildSections } from "../support/factories.js";

const heading = (marker?: string, level = 1) => ({ kind: "heading", level, marker, text: "Rent" }) as const;
const item = (marker: string, level = 1) => ({ kind: "list", level, marker, text: "Text" }) as const;

describe("getClauseNumber", () => {
    it.each<[string, (string | Partial<Section>)[], string | null]>([
        ["its own number", [heading("4"), item("4.2")], "4.2"],
        ["its heading's number for a paragraph", [heading("§ 9"), "Text"], "§ 9"],
        ["the number in its heading's text", [{ kind: "heading", text: "§ 9 Kündigung" }, "Text"], "§ 9"],
        ["the enclosing clause's number for a bullet", [item("3."), item("•", 2)], "3."],
        [
            "the clause's number before an item's label",
            [heading("4"), item("4.2"), item("(a)", 2), item("(b)", 2)],
            "4.2 (b)",
        ],
        ["the heading's number after a numbered list", [heading("4"), item("1."), item("2."), "Text"], "4"],
        [
            "the chapter's number under an unnumbered subheading",
            [heading("4"), heading("4.1", 2), heading(undefined, 2), "Text"],
            "4",
        ],
        ["nothing under an unnumbered heading", [heading("4"), item("4.2"), heading(), "Text"], null],
        ["nothing for a year in a heading", [{ kind: "heading", text: "2026 in review" }, "Text"], null],
    ])("gives a Section %s", (_name, items, expected) => {
        const sections = buildSections(items);

        expect(sections.map((section) => getClauseNumber(sections, section)).at(-1)).toBe(expected);
    });
});
