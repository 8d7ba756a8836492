import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { ScanLanguagePrompt } from "@/components/scan/ScanLanguagePrompt";
import type { ScriptRequest } from "@/hooks/use-file-import";
import { useScanLanguage } from "@/hooks/use-scan-language";

/** Asks for the language of the PDF pages that need text recognition, or lets the user skip them. */
export function ImagePagesPrompt({ request }: { request: ScriptRequest }): ReactNode {
    const { t } = useTranslation();
    const { isUnreadable, requireLanguage } = useScanLanguage();
    const count = request.pageCount;

    async function readPages(): Promise<void> {
        const choice = await requireLanguage();
        if (choice) {
            request.respond(choice.script);
        }
    }

    return (
        <ScanLanguagePrompt
            title={t("add.imagePages.title", { count })}
            message={t("add.imagePages.message", { count })}
        >
            <Button label={t("add.imagePages.read", { count })} isDisabled={isUnreadable} onPress={readPages} />
            <Button variant="text" label={t("add.imagePages.skip", { count })} onPress={() => request.respond(null)} />
        </ScanLanguagePrompt>
    );
}
