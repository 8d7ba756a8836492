const BULLET = String.raw`[-*+–•◦▪▫■□●○◆◇‣⁃·✓✔➢➤►]`;
const ORDINAL = String.raw`(?:\d{1,3}|[a-zA-Zа-я]|[ivx]{2,5}|[IVX]{2,5})`;
const DOTTED_NUMBER = String.raw`\d{1,2}(?:\.(?:[1-9]\d?|0\d?)){1,5}`;
const MARKER_PATTERNS = [
    new RegExp(String.raw`^(${BULLET}|\(${ORDINAL}\)|${ORDINAL}\))\s+`, "u"),
    // A lowercase word after "1.5" or "3." continues a quantity or an ordinal, as in "1.5 million".
    new RegExp(String.raw`^(${DOTTED_NUMBER}\.?|§ ?\d{1,3}[a-z]?)\s+(?![\p{Ll}\d%])`, "u"),
    new RegExp(String.raw`^(${ORDINAL}\.)\s+(?!\p{L}\.)`, "u"),
    /^(\d{1,2}\.)(?=\p{Lu}\p{Ll})/u,
    /^(（[一二三四五六七八九十\d]{1,3}）|[一二三四五六七八九十\d]{1,3}、|[①-⑳])\s*/u,
];
/** "1. März 2027" is a date. */
const ORDINAL_DATE = /^\d{1,2}\. \p{L}{3,10} \d{4}(?!\d)/u;

export interface MarkedText {
    marker?: string;
    text: string;
}

/** Splits a bullet or number that the author typed off the start of `text`. */
export function splitTypedMarker(text: string): MarkedText {
    const match = MARKER_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
    if (!match || match[0].length === text.length || ORDINAL_DATE.test(text)) {
        return { text };
    }
    const marker = /^[-*+·]$/.test(match[1]) ? "•" : match[1];
    return { marker, text: text.slice(match[0].length) };
}

/** Returns whether a marker such as "J." or "30." has no neighbour in `markers`, and so is an initial or an ordinal. */
export function isIsolatedMarker(marker: string, markers: Set<string | undefined>): boolean {
    const [, number, letter] = /^(?:(\d+)|(\p{L}))\.$/u.exec(marker) ?? [];
    if (number === "1" || (!number && !letter)) {
        return false;
    }
    const neighbours = [-1, 1].map((step) =>
        number ? Number(number) + step : String.fromCharCode(letter.charCodeAt(0) + step),
    );
    const romanNeighbours = /[ivx]/i.test(marker) ? ["II", "IV", "ii", "iv"] : [];
    return ![...neighbours, ...romanNeighbours].some((neighbour) => markers.has(`${neighbour}.`));
}

/** Returns whether `marker` is a bullet rather than a number or letter. */
export function isBullet(marker: string): boolean {
    return !/[\p{L}\p{N}]/u.test(marker);
}

/** Returns a key that the markers of one list level share: "(a)" for "(c)", "1.1" for "4.2.". */
export function getMarkerPattern(marker: string, previousMarker = ""): string {
    // "(i)" is a letter after "(h)", and a Roman numeral elsewhere; likewise "v" and "x".
    const letter = /^\W?([ivx])\W$/i.exec(marker)?.[1];
    const isNextLetter = letter !== undefined && previousMarker.includes(String.fromCharCode(letter.charCodeAt(0) - 1));
    return marker
        .replace(/\d+/g, "1")
        .replace(/[a-zа-я]+/, (letters) => (/^[ivx]+$/.test(letters) && !isNextLetter ? "i" : "a"))
        .replace(/[A-Z]+/, (letters) => (/^[IVX]+$/.test(letters) && !isNextLetter ? "I" : "A"))
        .replace(/\p{Script=Han}+/u, "一")
        .replace(/[①-⑳]/, "①")
        .replace(/\.$/, "");
}

/** Returns the number of parts in a dotted number, such as 3 for "2.3.4", and 0 for any other marker. */
export function getNumberDepth(marker = ""): number {
    return /^\d+(\.\d+)*\.?$/.test(marker) ? marker.split(".").filter(Boolean).length : 0;
}
