import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { OpenSheet } from "@/context/overlay-context";
import { useAndroidBack } from "@/hooks/use-android-back";

const TRANSITION_DURATION_MS = 180;
const TOP_GAP = 32;

/** Draws a sheet over a scrim, above the keyboard. Reanimated skips its transitions under Reduce Motion. */
export function SheetFrame({ sheet }: { sheet: OpenSheet }): ReactNode {
    const { t } = useTranslation();
    const { top, bottom } = useSafeAreaInsets();
    useAndroidBack(sheet.dismiss);
    return (
        <View
            role="dialog"
            aria-modal
            aria-label={t("common.dialog")}
            onAccessibilityEscape={sheet.dismiss}
            style={StyleSheet.absoluteFill}
        >
            <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={StyleSheet.absoluteFill}>
                <Pressable aria-hidden tabIndex={-1} onPress={sheet.dismiss} className="flex-1 bg-scrim" />
            </Animated.View>
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-bottom}
                pointerEvents="box-none"
                style={{ flex: 1, justifyContent: "flex-end", paddingTop: top + TOP_GAP }}
            >
                <Animated.View entering={FadeInDown.duration(TRANSITION_DURATION_MS)} style={{ flexShrink: 1 }}>
                    <View className="shrink rounded-t-sheet bg-canvas" style={{ paddingBottom: bottom }}>
                        {sheet.content}
                    </View>
                </Animated.View>
            </KeyboardAvoidingView>
        </View>
    );
}
