import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MissingScreen } from "@/components/ui/MissingScreen";
import { Screen } from "@/components/ui/Screen";
import { useDocument } from "@/hooks/use-documents";
import type { DocumentRecord } from "@/models/document";

/** Renders a screen for the Document in the route's `id`, or says that it is gone. */
export function DocumentRoute({ children }: { children(document: DocumentRecord): ReactNode }): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const document = useDocument(id);
    return document ? <Screen>{children(document)}</Screen> : <MissingScreen kind="document" />;
}
