// Word overlap for the fake's answers. It shares no code with the retriever, so that a retrieval fault fails a test.

/** Words that say nothing about a question's subject, in the app's interface languages. */
const IGNORED_WORDS = new Set(
    `a about all allow allowed also am an and any anything are as at be by can could did do does for from get give
    happen happens has have how i if in include included is it its long many may me mean mention much must my need of
    on or our please say says should tell than that the their there these they this those to under was we were what
    when where which who whom whose why will with would you your
    amounts common compare dates differ difference differences document documents each explain important key main
    clause period section mentioned overview point points summarise summarize summary text
    aber auf darf das dem den der des die diese diesem dieses dokument dokumente ein eine einen es für geht gibt hoch
    ich im ist kann lange man mit muss oder sind steht über und viel von wann was welche welcher wer wie wird wo worum zu
    al cómo con cuál cuáles cuándo cuánto de del dice documento documentos el en este hay la las los para por puedo qué
    quién se sobre son trata un una y
    au ce ces combien comment dans dit du est et je le les où parle pour puis quand que quel quelle quelles quels qui
    quoi sont sur une
    了 什么 什么时候 份 关于 内容 可以 吗 呢 哪 哪些 在 多少 多久 如何 我 文件 文档 时候 是 有 的 讲 谁 这 这个 这些 主要
    は が を に の で と か です ます ですか いくら いつ 何`.split(/\s+/),
);

const MIN_STEM_LENGTH = 4;
const MAX_STEM_LENGTH = 7;
const INFLECTION_LENGTH = 2;
const SPACED_SCRIPT = /^[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\p{N}]/u;

/** A text matches with more than half of the question's weight, or with several words and a third of it. */
const MIN_COVERAGE = 1 / 2;
const MIN_MULTI_WORD_COVERAGE = 1 / 3;

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: "word" });

/** Returns the words of `text` that name its subject, in any script. */
export function getKeywords(text: string): string[] {
    const words = [...wordSegmenter.segment(text.toLowerCase())].filter(({ isWordLike }) => isWordLike);
    return [...new Set(words.map(({ segment }) => segment))].filter((word) => !IGNORED_WORDS.has(word));
}

/** Returns the first `wordCount` words of `text`, as they are written there. */
export function getFirstWords(text: string, wordCount: number): string {
    const words = [...wordSegmenter.segment(text)].filter(({ isWordLike }) => isWordLike).slice(0, wordCount);
    const lastWord = words.at(-1);
    return lastWord ? text.slice(0, lastWord.index + lastWord.segment.length) : text;
}

/** Returns for each text the fraction of the keywords that it holds, rare ones weighing more, or 0 if too few. */
export function scoreTexts(texts: string[], keywords: string[]): number[] {
    const matches = keywords.map(createPattern).map((pattern) => {
        const hits = texts.map((text) => pattern.test(text));
        return { hits, weight: Math.log(1 + texts.length / (hits.filter(Boolean).length + 0.5)) };
    });
    const sumWeights = (subset: typeof matches): number => subset.reduce((total, { weight }) => total + weight, 0);
    return texts.map((_text, index) => {
        const matched = matches.filter(({ hits }) => hits[index]);
        const coverage = sumWeights(matched) / sumWeights(matches);
        return coverage > (matched.length > 1 ? MIN_MULTI_WORD_COVERAGE : MIN_COVERAGE) ? coverage : 0;
    });
}

/** Returns the sentence or table row of `text` that holds the most keywords. */
export function findBestSentence(text: string, keywords: string[]): string {
    const patterns = keywords.map(createPattern);
    const countMatches = (sentence: string): number => patterns.filter((pattern) => pattern.test(sentence)).length;
    const sentences = text.split(/\n|(?<=[。！？])|(?<=[\p{L}\p{M})]{2}[.!?।]|\d{3}\.)\s+(?!\p{Ll}|\d)/u);
    return sentences.reduce((best, sentence) => (countMatches(sentence) > countMatches(best) ? sentence : best)).trim();
}

function createPattern(keyword: string): RegExp {
    const stem = (/\d/.test(keyword) ? keyword : getStem(keyword)).replaceAll(".", "\\.");
    return new RegExp(SPACED_SCRIPT.test(stem) ? `(?<![\\p{L}\\p{N}])${stem}` : stem, "iu");
}

function getStem(word: string): string {
    const stemLength = Math.max(MIN_STEM_LENGTH, Math.min(MAX_STEM_LENGTH, word.length - INFLECTION_LENGTH));
    return word.replace(/(?<=...)s$/, "").slice(0, stemLength);
}
