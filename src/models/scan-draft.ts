export const MAX_SCAN_PAGES = 50;

/** An upper bound on what the PDF adds to each JPEG. */
const PDF_OVERHEAD_BYTES_PER_PAGE = 2048;

/** An upright JPEG. An edit gives it a new `id`, so that no image cache shows the old picture. */
export interface ScanPage {
    id: string;
    width: number;
    height: number;
    sizeBytes: number;
}

export interface ScanDraft {
    pages: ScanPage[];
    /** Set while the camera or the photo picker is open, when Android may destroy the app's activity. */
    capture: { replacedPageId: string | null } | null;
}

/** Returns the size of the PDF that `pages` will make. */
export function getScanSizeBytes(pages: ScanPage[]): number {
    return pages.reduce((sum, page) => sum + page.sizeBytes + PDF_OVERHEAD_BYTES_PER_PAGE, 0);
}

/** Estimates how many more pages of the average size fit in `maxSizeBytes`; negative if `pages` exceed it. */
export function estimateFittingPageCount(pages: ScanPage[], maxSizeBytes: number): number {
    const sizeBytes = getScanSizeBytes(pages);
    return pages.length === 0 ? Infinity : Math.floor((maxSizeBytes - sizeBytes) / (sizeBytes / pages.length));
}

/** Returns `pages` with the page `pageId` moved by `offset` positions, but not past either end. */
export function movePage(pages: ScanPage[], pageId: string, offset: number): ScanPage[] {
    const index = pages.findIndex((page) => page.id === pageId);
    const otherPages = pages.filter((page) => page.id !== pageId);
    const targetIndex = Math.max(index + offset, 0);
    const movedPages = pages.filter((page) => page.id === pageId);
    return [...otherPages.slice(0, targetIndex), ...movedPages, ...otherPages.slice(targetIndex)];
}
