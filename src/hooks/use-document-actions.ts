import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { ToolbarAction } from "@/components/ui/Toolbar";
import { useDialogs } from "@/hooks/use-dialogs";
import { useDeleteDocument, useEditDocument, useRenameDocument } from "@/hooks/use-documents";
import { useIsOnline } from "@/hooks/use-is-online";
import { useLanguagePicker } from "@/hooks/use-language-picker";
import { useRequireSignIn } from "@/hooks/use-require-sign-in";
import { useShareOriginal } from "@/hooks/use-sharing";
import { useTextSizeSheet } from "@/hooks/use-text-size-sheet";
import type { DocumentRecord } from "@/models/document";
import { matchLanguage } from "@/utils/languages";
import { goBack } from "@/utils/navigation";

/** Returns Translate, Summarize and Chat for the Document `id`. Chat stays enabled offline, for its history. */
export function useAiActions(id: string): ToolbarAction[] {
    const { t } = useTranslation();
    const requireSignIn = useRequireSignIn();
    const isDisabled = !useIsOnline();
    const params = { id };
    return [
        {
            icon: "language-outline",
            label: t("document.translate"),
            isDisabled,
            onPress: () => requireSignIn(() => router.push({ pathname: "/documents/[id]/translate", params })),
        },
        {
            icon: "sparkles-outline",
            label: t("document.summarize"),
            isDisabled,
            onPress: () => requireSignIn(() => router.push({ pathname: "/documents/[id]/summarize", params })),
        },
        {
            icon: "chatbubble-ellipses-outline",
            label: t("document.chat"),
            onPress: () => requireSignIn(() => router.push({ pathname: "/threads/[id]", params })),
        },
    ];
}

/** Returns a function that lets the user correct the detected language of `document`. */
export function useCorrectLanguage(document: DocumentRecord): () => Promise<void> {
    const { t } = useTranslation();
    const pickLanguage = useLanguagePicker();
    const { mutate } = useEditDocument(document.id);
    return async () => {
        const selectedCode = matchLanguage(document.detectedLanguage);
        const suggestedCodes = selectedCode ? [selectedCode] : [];
        const detectedLanguage = await pickLanguage({
            title: t("document.languageTitle"),
            selectedCode,
            suggestedCodes,
        });
        if (detectedLanguage) {
            mutate({ detectedLanguage });
        }
    };
}

/** Returns a function that opens the Document screen's menu. */
export function useDocumentMenu(document: DocumentRecord): () => void {
    const { t } = useTranslation();
    const { showMenu } = useDialogs();
    const openTextSizeSheet = useTextSizeSheet();
    const renameDocument = useRenameDocument(document);
    const correctLanguage = useCorrectLanguage(document);
    const shareOriginal = useShareOriginal(document);
    const deleteDocument = useDeleteDocument(document);
    return () =>
        showMenu({
            title: document.title,
            items: [
                { icon: "text-outline", label: t("viewer.textSize"), onPress: openTextSizeSheet },
                { icon: "create-outline", label: t("document.rename"), onPress: renameDocument },
                { icon: "globe-outline", label: t("document.changeLanguage"), onPress: correctLanguage },
                { icon: "open-outline", label: t("document.openOriginal"), onPress: shareOriginal.mutate },
                {
                    icon: "trash-outline",
                    label: t("common.delete"),
                    isDestructive: true,
                    onPress: () => deleteDocument(goBack),
                },
            ],
        });
}
