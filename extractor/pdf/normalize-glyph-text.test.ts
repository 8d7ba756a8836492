import { describe, expect, it } from "vitest";
import { normalizeGlyphText } from "./normalize-glyph-text";

describe("normalizeGlyphText", () => {
    it.each([
        ["expands a ligature", "ofﬁce", "office"],
        ["restores vertical punctuation", "︵注︶", "（注）"],
        ["decodes a Symbol bullet", "\uf0b7 Rent", "• Rent"],
        ["decodes a Symbol letter", "10 \uf06dL", "10 μL"],
        ["decodes old-style digits", "\uf731\uf739", "19"],
        ["marks a run of unmapped glyphs", "May \u0001\u0002\u0003", "May \ufffd"],
        ["keeps superscripts and fractions", "2½ m²", "2½ m²"],
        ["removes the spaces of justified Chinese", "本 合 同 生 效", "本合同生效"],
        ["removes the spaces of justified Thai", "กรุง เทพ เป็น เขต", "กรุงเทพเป็นเขต"],
        ["keeps the space between Thai phrases", "เป็นศูนย์กลางการปกครอง การศึกษา", "เป็นศูนย์กลางการปกครอง การศึกษา"],
    ])("%s", (_, text, expected) => {
        expect(normalizeGlyphText(text)).toBe(expected);
    });
});
