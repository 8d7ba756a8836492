import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { SectionsPlaceholder } from "@/components/document/SectionsPlaceholder";
import { AiNote } from "@/components/result/AiNote";
import type { ResultScreenProps } from "@/components/result/ResultRoute";
import { ResultStatus } from "@/components/result/ResultStatus";
import { ResultToolbar } from "@/components/result/ResultToolbar";
import { TranslationHeader } from "@/components/result/TranslationHeader";
import { WarningSummary } from "@/components/result/WarningSummary";
import { TextSkeleton } from "@/components/skeletons/TextSkeleton";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { FindBar } from "@/components/viewer/FindBar";
import { SectionViewer } from "@/components/viewer/SectionViewer";
import { useSections } from "@/hooks/use-documents";
import { useReadingPosition } from "@/hooks/use-reading-position";
import { useResultState } from "@/hooks/use-result-polling";
import { useViewer } from "@/hooks/use-viewer";
import { useViewerItems } from "@/hooks/use-viewer-items";
import { hasPageImages } from "@/models/document";
import type { ResultContent } from "@/models/result";
import { findItemIndex } from "@/models/viewer-items";
import { openOriginalPage } from "@/utils/navigation";
import { createTermPattern } from "@/utils/text-runs";

const MODES = ["translation", "both", "original"] as const;

type Mode = (typeof MODES)[number];

/** A translation, readable while it runs: alone, interleaved with the original, or as the original. */
export function TranslationReader({
    document,
    result,
    content,
}: ResultScreenProps & { content: ResultContent }): ReactNode {
    const { t } = useTranslation();
    const state = useResultState(result);
    const sourceQuery = useSections(document.id);
    const { savedOrder, saveOrder } = useReadingPosition(result.id);
    const [{ mode, initialOrder }, setView] = useState({ mode: "translation" as Mode, initialOrder: savedOrder });

    const isOriginal = mode === "original";
    const sections = isOriginal ? (sourceQuery.data ?? []) : content.sections;
    const items = useViewerItems(document, sections, mode === "both" ? sourceQuery.data : undefined);
    const { viewerRef, find, openOutline } = useViewer(sections, items);
    const termPattern = isOriginal ? null : createTermPattern(content.glossary.map((entry) => entry.rendering));
    const isFinding = find.query !== null;
    const footers = { active: <TextSkeleton paragraphCount={2} />, done: <AiNote />, failed: null, interrupted: null };

    return (
        <>
            {isFinding ? (
                <FindBar find={find} />
            ) : (
                <>
                    <TranslationHeader
                        document={document}
                        result={result}
                        onFind={() => find.setQuery("")}
                        onOpenOutline={openOutline}
                    />
                    <OfflineBanner />
                    <View className="px-4 pb-1">
                        <SegmentedControl
                            label={t("result.modeLabel")}
                            options={MODES.map((value) => ({ value, label: t(`result.modes.${value}`) }))}
                            value={mode}
                            onChange={(newMode) =>
                                setView({
                                    mode: newMode,
                                    initialOrder: viewerRef.current?.getFirstVisibleOrder() ?? initialOrder,
                                })
                            }
                        />
                    </View>
                    <ResultStatus result={result} />
                    {state === "done" && !isOriginal && (
                        <WarningSummary
                            sections={sections}
                            onShow={(order) =>
                                viewerRef.current?.scrollToTarget({ index: findItemIndex(items, order) })
                            }
                        />
                    )}
                    <View className="mt-1 h-px bg-divider" />
                </>
            )}
            {mode !== "translation" && !sourceQuery.data ? (
                <View className="flex-1">
                    <SectionsPlaceholder query={sourceQuery} />
                </View>
            ) : (
                <SectionViewer
                    key={mode}
                    ref={viewerRef}
                    items={items}
                    initialTarget={
                        initialOrder > 0 && items.length > 0 ? { index: findItemIndex(items, initialOrder) } : null
                    }
                    getMarks={(_item, index) => (isFinding ? find.getMarks(index) : { termPattern })}
                    footer={isOriginal ? null : footers[state]}
                    onOpenPage={hasPageImages(document) ? (page) => openOriginalPage(document.id, page) : undefined}
                    onOrderChange={saveOrder}
                />
            )}
            {!isFinding && <ResultToolbar document={document} result={result} sections={sections} />}
        </>
    );
}
