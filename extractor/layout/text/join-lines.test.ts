import { describe, expect, it } from "vitest";
import { collectVocabulary, joinLines } from "./join-lines";

function join(lines: string[], otherLines: string[] = []) {
    return joinLines(lines, collectVocabulary([...lines, ...otherLines]));
}

describe("joinLines", () => {
    it.each([
        ["puts a space between lines", ["one", "two"], "one two"],
        ["removes the hyphen of a divided word", ["to com-", "pile it"], "to compile it"],
        ["removes a soft hyphen", ["Ver\u00ad", "trag"], "Vertrag"],
        ["keeps the hyphen before a capital", ["non-", "European"], "non-European"],
        ["keeps the hyphen before a digit", ["COVID-", "19"], "COVID-19"],
        ["keeps a suspended hyphen and its space", ["Ein-", "und Ausgang"], "Ein- und Ausgang"],
        ["puts no space between Chinese lines", ["本合同自", "签字之日起"], "本合同自签字之日起"],
        ["puts no space between Thai lines", ["เป็นเมือง", "หลวง"], "เป็นเมืองหลวง"],
        ["puts a space between Korean lines", ["계약은", "오늘부터"], "계약은 오늘부터"],
        ["composes the Thai vowel sara am", ["น\u0e4d\u0e49\u0e32"], "น้ำ"],
        ["restores mirrored parentheses", ["שלום )עולם("], "שלום (עולם)"],
    ])("%s", (_, lines, expected) => {
        expect(join(lines)).toBe(expected);
    });

    it("keeps the hyphen of a compound that the document spells elsewhere", () => {
        expect(join(["a type-", "stable loop"], ["is type-stable"])).toBe("a type-stable loop");
    });

    it("joins two words that the document spells as one elsewhere", () => {
        expect(join(["with-", "out"], ["with, out and without"])).toBe("without");
    });

    it("keeps the hyphen after a word in a document that divides no words", () => {
        expect(join(["a two-", "bedroom flat"], Array(40).fill("two keys"))).toBe("a two-bedroom flat");
    });
});
