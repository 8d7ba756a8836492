import { SaxesParser, type SaxesTagNS } from "saxes";
import { ExtractionError } from "../../errors";
import { EXTRACTION_LIMITS } from "../../limits";

/** The prefix under which each namespace's elements are named here, whatever prefix the file chose. */
const PREFIX_BY_NAMESPACE: Record<string, string> = {
    "http://schemas.openxmlformats.org/wordprocessingml/2006/main": "w:",
    "http://purl.oclc.org/ooxml/wordprocessingml/main": "w:",
    "http://schemas.openxmlformats.org/officeDocument/2006/math": "m:",
    "http://purl.oclc.org/ooxml/officeDocument/math": "m:",
    "http://schemas.openxmlformats.org/markup-compatibility/2006": "mc:",
};
/** A tree of more elements would exhaust a phone's memory; only a crafted file has one in a single paragraph or part. */
const MAX_TREE_ELEMENT_COUNT = 500_000;
/** The parser holds a text node whole. One of this size is past the character limit in any script. */
const MAX_TEXT_NODE_BYTES = 4 * EXTRACTION_LIMITS.character_count;

export interface XmlElement {
    name: string;
    /** By local name. */
    attributes: Record<string, string>;
    children: XmlElement[];
    text: string;
    parent?: XmlElement;
}

/** Yields each outermost element named in `names` as a tree. Other elements are reachable only as their `parent`. */
export async function* streamElements(chunks: AsyncIterable<Uint8Array>, names: string[]): AsyncGenerator<XmlElement> {
    const parser = new SaxesParser({ xmlns: true, position: false });
    const completedTrees: XmlElement[] = [];
    let current: XmlElement | undefined;
    let treeRoot: XmlElement | undefined;
    let treeElementCount = 0;
    let bytesSinceTag = 0;

    parser.on("opentag", (tag) => {
        bytesSinceTag = 0;
        current = createElement(tag, current);
        if (treeRoot) {
            current.parent?.children.push(current);
        } else if (names.includes(current.name)) {
            treeRoot = current;
            treeElementCount = 0;
        }
        if (treeRoot && ++treeElementCount > MAX_TREE_ELEMENT_COUNT) {
            throw new ExtractionError("unpacked_size", `${treeRoot.name} has over ${MAX_TREE_ELEMENT_COUNT} elements`);
        }
    });
    const appendText = (text: string): void => {
        if (treeRoot && current) {
            current.text += text;
        }
    };
    parser.on("text", appendText);
    parser.on("cdata", appendText);
    parser.on("closetag", () => {
        if (treeRoot && current === treeRoot) {
            completedTrees.push(treeRoot);
            treeRoot = undefined;
        }
        current = current?.parent;
    });

    const decoder = new TextDecoder();
    let hasContent = false;
    for await (const chunk of chunks) {
        hasContent = true;
        bytesSinceTag += chunk.length;
        if (bytesSinceTag > MAX_TEXT_NODE_BYTES) {
            throw new ExtractionError("character_count", `A text node has over ${MAX_TEXT_NODE_BYTES} bytes`);
        }
        parser.write(decoder.decode(chunk, { stream: true }));
        yield* completedTrees.splice(0);
    }
    if (hasContent) {
        parser.close();
    }
}

function createElement(tag: SaxesTagNS, parent?: XmlElement): XmlElement {
    const attributes: Record<string, string> = {};
    for (const name in tag.attributes) {
        attributes[tag.attributes[name].local] = tag.attributes[name].value;
    }
    return { name: (PREFIX_BY_NAMESPACE[tag.uri] ?? "") + tag.local, attributes, children: [], text: "", parent };
}

/** Returns the first descendant of `element` at the path of child names. */
export function findChild(element: XmlElement | undefined, ...path: string[]): XmlElement | undefined {
    return path.reduce((parent, name) => parent?.children.find((child) => child.name === name), element);
}

/** Returns the children of `element` that are named `name`. */
export function findChildren(element: XmlElement | undefined, name: string): XmlElement[] {
    return element?.children.filter((child) => child.name === name) ?? [];
}

/** Returns the nearest ancestor of `element` that has one of `names`. */
export function findAncestor({ parent }: XmlElement, ...names: string[]): XmlElement | undefined {
    return !parent || names.includes(parent.name) ? parent : findAncestor(parent, ...names);
}

/** Returns the `val` attribute of the descendant at `path`. */
export function getValue(element: XmlElement | undefined, ...path: string[]): string | undefined {
    return findChild(element, ...path)?.attributes.val;
}

/** Returns `value` as an integer, or undefined if it is missing or is not one. */
export function parseInteger(value: string | undefined): number | undefined {
    return value !== undefined && /^-?\d+$/.test(value) ? Number(value) : undefined;
}

/** Returns the state of the on/off property at `path`, or undefined if it is not set. */
export function getFlag(element: XmlElement | undefined, ...path: string[]): boolean | undefined {
    const property = findChild(element, ...path);
    return property && !["0", "false", "off"].includes(property.attributes.val);
}

/** Escapes `text` for XML content or a double-quoted attribute. */
export function escapeXml(text: string): string {
    return text.replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`);
}
