import { findItemIndex, getItemText, type ViewerItem } from "@/models/viewer-items";
import { foldText } from "@/utils/text-search";

/** A position in the viewer: an item, and the text in it that should be in view. */
export interface ViewerTarget {
    index: number;
    query?: string;
}

/** A cited passage: its Section's order and the quoted words, which may be empty. */
export interface Passage {
    order: number;
    quote: string;
}

/** Returns the item of `passage` that holds its quote, or else its first item with no query. */
export function locatePassage(items: ViewerItem[], { order, quote }: Passage): ViewerTarget {
    const foldedQuote = foldText(quote.trim());
    const isPassageItem = (item: ViewerItem): boolean => item.order === order && item.type !== "page";
    const quoteIndex = items.findIndex(
        (item) => foldedQuote !== "" && isPassageItem(item) && foldText(getItemText(item)).includes(foldedQuote),
    );
    if (quoteIndex !== -1) {
        return { index: quoteIndex, query: quote };
    }
    const firstIndex = items.findIndex(isPassageItem);
    return { index: firstIndex === -1 ? findItemIndex(items, order) : firstIndex };
}

/** Returns how far into `item` the first match of `query` starts, from 0 to 1. */
export function getMatchFraction(item: ViewerItem, query: string): number {
    const text = foldText(getItemText(item));
    const companionLength = item.type === "text" ? (item.companionText?.length ?? 0) : 0;
    return text === "" ? 0 : Math.max(text.indexOf(foldText(query.trim())), 0) / (text.length + companionLength);
}
