import { describe, expect, it } from "vitest";
import { readTaggedElements, type StructureNode } from "./structure-tree";

function createNode(role: string, ...children: (StructureNode | string)[]): StructureNode {
    return { role, children: children.map((child) => (typeof child === "string" ? { id: child } : child)) };
}

describe("readTaggedElements", () => {
    it("reads a heading's level", () => {
        expect(readTaggedElements(createNode("Sect", createNode("H2", "a")))).toEqual([
            { kind: "heading", level: 2, contentIds: ["a"] },
        ]);
    });

    it("keeps a link within its paragraph", () => {
        expect(readTaggedElements(createNode("P", "a", createNode("Link", "b"), "c"))).toEqual([
            { kind: "paragraph", contentIds: ["a", "b", "c"] },
        ]);
    });

    it("merges an item's label with its body and nests its sublist", () => {
        const sublist = createNode("L", createNode("LI", "c"));
        const list = createNode(
            "L",
            createNode("LI", createNode("Lbl", "a"), createNode("LBody", createNode("P", "b"), sublist)),
        );
        expect(readTaggedElements(list)).toEqual([
            { kind: "list", level: 1, contentIds: ["a", "b"] },
            { kind: "list", level: 2, contentIds: ["c"] },
        ]);
    });

    it("reads the rows of a table's head and body", () => {
        const createRow = (...ids: string[]) => createNode("TR", ...ids.map((id) => createNode("TD", id)));
        const table = createNode(
            "Table",
            createNode("THead", createRow("a", "b")),
            createNode("TBody", createRow("c", "d")),
        );
        expect(readTaggedElements(table)).toEqual([
            {
                kind: "table",
                rows: [
                    [["a"], ["b"]],
                    [["c"], ["d"]],
                ],
            },
        ]);
    });

    it("gives no role to text directly in a division", () => {
        expect(readTaggedElements(createNode("Div", "a"))).toEqual([{ kind: "group", contentIds: ["a"] }]);
    });
});
