import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { SwitchRow } from "@/components/controls/SwitchRow";
import { DocumentRoute } from "@/components/document/DocumentRoute";
import { LanguageList } from "@/components/language/LanguageList";
import { LanguagePair } from "@/components/language/LanguagePair";
import { StartButton } from "@/components/result/StartButton";
import { BottomBar } from "@/components/ui/BottomBar";
import { Notice } from "@/components/ui/Notice";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useCorrectLanguage } from "@/hooks/use-document-actions";
import { useDocumentResults, useStartResult } from "@/hooks/use-results";
import { useSuggestedLanguages } from "@/hooks/use-suggested-languages";
import type { LanguageCode } from "@/models/api";
import type { DocumentRecord } from "@/models/document";
import { matchLanguage } from "@/utils/languages";

/** Below this window height, at the system text size, the options scroll with the list so that it keeps some room. */
const MIN_PINNED_LAYOUT_HEIGHT = 560;

/** Suggested until the user has a language of their own that differs from the Document's. */
const COMMON_LANGUAGES: LanguageCode[] = ["en", "es", "fr", "de", "zh-Hans"];

function TranslateForm({ document }: { document: DocumentRecord }): ReactNode {
    const { t } = useTranslation();
    const { suggestedCodes, rememberLanguage } = useSuggestedLanguages();
    const { start, isStarting } = useStartResult(document.id);
    const correctLanguage = useCorrectLanguage(document);
    const [chosenCode, setChosenCode] = useState<LanguageCode | null>(null);
    const [keepTermsConsistent, setKeepTermsConsistent] = useState(true);
    const { height, fontScale } = useWindowDimensions();

    const isCompact = height / fontScale < MIN_PINNED_LAYOUT_HEIGHT;
    const sourceCode = matchLanguage(document.detectedLanguage);
    const otherSuggestedCodes = suggestedCodes.filter((code) => code !== sourceCode);
    const targetCode = chosenCode ?? otherSuggestedCodes[0] ?? null;
    const existingTranslation = useDocumentResults(document.id).find(
        (result) => result.kind === "translation" && result.targetLanguage === targetCode,
    );

    function startTranslation(): void {
        if (targetCode) {
            rememberLanguage(targetCode);
            start({
                kind: "translation",
                options: { targetLanguage: targetCode, sourceLanguage: sourceCode ?? undefined, keepTermsConsistent },
            });
        }
    }

    const termsSwitch = (
        <SwitchRow
            label={t("translate.keepTerms")}
            description={t("translate.keepTermsDescription")}
            isOn={keepTermsConsistent}
            onChange={setKeepTermsConsistent}
        />
    );
    const languageOptions = (
        <View className="gap-3 px-4 pt-1 pb-3">
            <LanguagePair sourceCode={sourceCode} targetCode={targetCode} onPressSource={correctLanguage} />
            {targetCode !== null && targetCode === sourceCode && (
                <Notice tone="warning" message={t("translate.sameLanguage")} />
            )}
            {existingTranslation && (
                <Notice
                    tone="primary"
                    message={t("translate.alreadyTranslated")}
                    action={{
                        label: t("translate.openExisting"),
                        onPress: () =>
                            router.replace({ pathname: "/results/[id]", params: { id: existingTranslation.id } }),
                    }}
                />
            )}
            {isCompact && termsSwitch}
        </View>
    );

    return (
        <>
            <ScreenHeader title={t("document.translate")} subtitle={document.title} />
            <OfflineBanner />
            {!isCompact && languageOptions}
            <LanguageList
                selectedCode={targetCode}
                suggestedCodes={
                    otherSuggestedCodes.length > 0
                        ? otherSuggestedCodes
                        : COMMON_LANGUAGES.filter((code) => code !== sourceCode)
                }
                onSelect={setChosenCode}
                header={isCompact && languageOptions}
            />
            <BottomBar>
                {!isCompact && termsSwitch}
                <StartButton
                    documentId={document.id}
                    isDisabled={targetCode === null || targetCode === sourceCode}
                    isStarting={isStarting}
                    onPress={startTranslation}
                />
            </BottomBar>
        </>
    );
}

/** Chooses the languages of a translation and starts it. */
export default function TranslateScreen(): ReactNode {
    return <DocumentRoute>{(document) => <TranslateForm document={document} />}</DocumentRoute>;
}
