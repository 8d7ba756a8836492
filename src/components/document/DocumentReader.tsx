import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/controls/IconButton";
import { DocumentOverview } from "@/components/document/DocumentOverview";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Toolbar } from "@/components/ui/Toolbar";
import { FindBar } from "@/components/viewer/FindBar";
import type { TextMarks } from "@/components/viewer/MarkedText";
import { SectionViewer } from "@/components/viewer/SectionViewer";
import { useAiActions, useDocumentMenu } from "@/hooks/use-document-actions";
import { usePassageTranslation } from "@/hooks/use-passage-translation";
import { useReadingPosition } from "@/hooks/use-reading-position";
import { useViewer } from "@/hooks/use-viewer";
import { useViewerItems } from "@/hooks/use-viewer-items";
import type { Section } from "@/models/api";
import { hasPageImages, type DocumentRecord } from "@/models/document";
import { locatePassage, type Passage } from "@/models/viewer-focus";
import { findItemIndex, type ViewerItem } from "@/models/viewer-items";
import { openOriginalPage } from "@/utils/navigation";

/** Past this scroll offset the title and the action tiles are out of view, so the header and a toolbar repeat them. */
const OVERVIEW_SCROLL_OFFSET = 150;

interface DocumentReaderProps {
    document: DocumentRecord;
    sections: Section[];
    /** The cited passage to open at, in place of the saved reading position. */
    passage: Passage | null;
}

/** A Document's overview and text, with Find, the outline and its menu. */
export function DocumentReader({ document, sections, passage }: DocumentReaderProps): ReactNode {
    const { t } = useTranslation();
    const translation = usePassageTranslation(document.id, passage?.order);
    const items = useViewerItems(document, sections, translation && [translation]);
    const { viewerRef, find, openOutline } = useViewer(sections, items);
    const { savedOrder, saveOrder } = useReadingPosition(document.id);
    const [isOverviewHidden, setIsOverviewHidden] = useState(false);
    const aiActions = useAiActions(document.id);
    const openMenu = useDocumentMenu(document);

    const passageTarget = passage && locatePassage(items, passage);
    const savedTarget = savedOrder > 0 ? { index: findItemIndex(items, savedOrder) } : null;
    const isFinding = find.query !== null;
    const overviewAction = {
        icon: "arrow-up-outline",
        label: t("document.overview"),
        onPress: () => viewerRef.current?.scrollToTop(),
    } as const;

    function getMarks(_item: ViewerItem, index: number): TextMarks {
        if (isFinding) {
            return find.getMarks(index);
        }
        return index === passageTarget?.index ? { query: passageTarget.query, isActive: true } : {};
    }

    return (
        <>
            {isFinding ? (
                <FindBar find={find} />
            ) : (
                <ScreenHeader hasDivider={isOverviewHidden} title={isOverviewHidden ? document.title : undefined}>
                    <IconButton icon="list-outline" label={t("viewer.outline")} onPress={openOutline} />
                    <IconButton icon="search-outline" label={t("viewer.find")} onPress={() => find.setQuery("")} />
                    <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={openMenu} />
                </ScreenHeader>
            )}
            <OfflineBanner />
            <SectionViewer
                ref={viewerRef}
                items={items}
                initialTarget={passageTarget ? { query: "", ...passageTarget } : savedTarget}
                getMarks={getMarks}
                tintedOrder={passageTarget?.query === undefined && !isFinding ? passage?.order : undefined}
                header={<DocumentOverview document={document} />}
                onOpenPage={hasPageImages(document) ? (page) => openOriginalPage(document.id, page) : undefined}
                onOrderChange={passage ? undefined : saveOrder}
                onScroll={(offset) => setIsOverviewHidden(offset > OVERVIEW_SCROLL_OFFSET)}
            />
            {isOverviewHidden && !isFinding && !passage && <Toolbar actions={[...aiActions, overviewAction]} />}
        </>
    );
}
