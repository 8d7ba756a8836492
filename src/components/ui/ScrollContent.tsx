import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A screen's scrolling body, with the screen margin, a gap between children and room for the home bar. */
export function ScrollContent({ children }: PropsWithChildren): ReactNode {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, gap: 20, padding: 16, paddingTop: 8, paddingBottom: bottom + 24 }}
        >
            {children}
        </ScrollView>
    );
}
