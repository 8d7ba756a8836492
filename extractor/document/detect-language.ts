import { franc } from "franc";

/**
 * The languages that the app translates, each as franc's ISO 639-3 code and its BCP 47 tag.
 * Without this restriction franc reports close regional varieties, such as Scots for English.
 */
const LANGUAGE_PAIRS = `
    afr:af als:sq amh:am arb:ar azj:az bel:be ben:bn bos:bs bul:bg cat:ca ceb:ceb ces:cs cmn:zh dan:da deu:de
    ekk:et ell:el eng:en epo:eo fin:fi fra:fr glg:gl guj:gu hat:ht hau:ha heb:he hin:hi hnj:hmn hrv:hr hun:hu
    hye:hy ibo:ig ind:id ita:it jav:jv jpn:ja kan:kn kat:ka kaz:kk khk:mn khm:km kir:ky kor:ko lao:lo lit:lt
    lvs:lv mal:ml mar:mr mkd:mk mya:my nld:nl nob:no npi:ne nya:ny pan:pa pbu:ps pes:fa plt:mg pol:pl por:pt
    ron:ro rus:ru sin:si slk:sk slv:sl sna:sn som:so sot:st spa:es srp:sr sun:su swe:sv swh:sw tam:ta tel:te
    tgk:tg tgl:fil tha:th tur:tr uig:ug ukr:uk urd:ur uzn:uz vie:vi xho:xh ydd:yi yor:yo zlm:ms zul:zu
`;
const TAG_BY_LANGUAGE = new Map(Array.from(LANGUAGE_PAIRS.matchAll(/(\w+):(\w+)/g), ([, code, tag]) => [code, tag]));

/** franc reads no more than this many characters of its input. */
const SAMPLE_LENGTH = 2048;
const MAX_SAMPLE_COUNT = 9;
/** A few characters identify Chinese or Thai, while the many languages in Latin letters need a sentence or two. */
const MIN_LATIN_LETTER_COUNT = 60;
const MIN_OTHER_LETTER_COUNT = 10;

/** Frequent characters that only one of the two Chinese scripts has. */
const SIMPLIFIED_CHARACTERS = /[们这个为来说国时会对过发学经现动实开关与应长无东义务当电书报业产区间条约认请从]/g;
const TRADITIONAL_CHARACTERS = /[們這個為來說國時會對過發學經現動實開關與應長無東義務當電書報業產區間條約認請從]/g;

/** Returns the BCP 47 tag of the language of most of `text`, or null if it is too short or has no known language. */
export function detectLanguage(text: string): string | null {
    const samples = takeSamples(text);
    if (!hasEnoughLetters(samples.join(""))) {
        return null;
    }
    const letterCountByLanguage = new Map<string, number>();
    for (const sample of samples) {
        const language = franc(sample, { only: [...TAG_BY_LANGUAGE.keys()] });
        letterCountByLanguage.set(language, (letterCountByLanguage.get(language) ?? 0) + sample.length);
    }
    letterCountByLanguage.delete("und");
    const [language] = [...letterCountByLanguage].sort((left, right) => right[1] - left[1])[0] ?? [];
    if (!language) {
        return null;
    }
    if (language === "cmn") {
        return detectChineseScript(samples.join(""));
    }
    return TAG_BY_LANGUAGE.get(language) ?? null;
}

/** Returns the words of evenly spaced excerpts, so that a foreign abstract or bibliography is outvoted. */
function takeSamples(text: string): string[] {
    const sampleCount = Math.min(MAX_SAMPLE_COUNT, Math.ceil(text.length / SAMPLE_LENGTH));
    const stride = Math.ceil(text.length / sampleCount);
    return Array.from({ length: sampleCount }, (_, index) =>
        text
            .slice(index * stride, index * stride + Math.min(stride, SAMPLE_LENGTH))
            .replace(/https?:\/\/\S+|[^\p{L}\p{M}]+/gu, " ")
            .trim(),
    );
}

function hasEnoughLetters(words: string): boolean {
    const letters = [...new Set(words.split(" "))].join("");
    return (
        letters.length >= MIN_LATIN_LETTER_COUNT ||
        letters.replace(/\p{Script=Latin}/gu, "").length >= MIN_OTHER_LETTER_COUNT
    );
}

function detectChineseScript(text: string): string {
    const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
    return countMatches(TRADITIONAL_CHARACTERS) > countMatches(SIMPLIFIED_CHARACTERS) ? "zh-Hant" : "zh-Hans";
}
