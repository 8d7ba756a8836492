import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Holds a screen's main action above the home bar. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
    const { bottom } = useSafeAreaInsets();
    return (
        <View className="gap-2 bg-canvas px-4 pt-3" style={{ paddingBottom: Math.max(bottom, 16) }}>
            {children}
        </View>
    );
}
