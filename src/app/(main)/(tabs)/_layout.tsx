import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

const TAB_BAR_HEIGHT = 58;

function getTabOptions(title: string, icon: "library" | "albums" | "settings"): BottomTabNavigationOptions {
    return {
        title,
        tabBarAccessibilityLabel: title,
        tabBarLabel: ({ focused }) => (
            <AppText variant="badge" color={focused ? "primary" : "foregroundSecondary"} allowFontScaling={false}>
                {title}
            </AppText>
        ),
        tabBarIcon: ({ focused }) => (
            <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? "primary" : undefined} />
        ),
    };
}

/** The Library, Channels and Settings tabs. */
export default function TabsLayout(): ReactNode {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tabs
            screenOptions={{
                headerShown: false,
                tabBarLabelPosition: "below-icon",
                tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
            }}
        >
            <Tabs.Screen name="index" options={getTabOptions(t("tabs.library"), "library")} />
            <Tabs.Screen name="channels" options={getTabOptions(t("tabs.channels"), "albums")} />
            <Tabs.Screen name="settings" options={getTabOptions(t("tabs.settings"), "settings")} />
        </Tabs>
    );
}
