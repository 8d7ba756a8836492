import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Makes Android's Back button call `onBack` in place of leaving the screen, while `onBack` is not null. */
export function useAndroidBack(onBack: (() => void) | null): void {
    useEffect(() => {
        if (!onBack || Platform.OS !== "android") {
            return;
        }
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack]);
}
