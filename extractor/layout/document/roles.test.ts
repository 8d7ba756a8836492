import { describe, expect, it } from "vitest";
import type { Block } from "../blocks";
import type { TextSpan } from "../layout-page";
import { BODY, BOLD, createBlock, createColumn, createSpan, FULL_LINE, getContents } from "../testing/factories";
import { assignRoles } from "./roles";

const createProse = (baseline: number) =>
    createBlock(createColumn(["The rent is paid", FULL_LINE, `${FULL_LINE}.`], 50, baseline));
const createTitle = (text: string, baseline: number, overrides: Partial<TextSpan> = {}) =>
    createBlock([createSpan(text, 50, baseline, overrides)]);
const getRoles = (blocks: Block[]) =>
    assignRoles(blocks, BODY).map((block) => (block.kind === "text" ? block.role : "table"));

describe("assignRoles", () => {
    it.each([
        ["heading", "larger text", "Rent", { fontSize: 13 }],
        ["heading", "bold text", "Rent", { font: BOLD }],
        ["heading", "capitals", "RENT", {}],
        ["heading", "a numbered title", "4.2 Rent", {}],
        ["paragraph", "a plain short line", "Rent", {}],
        ["paragraph", "a bold sentence", "The rent is never paid late.", { font: BOLD }],
        ["list", "a numbered sentence", "4.2 The rent is never paid late.", {}],
        ["list", "a bold bullet", "• Rent", { font: BOLD }],
        ["caption", "a bold figure label", "Figure 2. Rent by year", { font: BOLD }],
        ["paragraph", "a sentence about a table", "Table 2 shows the rent.", {}],
    ])("gives the role %s to %s", (role, _, text, overrides) => {
        expect(getRoles([createProse(100), createTitle(text, 150, overrides), createProse(176)])[1]).toBe(role);
    });

    it("finds a footnote below the body", () => {
        expect(getRoles([createProse(100), createTitle("1 See the annex.", 700, { fontSize: 8 })])).toEqual([
            "paragraph",
            "note",
        ]);
    });

    it("keeps a bibliography in small type as a list", () => {
        const blocks = [
            createTitle("References", 100, { fontSize: 13 }),
            createTitle("1. A book.", 120, { fontSize: 8 }),
        ];
        expect(getRoles(blocks)).toEqual(["heading", "list"]);
    });

    it("merges a chapter number with its title", () => {
        const blocks = [createTitle("4", 100, { fontSize: 24 }), createTitle("Rent", 130, { fontSize: 18 })];
        expect(getContents(assignRoles(blocks, BODY))).toEqual(["4 Rent"]);
    });

    it("does not take a run of bold names for headings", () => {
        const blocks = ["North", "South", "West"].map((text, index) =>
            createTitle(text, 100 + index * 30, { font: BOLD }),
        );
        expect(getRoles(blocks)).toEqual(["paragraph", "paragraph", "paragraph"]);
    });

    it("does not take a part of a table of contents for a heading", () => {
        const blocks = [
            createTitle("Rent ..... 3", 100),
            createTitle("Annexes", 120, { font: BOLD }),
            createTitle("Plan ..... 9", 140),
        ];
        expect(getRoles(blocks)).toEqual(["contents", "contents", "contents"]);
    });
});
