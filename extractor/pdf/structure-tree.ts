import { splitIntoRuns } from "../layout/collections";
import type { TaggedElement, TaggedRows } from "../layout/layout-page";

/** A node of the tree that pdf.js's getStructTree returns: an element, or a reference to marked content. */
export interface StructureNode {
    role?: string;
    children?: StructureNode[];
    id?: string;
}

const HEADING_ROLE = /^(?:H(\d?)|Title)$/;
const PARAGRAPH_ROLES = new Set(["P", "LI", "LBody", "Caption", "BibEntry"]);
const NOTE_ROLES = new Set(["Note", "FENote"]);
/** Roles that continue the text of their parent instead of starting a block. */
const INLINE_ROLES = new Set([
    "Span",
    "Link",
    "Reference",
    "Quote",
    "Code",
    "Em",
    "Strong",
    "Sub",
    "Lbl",
    "Annot",
    "Form",
    "Formula",
    "Ruby",
    "RB",
    "RT",
    "RP",
    "NonStruct",
]);

/** Flattens a page's structure tree to its block-level elements in reading order. */
export function readTaggedElements(node: StructureNode, listDepth = 0): TaggedElement[] {
    const role = node.role ?? "";
    const headingMatch = HEADING_ROLE.exec(role);
    if (headingMatch) {
        return [{ kind: "heading", level: Number(headingMatch[1] || 1), contentIds: collectContentIds(node) }];
    }
    if (NOTE_ROLES.has(role)) {
        return [{ kind: "note", contentIds: collectContentIds(node) }];
    }
    if (role === "TOCI" && !node.children?.some((child) => child.role === "TOC")) {
        return [{ kind: "paragraph", contentIds: collectContentIds(node) }];
    }
    const rows = role === "Table" ? readRows(node) : [];
    if (rows.some((cells) => cells.length > 1)) {
        const captions = (node.children ?? []).filter((child) => child.role === "Caption");
        return [...captions.flatMap((caption) => readTaggedElements(caption)), { kind: "table", rows }];
    }
    const elements = readChildren(node, role === "L" ? listDepth + 1 : listDepth);
    return role === "LI" ? convertToListItem(node, elements, Math.max(listDepth, 1)) : elements;
}

function readChildren(node: StructureNode, listDepth: number): TaggedElement[] {
    const runs = splitIntoRuns(node.children ?? [], (child, run) => !isInline(child) || !isInline(run[0]));
    return runs.flatMap((run): TaggedElement[] =>
        isInline(run[0])
            ? [
                  {
                      kind: PARAGRAPH_ROLES.has(node.role ?? "") ? "paragraph" : "group",
                      contentIds: run.flatMap(collectContentIds),
                  },
              ]
            : readTaggedElements(run[0], listDepth),
    );
}

function isInline(node: StructureNode): boolean {
    return node.role === undefined || (INLINE_ROLES.has(node.role) && (node.children ?? []).every(isInline));
}

/** Merges an item's label with the first block of its body. */
function convertToListItem(node: StructureNode, elements: TaggedElement[], level: number): TaggedElement[] {
    const hasSeparateLabel =
        node.children?.[0]?.role === "Lbl" && node.children.length > 1 && !isInline(node.children[1]);
    const label = hasSeparateLabel && elements[0].kind === "paragraph" ? elements[0].contentIds : [];
    const [first, ...rest] = elements.slice(hasSeparateLabel ? 1 : 0);
    if (first?.kind !== "paragraph" && first?.kind !== "group" && first?.kind !== "heading") {
        return elements;
    }
    const contentIds = [...label, ...first.contentIds];
    return [first.kind === "heading" ? { ...first, contentIds } : { kind: "list", level, contentIds }, ...rest];
}

function readRows(node: StructureNode): TaggedRows {
    const children = node.children ?? [];
    return node.role === "TR"
        ? [children.filter((cell) => cell.role).map(collectContentIds)]
        : children.flatMap(readRows);
}

function collectContentIds(node: StructureNode): string[] {
    return node.id === undefined ? (node.children ?? []).flatMap(collectContentIds) : [node.id];
}
