import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useOverlays, type ToastContent } from "@/context/overlay-context";
import { useAnnouncement } from "@/hooks/use-announcement";

const DURATIONS_MS = { success: 2500, error: 6000 };

/** A short message under the header, where neither the keyboard nor a sheet covers it. */
export function Toast({ toast }: { toast: ToastContent }): ReactNode {
    const { top } = useSafeAreaInsets();
    const { hideToast } = useOverlays();
    useAnnouncement(toast.message);
    useEffect(() => {
        const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
        return () => clearTimeout(timer);
    }, [toast, hideToast]);
    return (
        <View className="absolute right-4 left-4 items-center" style={{ top: top + 60, pointerEvents: "none" }}>
            <View role="status" className="max-w-full flex-row items-center gap-2 rounded-card bg-foreground px-4 py-3">
                <Icon name={toast.tone === "error" ? "alert-circle" : "checkmark-circle"} size={20} color="canvas" />
                <AppText color="canvas" className="shrink">
                    {toast.message}
                </AppText>
            </View>
        </View>
    );
}
