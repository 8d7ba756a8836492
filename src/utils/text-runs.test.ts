import { createTermPattern } from "@/utils/text-runs";

it.each([
    ["with its grammatical ending", ["Mietvertrag"], "des Mietvertrags", ["Mietvertrags"]],
    ["only at the start of a word", ["rent"], "The current rent", ["rent"]],
    ["that holds pattern syntax", ["C++ (compiler)"], "a C++ (compiler) flag", ["C++ (compiler)"]],
    ["in its longest form", ["lease", "lease agreement"], "this lease agreement", ["lease agreement"]],
])("finds a term %s", (_description, terms, text, expected) => {
    expect([...text.match(createTermPattern(terms))]).toEqual(expected);
});
