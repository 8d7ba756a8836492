import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";

/** Stands in for a deleted item or an unknown link. */
export function MissingScreen({ kind }: { kind: "document" | "result" | "channel" | "link" }): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen>
            <ScreenHeader />
            <EmptyState
                icon="help-outline"
                title={t(`missing.${kind}`)}
                message={t(kind === "link" ? "missing.linkMessage" : "missing.message")}
            >
                <Button label={t("missing.action")} onPress={() => router.dismissTo("/")} />
            </EmptyState>
        </Screen>
    );
}
