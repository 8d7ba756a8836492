import type { Block } from "../blocks";
import { countCharacters, getDominant, groupBy } from "../collections";
import type { Font } from "../layout-page";
import { isContentsEntry } from "../page/contents-entries";
import type { Line } from "../page/lines";

/** The type of a document's running text, against which headings and notes stand out. */
export interface BodyStyle {
    fontSize: number;
    font: Font;
}

interface StyledText extends BodyStyle {
    text: string;
}

/** Footnotes can outweigh the body, so a slightly larger size wins with this share of their characters. */
const MIN_LARGER_SIZE_SHARE = 0.4;
const MAX_LARGER_SIZE_RATIO = 1.35;
/** Less text in one size may be headings. */
const MIN_BODY_CHARACTER_COUNT = 200;
const MIN_PROSE_LINE_COUNT = 3;

/** Returns the font size and the font of the running text among texts, which must not be empty. */
export function findBodyStyle(texts: readonly StyledText[]): BodyStyle {
    const groups = [...groupBy(texts, ({ fontSize }) => fontSize).values()]
        .map((items) => ({ items, fontSize: items[0].fontSize, count: countCharacters(items) }))
        .sort((first, second) => second.count - first.count);
    const [commonest] = groups;
    const minCount = Math.max(commonest.count * MIN_LARGER_SIZE_SHARE, MIN_BODY_CHARACTER_COUNT);
    const isLargerBody = ({ fontSize, count }: typeof commonest): boolean =>
        count >= minCount && fontSize > commonest.fontSize && fontSize <= commonest.fontSize * MAX_LARGER_SIZE_RATIO;
    const { items, fontSize } = groups.find(isLargerBody) ?? commonest;
    return { fontSize, font: getDominant(items, ({ font }) => font) };
}

/** Returns the body style of blocks without their tables, figures and contents, unless it is smaller than fallback. */
export function findProseStyle(blocks: readonly Block[], fallback: BodyStyle): BodyStyle {
    const lines = getParagraphLines(blocks, 1).filter((line) => !isContentsEntry(line));
    return preferLarger(lines, fallback);
}

/** Returns the style of the prose among the blocks of one page if it is larger than documentBody. */
export function findPageBodyStyle(blocks: readonly Block[], documentBody: BodyStyle): BodyStyle {
    return preferLarger(getParagraphLines(blocks, MIN_PROSE_LINE_COUNT), documentBody);
}

function getParagraphLines(blocks: readonly Block[], minLineCount: number): Line[] {
    return blocks.flatMap((block) =>
        block.kind === "text" && block.role === "paragraph" && block.lines.length >= minLineCount ? block.lines : [],
    );
}

function preferLarger(lines: Line[], fallback: BodyStyle): BodyStyle {
    const style = countCharacters(lines) >= MIN_BODY_CHARACTER_COUNT ? findBodyStyle(lines) : fallback;
    return style.fontSize > fallback.fontSize ? style : fallback;
}
