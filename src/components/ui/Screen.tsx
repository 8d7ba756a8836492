import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The root of a screen, clear of the status bar. `BottomBar`, or the content's own padding, clears the home bar. */
export function Screen({ children }: PropsWithChildren): ReactNode {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-canvas" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
            {children}
        </View>
    );
}
