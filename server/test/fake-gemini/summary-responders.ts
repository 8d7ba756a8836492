import type { Passage } from "../../src/modules/summary/parts.js";
import type { Summary, SummaryInput } from "../../src/modules/summary/prompts/summary.js";
import type { ResponderContext, Responders } from "./responder.js";

const INVENTED_PASSAGE_ID = 999_999;
const MAX_SENTENCE_LENGTH = 300;
const OVERVIEW_SENTENCE_COUNT = 2;

export const summaryResponders: Responders = { Summary: respondToSummary };

/** Takes its points from the input's own sentences, evenly from the first to the last. */
function respondToSummary({ input, behavior }: ResponderContext): Summary {
    const { targetLanguage, maxKeyPointCount, ...source } = JSON.parse(input) as SummaryInput;
    const tag = `[${targetLanguage}] `;
    const points =
        "passages" in source
            ? listPoints(source.passages)
            : source.parts.flatMap(({ keyPoints }) =>
                  keyPoints.map((point) => ({ ...point, text: point.text.slice(tag.length) })),
              );
    const overviewSentences = points.slice(0, OVERVIEW_SENTENCE_COUNT).map(({ text }) => text);
    return {
        overview: [tag + overviewSentences.join(" ")],
        keyPoints: pickEvenly(points, maxKeyPointCount).map(({ text, passageIds }) => ({
            text: tag + text,
            passageIds: behavior.inventCitation ? [INVENTED_PASSAGE_ID] : passageIds,
        })),
    };
}

function listPoints(passages: Passage[]): Summary["keyPoints"] {
    const prose = passages.filter(({ kind, text }) => kind !== "heading" && kind !== "table" && text.includes("."));
    return (prose.length > 0 ? prose : passages).map(({ id, text }) => ({
        text: getFirstSentence(text),
        passageIds: [id],
    }));
}

function getFirstSentence(text: string): string {
    const start = text.slice(0, MAX_SENTENCE_LENGTH).replace(/^(?:[•–-]|[\d.]+|\(?\w\)) /, "");
    return /^.{20,}?(?:[.!?](?=\s)|[。！？])/.exec(start)?.[0] ?? start;
}

function pickEvenly<Item>(items: Item[], count: number): Item[] {
    const step = (items.length - 1) / (count - 1);
    const indexes = new Set(Array.from({ length: count }, (_, index) => Math.round(index * step)));
    return items.filter((_, index) => indexes.has(index));
}
