import { countCharacters } from "../../src/modules/documents/limits.js";
import type { Section } from "../../src/modules/documents/schemas.js";
import { buildSections } from "../support/factories.js";

const SENTENCES = [
    "The tenant keeps the premises clean and reports any damage to the landlord without delay.",
    "The landlord maintains the roof, the outer walls and the heating system at its own expense.",
    "Either party may inspect the shared meters after giving reasonable notice in writing.",
    "No alteration to the building is made until the plans have been approved by both parties.",
    "Insurance covers fire, flood and theft, and the policy is renewed before it expires.",
    "A dispute goes to mediation first, and to the competent court only if that fails.",
    "Deliveries use the rear entrance and leave the emergency exits clear at all times.",
];
const ARTICLES_PER_TABLE = 5;

/** Builds a contract of at least `characterCount` characters, whose articles have prose, list items and tables. */
export function buildContract(characterCount: number): Section[] {
    const sections: Section[] = [];
    for (let number = 1, length = 0; length < characterCount; number++) {
        const article = buildSections(buildArticle(number));
        length += countCharacters(article);
        sections.push(...article.map((section) => ({ ...section, page: number })));
    }
    return sections.map((section, order) => ({ ...section, order }));
}

/** Builds a paragraph that fills most of a chunk, so that each such paragraph is a chunk of its own. */
export function buildChunkParagraph(opening: string): string {
    return `${opening} ${buildProse(0, 45)}`;
}

/** Builds `chunkCount` Sections of one chunk each, which open with "Clause 1.", "Clause 2." and so on. */
export function buildChunkSections(chunkCount: number, getSentence: (index: number) => string = () => ""): Section[] {
    return buildSections(
        Array.from({ length: chunkCount }, (_, index) =>
            buildChunkParagraph(`Clause ${index + 1}. ${getSentence(index)}`.trim()),
        ),
    );
}

function buildProse(firstIndex: number, sentenceCount: number): string {
    return Array.from({ length: sentenceCount }, (_, index) => SENTENCES[(firstIndex + index) % SENTENCES.length]).join(
        " ",
    );
}

function buildArticle(number: number): (string | Partial<Section>)[] {
    const amount = (number * 1250).toLocaleString("en");
    const tableCells = [
        ["Item", "Amount"],
        [`Rent for unit ${number}`, amount],
        ["Service charge", "75.50"],
    ];
    return [
        { kind: "heading", level: 1, marker: `${number}.`, text: `Obligations for unit ${number}` },
        `Under this lease agreement the rent is ${amount} euros. ${buildProse(number, 6)}`,
        `The security deposit is returned within ${number + 13} days. ${buildProse(number + 3, 4)}`,
        { kind: "list", level: 1, marker: "(a)", text: `Keys for door ${number + 100} are collected in person.` },
        { kind: "list", level: 2, marker: "(i)", text: buildProse(number + 5, 2) },
        ...(number % ARTICLES_PER_TABLE === 0 ? [{ kind: "table" as const, tableCells }] : []),
    ];
}
