import { LRUCache } from "lru-cache";

const MAX_CACHED_TAGS = 500;
const SCALE_EXPONENTS = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
/** These select each plural form of a scale word. */
const SAMPLE_FACTORS = [1, 2, 5];
/** Scale words that CLDR's compact formats lack. */
const EXTRA_SCALE_WORDS: ScaleWord[] = [
    { word: "千", multiplier: 1e3 },
    { word: "百万", multiplier: 1e6 },
    { word: "百萬", multiplier: 1e6 },
    { word: "千万", multiplier: 1e7 },
    { word: "千萬", multiplier: 1e7 },
    { word: "千億", multiplier: 1e11 },
    { word: "千亿", multiplier: 1e11 },
    { word: "천억", multiplier: 1e11 },
    { word: "백만", multiplier: 1e6 },
    { word: "천만", multiplier: 1e7 },
    { word: "lakh", multiplier: 1e5 },
    { word: "crore", multiplier: 1e7 },
    { word: "bn", multiplier: 1e9 },
];

export interface ScaleWord {
    /** In lower case. */
    word: string;
    multiplier: number;
}

const scaleWordCache = new LRUCache<string, ScaleWord[]>({ max: MAX_CACHED_TAGS, memoMethod: listScaleWords });

/** Returns the words that multiply a number in `tag`'s language, such as "million", "Mio." or "万". */
export function getScaleWords(tag: string): ScaleWord[] {
    return scaleWordCache.memo(tag);
}

/** Returns those of `scaleWords` with which `text` starts. A word can have an ending, but "m" is not in "months". */
export function matchScaleWords(text: string, scaleWords: ScaleWord[]): ScaleWord[] {
    const start = text.trimStart();
    return scaleWords.filter(
        ({ word }) => start.startsWith(word) && !(isAbbreviation(word) && /\p{L}/u.test(start.charAt(word.length))),
    );
}

/** Tells whether a scale word is so short that it can also be a unit, as "m" and "t" can. */
export function isAbbreviation(word: string): boolean {
    return /^[a-z]{1,2}\.?$/.test(word);
}

function listScaleWords(tag: string): ScaleWord[] {
    const { language } = new Intl.Locale(tag);
    const locales = language === "zh" ? ["zh-Hans", "zh-Hant"] : [language];
    const scaleWords = [...locales.flatMap(listCompactWords), ...EXTRA_SCALE_WORDS];
    return [...new Map(scaleWords.map((entry) => [`${entry.word}:${entry.multiplier}`, entry])).values()];
}

function listCompactWords(locale: string): ScaleWord[] {
    const values = SCALE_EXPONENTS.flatMap((exponent) => SAMPLE_FACTORS.map((factor) => factor * 10 ** exponent));
    return (["long", "short"] as const).flatMap((compactDisplay) => {
        const format = new Intl.NumberFormat([locale, "en"], {
            notation: "compact",
            compactDisplay,
            numberingSystem: "latn",
            useGrouping: false,
        });
        return values.flatMap((value) => {
            const parts = format.formatToParts(value);
            const word = parts.find(({ type }) => type === "compact")?.value;
            const integer = parts.find(({ type }) => type === "integer")?.value;
            return word && integer ? [{ word: word.toLowerCase(), multiplier: value / Number(integer) }] : [];
        });
    });
}
