import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import { AppText } from "@/components/ui/AppText";

/** The app's icon and name. */
export function Logo(): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center gap-2.5 px-1">
            <Image
                aria-hidden
                source={require("../../../assets/icon.png")}
                style={{ width: 30, height: 30, borderRadius: 8 }}
            />
            <AppText variant="subtitle" color="primary">
                {t("common.appName")}
            </AppText>
        </View>
    );
}
