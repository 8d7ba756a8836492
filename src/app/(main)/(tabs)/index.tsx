import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FloatingButton } from "@/components/controls/FloatingButton";
import { DocumentList } from "@/components/library/DocumentList";
import { EmptyLibrary } from "@/components/library/EmptyLibrary";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useAddMenu } from "@/hooks/use-add-menu";
import { useDocuments } from "@/hooks/use-documents";

/** The Library tab. */
export default function LibraryScreen(): ReactNode {
    const { t } = useTranslation();
    const documents = useDocuments();
    const [newestDocument] = documents;
    const openAddMenu = useAddMenu();
    return (
        <Screen>
            <TabHeader title={t("tabs.library")} />
            <OfflineBanner />
            {/* The key clears the search and the filter, which could hide a Document that was just added. */}
            {newestDocument ? <DocumentList key={newestDocument.id} documents={documents} /> : <EmptyLibrary />}
            <FloatingButton label={t("library.add")} onPress={openAddMenu} />
        </Screen>
    );
}
