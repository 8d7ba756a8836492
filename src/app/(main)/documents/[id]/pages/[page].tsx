import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { OriginalPage } from "@/components/original/OriginalPage";
import { MissingScreen } from "@/components/ui/MissingScreen";
import { useDocument } from "@/hooks/use-documents";
import { hasPageImages } from "@/models/document";

/** One page of a PDF or a scan as it was printed, with its figures and equations. */
export default function OriginalPageScreen(): ReactNode {
    const { id, page } = useLocalSearchParams<{ id: string; page: string }>();
    const document = useDocument(id);
    const pageNumber = Number(page);
    if (!document) {
        return <MissingScreen kind="document" />;
    }
    if (
        !hasPageImages(document) ||
        !Number.isInteger(pageNumber) ||
        pageNumber < 1 ||
        pageNumber > document.pageCount
    ) {
        return <MissingScreen kind="link" />;
    }
    return (
        <>
            {/* A drag pans or turns the page, so it must not also be iOS 26's full-screen Back gesture. */}
            <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
            <OriginalPage document={document} pageNumber={pageNumber} />
        </>
    );
}
