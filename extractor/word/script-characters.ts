const PLAIN_CHARACTERS = "0123456789+-−()ivxlcdm";
const SCRIPT_CHARACTERS = {
    superscript: "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁽⁾ⁱᵛˣˡᶜᵈᵐ",
    subscript: "₀₁₂₃₄₅₆₇₈₉₊₋₋₍₎",
};

export type ScriptPosition = keyof typeof SCRIPT_CHARACTERS;

/** Replaces each character of `text` that has a Unicode superscript or subscript form. */
export function toScriptCharacters(text: string, position: ScriptPosition): string {
    return text.replace(
        /./g,
        (character) => SCRIPT_CHARACTERS[position][PLAIN_CHARACTERS.indexOf(character)] ?? character,
    );
}
