import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";

/** The closing line of a finished Result. */
export function AiNote(): ReactNode {
    const { t } = useTranslation();
    return (
        <AppText variant="meta" color="foregroundSecondary" className="pt-6 text-center">
            {t("result.aiNote")}
        </AppText>
    );
}
