import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useIncomingFile } from "@/hooks/use-pending-intake";

/** Tells a user on Welcome that the file they opened with the app is waiting. */
export function IncomingFileNotice(): ReactNode {
    const { t } = useTranslation();
    const file = useIncomingFile();
    return file && <Notice tone="primary" icon="document-attach-outline" message={t("add.waitingForSignIn")} />;
}
