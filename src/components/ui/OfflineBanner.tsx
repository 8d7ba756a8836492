import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useIsOnline } from "@/hooks/use-is-online";

/** A slim banner that shows while the phone is offline. */
export function OfflineBanner(): ReactNode {
    const { t } = useTranslation();
    if (useIsOnline()) {
        return null;
    }
    return (
        <View role="alert" className="mb-2 flex-row items-center justify-center gap-2 bg-warning-container px-4 py-1.5">
            <Icon name="cloud-offline-outline" size={16} color="warning" />
            <AppText variant="metaStrong" color="warning" className="shrink">
                {t("common.offlineBanner")}
            </AppText>
        </View>
    );
}
