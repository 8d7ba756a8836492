import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { fitsContext, selectPassages } from "../../src/modules/chat/retrieval/context.js";
import { buildDocumentIndex, narrowIndex } from "../../src/modules/chat/retrieval/document-index.js";
import { rankPassages } from "../../src/modules/chat/retrieval/ranking.js";
import { buildSections } from "../support/factories.js";

type Items = Parameters<typeof buildSections>[0];

const buildIndex = (items: Items) => buildDocumentIndex(buildSections(items));
const findBest = async (items: Items, query: string) => rankPassages([await buildIndex(items)], query)[0]?.passage;

describe("rankPassages", () => {
    it.each([
        ["an inflection", "Rent is due monthly.", "Either party terminates by letter.", "termination"],
        ["part of a compound", "Die Miete ist fällig.", "Die Kündigungsfrist beträgt drei Monate.", "Kündigung"],
        ["a word typed without accents", "Le loyer est dû.", "Le dépôt est rendu.", "depot"],
        ["Arabic written with vowel points", "الإيجار شهري", "مُدَّةُ العَقْدِ سَنَة", "مدة العقد"],
        ["Chinese", "租金按月支付。", "押金在退租后返还。", "押金什么时候返还"],
        ["Japanese", "家賃は毎月支払う。", "ペットの飼育は禁止する。", "ペットは飼えますか"],
        ["Korean with another particle", "월세는 매월 낸다.", "보증금은 반환된다.", "보증금을"],
        ["Thai", "ค่าเช่าชำระรายเดือน", "เงินประกันจะคืนภายในสามสิบวัน", "เงินประกัน"],
        ["Hindi", "किराया हर महीने देय है।", "जमानत राशि लौटाई जाएगी।", "जमानत"],
        ["a Latin name inside Chinese", "租金按月支付。", "由Acme公司负责。", "acme"],
    ])("finds %s", async (_name, other, expected, query) => {
        expect((await findBest([other, expected], query))?.text).toBe(expected);
    });

    it("finds a clause by its marker", async () => {
        const clauses = ["2.4", "4.1", "4.2"].map((marker) => ({ marker, text: "The tenant pays." }));

        expect((await findBest(clauses, "clause 4.2"))?.section.marker).toBe("4.2");
    });

    it("prefers the passage whose heading matches too", async () => {
        const items = [
            { kind: "heading", text: "Repairs" },
            { kind: "list", text: "Notice is given in writing." },
            { kind: "heading", text: "Termination" },
            { kind: "list", text: "Notice is given in writing." },
        ] as const;

        const ranking = rankPassages([await buildIndex(items)], "termination notice");

        expect(ranking.find(({ passage }) => passage.section.kind === "list")?.passage.section.order).toBe(3);
    });

    it("weighs a term by its rarity in the whole scope", async () => {
        const common = await buildIndex(Array<string>(20).fill("tenant"));
        const mixed = await buildIndex(["tenant", "garage"]);

        expect(rankPassages([common, mixed], "tenant garage")[0]?.passage.text).toBe("garage");
    });

    it("finds the part of a long Section that matches", async () => {
        const text = `${"The tenant pays the rent. ".repeat(400)}Bicycles go in the cellar.`;

        const passage = await findBest([text], "bicycles");

        expect(passage?.text).toContain("Bicycles go in the cellar.");
        expect(passage?.text.length).toBeLessThanOrEqual(4000);
    });

    it("keeps the header above a row deep in a long table", async () => {
        const rows = Array.from({ length: 1000 }, (_value, index) => [`Part ${index}`, "5"]);
        const tableCells = [["Item", "Price"], ...rows, ["Gasket", "12"]];

        expect((await findBest([{ kind: "table", tableCells }], "gasket"))?.text).toMatch(
            /^Item \| Price\nPart.*Gasket \| 12$/s,
        );
    });
});

describe("narrowIndex", () => {
    it("keeps each selected passage under its heading", async () => {
        const filler = Array<string>(50).fill("The tenant pays the rent,");
        const index = await buildIndex([...filler, { kind: "heading", text: "Garage" }, "Bicycles are not allowed,"]);

        const { passages } = await narrowIndex(index, new Set(index.passages.slice(filler.length)));

        expect(passages).toMatchObject([{ text: "Garage" }, { text: "Bicycles are not allowed,", headingIndex: 0 }]);
    });
});

describe("fitsContext", () => {
    it.each([
        [100_000, true],
        [100_001, false],
    ])("for 100,000 plus %i characters is %s", async (length, expected) => {
        expect(
            fitsContext([
                await buildIndex(["a".repeat(100_000)]),
                await buildIndex(["b".repeat(length - 1000), "c".repeat(1000)]),
            ]),
        ).toBe(expected);
    });
});

describe("selectPassages", () => {
    it("reserves a share for a member that ranks lower", async () => {
        const strong = await buildIndex(Array<string>(100).fill("The deposit is the deposit,"));
        const weak = await buildIndex(["Die Kaution beträgt 900 Euro,"]);

        expect(selectPassages([strong, weak], "deposit", 500)).toContain(weak.passages[0]);
    });

    it("adds the heading of a selected passage", async () => {
        const filler = Array<string>(50).fill("The tenant pays the rent,");
        const index = await buildIndex([
            ...filler,
            { kind: "heading", text: "Garage" },
            "Bicycles are not allowed here,",
        ]);

        expect([...selectPassages([index], "bicycles", 100)].map(({ text }) => text)).toContain("Garage");
    });

    it("never exceeds the size", async () => {
        const documentsArbitrary = fc.array(fc.array(fc.string({ unit: "binary", maxLength: 200 })), { minLength: 1 });

        await fc.assert(
            fc.asyncProperty(documentsArbitrary, fc.string(), fc.nat(2000), async (documents, query, maxSize) => {
                const indexes = await Promise.all(documents.map(buildIndex));
                const texts = [...selectPassages(indexes, query, maxSize)].map(({ text }) => text);
                expect(texts.join("").length).toBeLessThanOrEqual(maxSize);
            }),
            { seed: 1 },
        );
    });
});
