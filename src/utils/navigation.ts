import { router } from "expo-router";

/** Goes to the previous screen, or to the Library if the current one was opened by a link. */
export function goBack(): void {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace("/");
    }
}

/** Opens a Document at the Section with index `order`, and highlights `quote` in it or else the whole Section. */
export function openPassage(documentId: string, order: number, quote?: string): void {
    router.push({ pathname: "/documents/[id]", params: { id: documentId, order, quote: quote ?? "" } });
}

/** Opens the original of one page of a PDF or a scan. */
export function openOriginalPage(documentId: string, page: number): void {
    router.push({ pathname: "/documents/[id]/pages/[page]", params: { id: documentId, page } });
}
