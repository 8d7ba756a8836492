import { filterByQuery, findRanges } from "@/utils/text-search";

function findMatchedTexts(text, query) {
    return findRanges(text, query).map(({ start, end }) => text.slice(start, end));
}

it.each([
    ["Die Kündigung", "kundigung", "Kündigung"],
    ["Lindenstraße 12, links", "STRASSE 12", "straße 12"],
    ["Re\u0301sume\u0301 final", "résumé", "Re\u0301sume\u0301"],
    ["İstanbul’da kira", "istanbul'da", "İstanbul’da"],
    ["ΟΔΌΣ Αθηνάς", "οδος", "ΟΔΌΣ"],
    ["Ещё один ДОГОВОР", "еще", "Ещё"],
    ["租赁合同第三条", "合同", "合同"],
    ["rent (net) is due", "(net)", "(net)"],
])("finds in %s the query %s", (text, query, expected) => {
    expect(findMatchedTexts(text, query)).toEqual([expected]);
});

it("finds every occurrence", () => {
    expect(findMatchedTexts("Rent, rent and RENT", "rent")).toEqual(["Rent", "rent", "RENT"]);
});

it("finds nothing for a blank query", () => {
    expect(findRanges("The rent", " ")).toEqual([]);
});

it("filters by all words of the query in any order", () => {
    expect(filterByQuery(["Contrat de maintenance", "Contrat de bail"], "BAIL contrat", String)).toEqual([
        "Contrat de bail",
    ]);
});
