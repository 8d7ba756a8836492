import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { AiNote } from "@/components/result/AiNote";
import { KeyPoint } from "@/components/result/KeyPoint";
import type { ResultScreenProps } from "@/components/result/ResultRoute";
import { ResultStatus } from "@/components/result/ResultStatus";
import { ResultToolbar } from "@/components/result/ResultToolbar";
import { TextSkeleton } from "@/components/skeletons/TextSkeleton";
import { AppText } from "@/components/ui/AppText";
import { GroupLabel } from "@/components/ui/GroupLabel";
import { Notice } from "@/components/ui/Notice";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { MarkedText } from "@/components/viewer/MarkedText";
import { useSections } from "@/hooks/use-documents";
import { useResultState } from "@/hooks/use-result-polling";
import { useTextScale } from "@/hooks/use-text-scale";
import { useTextSizeSheet } from "@/hooks/use-text-size-sheet";
import type { ResultContent } from "@/models/result";
import { joinMetadata } from "@/utils/format";
import { getLanguageName } from "@/utils/languages";

const CHARACTERS_READ_PER_MINUTE = 1100;

/** A summary: its overview, and key points that link to their passages. */
export function SummaryReader({
    document,
    result,
    content: { sections },
}: ResultScreenProps & { content: ResultContent }): ReactNode {
    const { t } = useTranslation();
    const state = useResultState(result);
    const scale = useTextScale();
    const openTextSizeSheet = useTextSizeSheet();
    const sourceSectionsById = new Map(useSections(document.id).data?.map((section) => [section.id, section]));

    const overview = sections.filter((section) => section.kind !== "list");
    const keyPoints = sections.filter((section) => section.kind === "list");
    const omittedPages = sections.flatMap((section) => section.warnings).flatMap((warning) => warning.values);
    const omissionNote = omittedPages.length > 0 ? t("result.omittedPages", { pages: omittedPages.join(", ") }) : null;
    const minuteCount = Math.ceil(
        sections.reduce((total, { text }) => total + text.length, 0) / CHARACTERS_READ_PER_MINUTE,
    );
    const metadata = joinMetadata([
        t(`summarize.lengths.${result.summaryLength ?? "standard"}`),
        getLanguageName(result.targetLanguage),
        minuteCount > 0 && t("result.readingTime", { minuteCount }),
    ]);

    return (
        <>
            <ScreenHeader title={t("result.summary")}>
                <IconButton icon="text-outline" label={t("viewer.textSize")} onPress={openTextSizeSheet} />
            </ScreenHeader>
            <OfflineBanner />
            <ResultStatus result={result} />
            <ScrollView focusable contentContainerStyle={{ gap: 16, padding: 20, paddingTop: 8 }}>
                <View className="gap-1">
                    <MarkedText text={document.title} variant="title" role="heading" />
                    <AppText variant="meta" color="foregroundSecondary">
                        {metadata}
                    </AppText>
                </View>
                {overview.map(({ order, text }) => (
                    <MarkedText key={order} text={text} variant="reading" scale={scale} />
                ))}
                {omissionNote && <Notice tone="warning" message={omissionNote} />}
                {keyPoints.length > 0 && <GroupLabel>{t("result.keyPoints")}</GroupLabel>}
                <View>
                    {keyPoints.map(({ order, text, sourceSectionIds }) => (
                        <KeyPoint
                            key={order}
                            text={text}
                            documentId={document.id}
                            citedSections={sourceSectionIds.flatMap((id) => sourceSectionsById.get(id) ?? [])}
                        />
                    ))}
                    {state === "active" && <TextSkeleton paragraphCount={3} />}
                    {state === "done" && <AiNote />}
                </View>
            </ScrollView>
            <ResultToolbar document={document} result={result} sections={sections} note={omissionNote} />
        </>
    );
}
