import { useDefaultLanguage } from "@/hooks/use-account";
import { useDocumentResults, useResultContent } from "@/hooks/use-results";
import type { ResultSection } from "@/models/api";

/** Returns the translation of the Section `order`, preferring the user's default language, if the phone has one. */
export function usePassageTranslation(documentId: string, order: number | undefined): ResultSection | undefined {
    const defaultLanguage = useDefaultLanguage();
    const translations = useDocumentResults(documentId).filter(
        (result) => result.kind === "translation" && order !== undefined && result.completedCount > order,
    );
    const translation = translations.find((result) => result.targetLanguage === defaultLanguage) ?? translations[0];
    return useResultContent(translation).data?.sections.find((section) => section.order === order);
}
