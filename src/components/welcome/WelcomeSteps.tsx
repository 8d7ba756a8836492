import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

const STEPS = [
    { name: "add", icon: "add" },
    { name: "translate", icon: "language-outline" },
    { name: "ask", icon: "chatbubble-ellipses-outline" },
] as const;

/** The three-step explainer. */
export function WelcomeSteps(): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="gap-4">
            {STEPS.map(({ name, icon }) => (
                <View key={name} accessible className="flex-row items-center gap-4">
                    <View className="h-11 w-11 items-center justify-center rounded-full bg-primary-container">
                        <Icon name={icon} color="primary" />
                    </View>
                    <View className="flex-1">
                        <AppText variant="button">{t(`welcome.steps.${name}.title`)}</AppText>
                        <AppText variant="cell" color="foregroundSecondary">
                            {t(`welcome.steps.${name}.description`)}
                        </AppText>
                    </View>
                </View>
            ))}
        </View>
    );
}
