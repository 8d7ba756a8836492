import { endsWithLeader, isPageNumber } from "../text/text-patterns";
import type { Line } from "./lines";

const MIN_PAGE_NUMBER_GAP_EM = 1.5;

/** Returns whether line ends like an entry of a table of contents: with a page number after a leader or a wide gap. */
export function isContentsEntry({ spans, text, fontSize }: Line): boolean {
    if (endsWithLeader(text)) {
        return true;
    }
    const [title, pageNumber] = spans.slice(-2);
    return (
        spans.length > 1 &&
        pageNumber.left - title.right > fontSize * MIN_PAGE_NUMBER_GAP_EM &&
        isPageNumber(pageNumber.text) &&
        /\p{L}/u.test(text)
    );
}
