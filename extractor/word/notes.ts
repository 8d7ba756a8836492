import type { FlowNote } from "../flow/flow-block";
import { formatNumber } from "./number-formats";
import { toScriptCharacters } from "./script-characters";

export type NoteKind = "footnote" | "endnote";

/** Labels notes in the order of their references, as Word does by default: footnotes ¹ ² ³ and endnotes ⁱ ⁱⁱ ⁱⁱⁱ. */
export class NoteCollector {
    readonly endnotes: FlowNote[] = [];
    private footnotes: FlowNote[] = [];
    private footnoteCount = 0;

    /** Records a reference to a note with `text`, and returns the label that stands for it in the body. */
    addReference(kind: NoteKind, text: string): string {
        const number =
            kind === "footnote" ? String(++this.footnoteCount) : formatNumber(this.endnotes.length + 1, "lowerRoman");
        const label = toScriptCharacters(number, "superscript");
        (kind === "footnote" ? this.footnotes : this.endnotes).push({ label, text });
        return label;
    }

    /** Returns the footnotes that were referred to since the previous call. */
    takeFootnotes(): FlowNote[] {
        const footnotes = this.footnotes;
        this.footnotes = [];
        return footnotes;
    }
}
