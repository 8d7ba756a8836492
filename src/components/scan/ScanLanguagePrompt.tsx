import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScanLanguageRow } from "@/components/scan/ScanLanguageRow";
import { BottomBar } from "@/components/ui/BottomBar";
import { EmptyState } from "@/components/ui/EmptyState";
import { useScanLanguage } from "@/hooks/use-scan-language";

interface ScanLanguagePromptProps extends PropsWithChildren {
    title: string;
    message: string;
}

/** Introduces text recognition, or refuses the chosen language, above the language and `children` as the actions. */
export function ScanLanguagePrompt({ title, message, children }: ScanLanguagePromptProps): ReactNode {
    const { t } = useTranslation();
    const { languageName, isUnreadable } = useScanLanguage();
    return (
        <>
            {isUnreadable ? (
                <EmptyState
                    icon="language-outline"
                    tone="warning"
                    title={t("scan.language.unreadableTitle", { language: languageName })}
                    message={t("scan.language.unreadableMessage")}
                />
            ) : (
                <EmptyState icon="scan-outline" title={title} message={message} />
            )}
            <BottomBar>
                <ScanLanguageRow />
                {children}
            </BottomBar>
        </>
    );
}
