import type { Section } from "../../documents/schemas.js";

/** Any marker but a bullet. */
const LABEL = /[\p{L}\p{N}]/u;
/** A label such as "(a)" or "2)", which identifies an item only within its clause. */
const ITEM_LABEL = /\)$/;
/** A label such as "4.2" or "§ 9", which is unique in its Document. */
const CLAUSE_LABEL = /^§|\p{Nd}\.\p{Nd}/u;
/** The number at the start of a heading whose marker was left in its text. */
const HEADING_NUMBER = /^(?:§\s*\p{Nd}+\p{Ll}?|\p{Nd}{1,2}(?:\.\p{Nd}+)*\.?)(?=\s)/u;

/** Returns the number by which a reader would refer to a Section, such as "4.2" or "§ 9 (2)", if it has one. */
export function getClauseNumber(sections: readonly Section[], section: Section): string | null {
    const label = getLabel(section);
    if (label && (CLAUSE_LABEL.test(label) || !ITEM_LABEL.test(label))) {
        return label;
    }
    const parent = findNumberedParent(sections, section);
    const parentNumber = parent && getClauseNumber(sections, parent);
    return [parentNumber, label].filter(Boolean).join(" ") || null;
}

function getLabel({ kind, marker, text }: Section): string | undefined {
    if (marker && LABEL.test(marker)) {
        return marker;
    }
    return kind === "heading" ? HEADING_NUMBER.exec(text)?.[0] : undefined;
}

/** Walks back through the list items and headings that contain `section`, to the first that has a label. */
function findNumberedParent(sections: readonly Section[], section: Section): Section | undefined {
    let headingLevel = section.kind === "heading" ? (section.level ?? 1) : Infinity;
    const listLevel = section.kind === "list" ? (section.level ?? 1) : 0;
    for (const candidate of sections.slice(0, section.order).reverse()) {
        const label = getLabel(candidate);
        const level = candidate.level ?? 1;
        if (candidate.kind === "heading" && level < headingLevel) {
            if (label) {
                return candidate;
            }
            headingLevel = level;
        } else if (label && headingLevel === Infinity && (level < listLevel || CLAUSE_LABEL.test(label))) {
            return candidate;
        }
    }
    return undefined;
}
