import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/controls/ListRow";
import { DocumentRoute } from "@/components/document/DocumentRoute";
import { StartButton } from "@/components/result/StartButton";
import { BottomBar } from "@/components/ui/BottomBar";
import { CardGroup } from "@/components/ui/CardGroup";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useDefaultLanguage } from "@/hooks/use-account";
import { useLanguagePicker } from "@/hooks/use-language-picker";
import { useStartResult } from "@/hooks/use-results";
import { useSuggestedLanguages } from "@/hooks/use-suggested-languages";
import type { SummaryLength } from "@/models/api";
import type { DocumentRecord } from "@/models/document";
import { getLanguageName, matchLanguage } from "@/utils/languages";

const LENGTHS = [
    { length: "short", icon: "flash-outline" },
    { length: "standard", icon: "list-outline" },
    { length: "detailed", icon: "reader-outline" },
] as const;

function SummarizeForm({ document }: { document: DocumentRecord }): ReactNode {
    const { t } = useTranslation();
    const { suggestedCodes } = useSuggestedLanguages();
    const { start, isStarting } = useStartResult(document.id);
    const pickLanguage = useLanguagePicker();
    const [selectedLength, setSelectedLength] = useState<SummaryLength>("standard");
    const [targetLanguage, setTargetLanguage] = useState(useDefaultLanguage());

    async function changeLanguage(): Promise<void> {
        const sourceCode = matchLanguage(document.detectedLanguage);
        const code = await pickLanguage({
            title: t("summarize.writeIn"),
            selectedCode: targetLanguage,
            suggestedCodes: sourceCode ? [...suggestedCodes, sourceCode] : suggestedCodes,
        });
        setTargetLanguage(code ?? targetLanguage);
    }

    return (
        <>
            <ScreenHeader title={t("document.summarize")} subtitle={document.title} />
            <OfflineBanner />
            <ScrollContent>
                <CardGroup label={t("summarize.length")}>
                    {LENGTHS.map(({ length, icon }) => (
                        <ListRow
                            key={length}
                            icon={icon}
                            label={t(`summarize.lengths.${length}`)}
                            description={t(`summarize.descriptions.${length}`)}
                            isSelected={length === selectedLength}
                            onPress={() => setSelectedLength(length)}
                        />
                    ))}
                </CardGroup>
                <CardGroup label={t("summarize.language")}>
                    <ListRow
                        icon="language-outline"
                        label={t("summarize.writeIn")}
                        value={getLanguageName(targetLanguage)}
                        onPress={changeLanguage}
                    />
                </CardGroup>
            </ScrollContent>
            <BottomBar>
                <StartButton
                    documentId={document.id}
                    isStarting={isStarting}
                    onPress={() => start({ kind: "summary", options: { length: selectedLength, targetLanguage } })}
                />
            </BottomBar>
        </>
    );
}

/** Chooses the length and language of a summary and starts it. */
export default function SummarizeScreen(): ReactNode {
    return <DocumentRoute>{(document) => <SummarizeForm document={document} />}</DocumentRoute>;
}
