import { describe, expect, it } from "vitest";
import { analyzeLayout } from "./analyze-layout";
import { convertRecognizedPage, type RecognizedFrame, type RecognizedLine } from "./recognized-page";
import { estimateTextWidth } from "./text/text-width";

const SENTENCE = [
    "The tenant pays the rent to the landlord on the first",
    "day of each month and keeps the rooms in good order",
    "until the end.",
];

/** Creates a line in pixels whose word heights vary by up to 10 percent. */
function createLine(text: string, left: number, top: number, fontSize = 30): RecognizedLine {
    const words = text.split(" ").map((word, index, all) => ({
        text: word,
        frame: {
            left:
                left +
                estimateTextWidth(
                    all
                        .slice(0, index)
                        .map((other) => `${other} `)
                        .join(""),
                ) *
                    fontSize,
            top,
            width: estimateTextWidth(word) * fontSize,
            height: fontSize * (0.9 + ((index + top) % 3) * 0.05),
        },
    }));
    return { text, words, frame: { left, top, width: estimateTextWidth(text) * fontSize, height: fontSize } };
}

function createLetter() {
    return [
        createLine("Rent and Deposit", 100, 330, 45),
        ...SENTENCE.map((text, index) => createLine(text, 100, 400 + index * 40)),
    ];
}

function analyzeLines(lines: RecognizedLine[], moveFrame = (frame: RecognizedFrame) => frame) {
    const movedLines = lines.map((line) => ({
        ...line,
        words: line.words.map((word) => ({ ...word, frame: moveFrame(word.frame) })),
    }));
    return analyzeLayout([convertRecognizedPage({ width: 2000, height: 2000, lines: movedLines }, 3)]);
}

describe("convertRecognizedPage", () => {
    const expectedLetter = [
        { kind: "heading", level: 1, text: "Rent and Deposit", page: 3 },
        { kind: "paragraph", text: SENTENCE.join(" "), page: 3 },
    ];

    it("tells a heading from lines of uneven height", () => {
        expect(analyzeLines(createLetter())).toEqual(expectedLetter);
    });

    it("reads a sideways photo", () => {
        const turn = ({ left, top, width, height }: RecognizedFrame) => ({
            left: 2000 - top - height,
            top: left,
            width: height,
            height: width,
        });
        expect(analyzeLines(createLetter(), turn)).toEqual(expectedLetter);
    });

    it("keeps the rows of a skewed table together", () => {
        const rows = [
            ["Item", "Amount"],
            ["Rent", "900"],
            ["Keys", "20"],
        ];
        const cells = rows.flatMap((row, rowIndex) =>
            row.map((text, index) => createLine(text, 100 + index * 700, 600 + rowIndex * 50)),
        );
        const sections = analyzeLines([...createLetter(), ...cells], (frame) => ({
            ...frame,
            top: frame.top + (frame.left + frame.width / 2) * 0.04,
        }));
        expect(sections.at(-1)?.tableCells).toEqual(rows);
    });

    it("puts no spaces between Chinese words", () => {
        expect(analyzeLines([createLine("本 合同 生效", 100, 400)])[0].text).toBe("本合同生效");
    });

    it("reads a line that has no words", () => {
        expect(analyzeLines([{ ...createLine("Rent is due.", 100, 400), words: [] }])[0].text).toBe("Rent is due.");
    });

    it("gives no Sections for an empty page", () => {
        expect(analyzeLines([])).toEqual([]);
    });
});
