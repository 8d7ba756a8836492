import { gzipSync } from "node:zlib";
import { describe, expect, it } from "vitest";
import { toOutline } from "../testing/outline";
import { readText } from "./read-text";

const FIRST_LINE = "The Tenant pays the rent on the first day of each month into the";
const SECOND_LINE = "account that the Landlord names in writing, without any deduction.";
const BODY = `${FIRST_LINE} ${SECOND_LINE}`;

function readOutline(...lines: string[]) {
    return toOutline(readText(Buffer.from(lines.join("\n"))));
}

describe("files as they are saved", () => {
    const text = "Café rules\n\n- Größe: 5 €\n- Пол\n";
    const expected = ["heading1 Café rules", "list1 <•> Größe: 5 €", "list1 <•> Пол"];

    it.each([
        ["a UTF-8 byte order mark", Buffer.from(`\ufeff${text}`)],
        ["UTF-16LE", Buffer.from(`\ufeff${text}`, "utf16le")],
        ["UTF-16BE", Buffer.from(`\ufeff${text}`, "utf16le").swap16()],
        ["CRLF", Buffer.from(text.replaceAll("\n", "\r\n"))],
        ["CR", Buffer.from(text.replaceAll("\n", "\r"))],
        ["decomposed accents", Buffer.from(text.normalize("NFD"))],
        ["no-break spaces", Buffer.from(text.replaceAll(" ", "\u00a0"))],
        ["colour codes", Buffer.from(text.replace("- Пол", "\x1b[32m- Пол\x1b[0m"))],
        ["padding after a DOS end mark", Buffer.from(`${text}\x1a${"\0".repeat(10)}`)],
    ])("reads %s like a clean file", (_, bytes) => {
        expect(toOutline(readText(bytes))).toEqual(expected);
    });

    it("detects the encoding when the first accent comes late", () => {
        const { sections } = readText(Buffer.from(`${`${BODY}\n\n`.repeat(1000)}The café is open.`));
        expect(sections.at(-1)?.text).toBe("The café is open.");
    });

    it("starts a page at each form feed", () => {
        const { sections, pageCount } = readText(Buffer.from("One.\n\fTwo.\n\fThree."));
        expect([sections.map((section) => section.page), pageCount]).toEqual([[1, 2, 3], 3]);
    });

    it.each([
        ["binary data", gzipSync(Array.from({ length: 2000 }, (_, index) => index ** 3).join()), "unknown_format"],
        ["UTF-32", Uint8Array.from([0xff, 0xfe, 0, 0, 0x41, 0, 0, 0]), "text_encoding"],
        ["too many characters", Buffer.alloc(6_000_001, "a"), "character_count"],
        ["too many lines", Buffer.from("a\n".repeat(300_001)), "page_count"],
    ])("refuses %s", (_, bytes, reason) => {
        expect(() => readText(bytes)).toThrow(expect.objectContaining({ reason }));
    });
});

describe("paragraphs", () => {
    it("joins hard-wrapped lines", () => {
        expect(readOutline(FIRST_LINE, SECOND_LINE, "", BODY)).toEqual([`paragraph ${BODY}`, `paragraph ${BODY}`]);
    });

    it("ends a hard-wrapped paragraph at a short line", () => {
        expect(readOutline(FIRST_LINE, "account.", FIRST_LINE, "account.")).toEqual(
            Array(2).fill(`paragraph ${FIRST_LINE} account.`),
        );
    });

    it("keeps unwrapped lines as separate paragraphs", () => {
        expect(readOutline(BODY, BODY)).toEqual([`paragraph ${BODY}`, `paragraph ${BODY}`]);
    });

    it("adds no space where wrapped Chinese lines join", () => {
        const line = "承租人应当在每月五日前支付租金押金应当在合同终止后";
        expect(readOutline(line, line, "退还。")).toEqual([`paragraph ${line}${line}退还。`]);
    });

    it("keeps a number that wrapping moved to the start of a line", () => {
        const line = "The Tenant pays the rent on the first day, as is set out in clause";
        expect(readOutline(line, "4. It is final.")).toEqual([`paragraph ${line} 4. It is final.`]);
    });

    it.each(["J. Doe signs here.", "1.5 million is the limit.", "1. März 2027 ist der Beginn."])(
        "finds no list marker in %s",
        (line) => {
            expect(readOutline(line)).toEqual([`paragraph ${line}`]);
        },
    );

    it("reads the text inside a box of asterisks", () => {
        expect(readOutline("**************", "*  No pets.  *", "**************")).toEqual(["paragraph No pets."]);
    });
});

describe("headings", () => {
    it.each([
        ["Rent\n====", "heading1 Rent"],
        ["Rent\n----", "heading2 Rent"],
        ["### Rent", "heading3 Rent"],
        ["RENT", "heading1 RENT"],
        ["Rent and fees\n", "heading1 Rent and fees"],
        ["4.2 Late Rent\n", "heading2 <4.2> Late Rent"],
        ["1. Governing Law.\n", "heading1 <1.> Governing Law."],
        ["Dear Tenant,\n", "paragraph Dear Tenant,"],
        ["Date: 1 May 2027\n", "paragraph Date: 1 May 2027"],
    ])("classifies %j before a paragraph", (lines, expected) => {
        expect(readOutline(lines, BODY)).toEqual([expected, `paragraph ${BODY}`]);
    });

    it("does not take the items of a spaced list for headings", () => {
        expect(readOutline("1. Keys", "", "2. Cards", "", BODY).slice(0, 2)).toEqual([
            "list1 <1.> Keys",
            "list1 <2.> Cards",
        ]);
    });
});

describe("lists", () => {
    it("nests bullets by indent", () => {
        expect(readOutline("- a", "  - b", "- c")).toEqual(["list1 <•> a", "list2 <•> b", "list1 <•> c"]);
    });

    it("nests by the kind of marker when nothing is indented", () => {
        const { sections } = readText(Buffer.from("1. Pay.\n(a) rent\n(i) monthly\n(ii) early\n(b) fees\n2. Leave."));
        expect(sections.map((section) => section.level)).toEqual([1, 2, 3, 3, 2, 1]);
    });

    it("keeps right-aligned numbers on one level", () => {
        const { sections } = readText(Buffer.from(" ii. two;\niii. three;\n iv. four;"));
        expect(sections.map((section) => section.level)).toEqual([1, 1, 1]);
    });

    it("joins a wrapped item", () => {
        expect(readOutline(`- ${FIRST_LINE}`, `  ${SECOND_LINE}`, "- Keys")).toEqual([
            `list1 <•> ${BODY}`,
            "list1 <•> Keys",
        ]);
    });

    it("does not take items with a tab after the marker for a table", () => {
        expect(readOutline("1.\tKeys", "2.\tCards")).toEqual(["list1 <1.> Keys", "list1 <2.> Cards"]);
    });
});

describe("tables", () => {
    it.each([
        ["tabs", ["Item\tDue on", "Rent\tFirst day"]],
        ["repeated tabs", ["Item\t\tDue on", "Rent\tFirst day"]],
        ["Markdown", ["| Item | Due on |", "|:--|--:|", "| Rent | First day |"]],
        ["a grid", ["+------+-----------+", "| Item | Due on    |", "+------+-----------+", "| Rent | First day |"]],
        ["aligned spaces", ["Item   Due on", "----   ---------", "Rent   First day"]],
    ])("reads a table made with %s", (_, lines) => {
        expect(readOutline("Payments:", ...lines, "Pay on time.")).toEqual([
            "paragraph Payments:",
            "table Item|Due on / Rent|First day",
            "paragraph Pay on time.",
        ]);
    });

    it("keeps an empty cell in its column", () => {
        expect(readOutline("a\tb\tc", "d\t\tf")).toEqual(["table a|b|c / d||f"]);
    });
});
