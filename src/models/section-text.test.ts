import { formatSectionsAsText } from "@/models/section-text";

it("keeps list markers and depth", () => {
    const sections = [
        { kind: "heading", marker: "4", text: "Duties" },
        { kind: "list", level: 1, marker: "4.1", text: "The Tenant must" },
        { kind: "list", level: 2, marker: "(a)", text: "pay" },
    ];

    expect(formatSectionsAsText(sections)).toBe("4 Duties\n\n4.1 The Tenant must\n    (a) pay");
});

it("keeps a table's grid when a cell has a line break", () => {
    const tableCells = [
        ["Item", "Amount"],
        ["Base\nrent", "940"],
    ];

    expect(formatSectionsAsText([{ kind: "table", text: "", tableCells }])).toBe("Item\tAmount\nBase rent\t940");
});
