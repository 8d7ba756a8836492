import { groupBy } from "../collections";
import { getOverlapX, getWidth, isNear } from "../geometry";
import type { TextSpan } from "../layout-page";
import { isSameLine } from "./lines";

/** A copy of a span within this distance is a shadow or simulated bold. */
const MAX_OVERPRINT_OFFSET_EM = 0.12;
const MIN_DROP_CAP_SIZE_RATIO = 1.8;
const MAX_DROP_CAP_GAP_EM = 1.5;
const DROP_CAP_TEXT = /^["“‘]?\p{Lu}$/u;
/** The spacing accents that TeX prints over a letter, with their combining forms. */
const COMBINING_ACCENTS: Record<string, string> = {
    "¨": "\u0308",
    "´": "\u0301",
    "`": "\u0300",
    ˆ: "\u0302",
    "˜": "\u0303",
    ˇ: "\u030c",
    "˚": "\u030a",
};
const MIN_ACCENT_OVERLAP_EM = 0.15;
const COMBINING_MARK_START = /^\p{M}/u;
/** The characters that the bullets of dingbat fonts decode to without a Unicode mapping, and Word's Courier "o". */
const UNDECODED_BULLET = /^[!"#%&lnopquvw\u00a1-\u00ff]$/;

/** Removes overprinted copies, attaches drop caps and separate accents to their words, and decodes symbol bullets. */
export function cleanSpans(spans: readonly TextSpan[]): TextSpan[] {
    const cleanedSpans = decodeSymbolBullets(attachAccents(removeOverprints(spans)));
    return cleanedSpans.map((span, index) => attachDropCap(span, cleanedSpans[index + 1]));
}

function removeOverprints(spans: readonly TextSpan[]): TextSpan[] {
    const spansByText = new Map<string, TextSpan[]>();
    return spans.filter((span) => {
        const earlierSpans = spansByText.get(span.text) ?? [];
        const tolerance = Math.min(span.fontSize * MAX_OVERPRINT_OFFSET_EM, getWidth(span) / 2);
        const isCopy = earlierSpans.some(
            (other) =>
                Math.abs(other.left - span.left) < tolerance && Math.abs(other.baseline - span.baseline) < tolerance,
        );
        earlierSpans.push(span);
        spansByText.set(span.text, earlierSpans);
        return !isCopy;
    });
}

function attachAccents(spans: readonly TextSpan[]): TextSpan[] {
    const result: TextSpan[] = [];
    for (const span of spans) {
        const previous = result.at(-1);
        if (previous && COMBINING_MARK_START.test(span.text) && isNear(previous, span, span.fontSize)) {
            result[result.length - 1] = {
                ...previous,
                text: previous.text + span.text,
                right: Math.max(previous.right, span.right),
            };
            continue;
        }
        const accent = previous && COMBINING_ACCENTS[previous.text.slice(-1)];
        if (!accent || !isUnderAccent(span, previous)) {
            result.push(span);
            continue;
        }
        const letter = (span.text[0].replace("ı", "i") + accent).normalize("NFC");
        const text = previous.text.slice(0, -1) + letter + span.text.slice(1);
        result[result.length - 1] = { ...span, text, left: Math.min(previous.left, span.left) };
    }
    return result;
}

function isUnderAccent(span: TextSpan, accentSpan: TextSpan): boolean {
    const isOverlapping = getOverlapX(span, accentSpan) > span.fontSize * MIN_ACCENT_OVERLAP_EM;
    return isOverlapping && isSameLine(span, accentSpan) && /^[a-zı]/i.test(span.text);
}

function attachDropCap(span: TextSpan, next: TextSpan | undefined): TextSpan {
    const isDropCap =
        next !== undefined &&
        span.fontSize >= next.fontSize * MIN_DROP_CAP_SIZE_RATIO &&
        DROP_CAP_TEXT.test(span.text) &&
        next.baseline > span.top &&
        next.baseline < span.baseline - next.fontSize / 2 &&
        Math.abs(next.left - span.right) < next.fontSize * MAX_DROP_CAP_GAP_EM;
    return isDropCap
        ? { ...next, text: span.text, left: span.left, right: next.left, sourceIndex: span.sourceIndex }
        : span;
}

/** Replaces by a bullet the character of a font that the page uses only for that character, at the start of lines. */
function decodeSymbolBullets(spans: TextSpan[]): TextSpan[] {
    const isCandidate = (span: TextSpan, index: number): boolean =>
        UNDECODED_BULLET.test(span.text) && (index === 0 || !isSameLine(span, spans[index - 1]));
    const candidates = new Set(spans.filter(isCandidate));
    const bulletFonts = [...groupBy([...candidates], (span) => span.font)]
        .filter(
            ([font, bullets]) =>
                bullets.length > 1 && spans.every((span) => span.font !== font || candidates.has(span)),
        )
        .map(([font]) => font);
    return spans.map((span) => (bulletFonts.includes(span.font) ? { ...span, text: "•" } : span));
}
