import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/Icon";
import { useColors } from "@/context/theme-context";
import { TYPOGRAPHY } from "@/theme/typography";

const TAB_BAR_HEIGHT = 58;

function getTabOptions(title: string, icon: "library" | "albums" | "settings"): BottomTabNavigationOptions {
    return {
        title,
        tabBarIcon: ({ focused }) => (
            <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? "primary" : undefined} />
        ),
    };
}

/** The Library, Channels and Settings tabs. */
export default function TabsLayout(): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tabs
            screenOptions={{
                headerShown: false,
                tabBarInactiveTintColor: colors.foregroundSecondary,
                tabBarLabelPosition: "below-icon",
                tabBarLabelStyle: TYPOGRAPHY.badge,
                tabBarAllowFontScaling: false,
                tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
            }}
        >
            <Tabs.Screen name="index" options={getTabOptions(t("tabs.library"), "library")} />
            <Tabs.Screen name="channels" options={getTabOptions(t("tabs.channels"), "albums")} />
            <Tabs.Screen name="settings" options={getTabOptions(t("tabs.settings"), "settings")} />
        </Tabs>
    );
}
