import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SignInButton } from "@/components/welcome/SignInButton";

/** Tells a guest what an account adds, with the sign-in button. */
export function GuestCard(): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="gap-4 rounded-card bg-surface p-4">
            <View className="gap-1">
                <AppText variant="minorHeading" role="heading">
                    {t("settings.guestTitle")}
                </AppText>
                <AppText variant="cell" color="foregroundSecondary">
                    {t("settings.guestMessage")}
                </AppText>
            </View>
            <SignInButton />
        </View>
    );
}
