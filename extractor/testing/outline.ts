import type { ExtractedSection } from "../sections";

/** Writes each Section on one line, such as "list2 <(a)> Keys" or "table A|B / 1|2". */
export function toOutline({ sections }: { sections: ExtractedSection[] }) {
    return sections.map(({ kind, level = "", marker, text, tableCells }) =>
        [`${kind}${level}`, marker && `<${marker}>`, tableCells?.map((row) => row.join("|")).join(" / ") ?? text]
            .filter(Boolean)
            .join(" "),
    );
}
