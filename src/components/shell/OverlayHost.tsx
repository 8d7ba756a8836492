import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { SheetFrame } from "@/components/sheets/SheetFrame";
import { Toast } from "@/components/ui/Toast";
import { useOverlayState } from "@/context/overlay-context";

/** Draws the open sheet and toast over `children`, which screen readers skip while a sheet is open. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
    const { sheet, toast } = useOverlayState();
    return (
        <View className="flex-1 bg-canvas">
            <View aria-hidden={sheet !== null} collapsable={false} className="flex-1">
                {children}
            </View>
            {sheet && <SheetFrame key={sheet.id} sheet={sheet} />}
            {toast && <Toast toast={toast} />}
        </View>
    );
}
