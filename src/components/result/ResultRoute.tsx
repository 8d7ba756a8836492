import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MissingScreen } from "@/components/ui/MissingScreen";
import { Screen } from "@/components/ui/Screen";
import { useDocument } from "@/hooks/use-documents";
import { useResult } from "@/hooks/use-results";
import type { DocumentRecord } from "@/models/document";
import type { ResultRecord } from "@/models/result";

export interface ResultScreenProps {
    document: DocumentRecord;
    result: ResultRecord;
}

/** Renders a screen for the Result in the route's `id`, or says that it is gone. */
export function ResultRoute({ children }: { children(props: ResultScreenProps): ReactNode }): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const result = useResult(id);
    const document = useDocument(result?.documentId ?? "");
    return result && document ? <Screen>{children({ document, result })}</Screen> : <MissingScreen kind="result" />;
}
