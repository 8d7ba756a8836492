import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DocumentOverview } from "@/components/document/DocumentOverview";
import { DocumentReader } from "@/components/document/DocumentReader";
import { DocumentRoute } from "@/components/document/DocumentRoute";
import { FailedDocument } from "@/components/document/FailedDocument";
import { SectionsPlaceholder } from "@/components/document/SectionsPlaceholder";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useSections } from "@/hooks/use-documents";
import type { DocumentRecord } from "@/models/document";

function ReadyDocument({ document }: { document: DocumentRecord }): ReactNode {
    const { order, quote = "" } = useLocalSearchParams<{ order?: string; quote?: string }>();
    const sectionsQuery = useSections(document.id);
    if (!sectionsQuery.data) {
        return (
            <>
                <ScreenHeader />
                {sectionsQuery.isError && <DocumentOverview document={document} />}
                <SectionsPlaceholder query={sectionsQuery} />
            </>
        );
    }
    const passage = order === undefined ? null : { order: Number(order), quote };
    return <DocumentReader document={document} sections={sectionsQuery.data} passage={passage} />;
}

/** A Document. The parameters `order` and `quote` open it at a cited passage. */
export default function DocumentScreen(): ReactNode {
    return (
        <DocumentRoute>
            {(document) =>
                document.status === "failed" ? (
                    <FailedDocument document={document} />
                ) : (
                    <ReadyDocument document={document} />
                )
            }
        </DocumentRoute>
    );
}
