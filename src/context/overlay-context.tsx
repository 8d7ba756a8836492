import { createContext, use, useState, type PropsWithChildren, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { useRequiredContext } from "@/context/required-context";

export interface ToastContent {
    message: string;
    tone: "success" | "error";
}

export interface OpenSheet {
    id: number;
    content: ReactNode;
    dismiss(): void;
}

interface Overlays {
    /** Shows a bottom sheet in place of any open one. Resolves to the value given to `close`, or null if dismissed. */
    openSheet<Value = never>(render: (close: (value: Value | null) => void) => ReactNode): Promise<Value | null>;
    dismissSheet(): void;
    showToast(message: string, tone?: ToastContent["tone"]): void;
    hideToast(): void;
}

interface OverlayState {
    sheet: OpenSheet | null;
    toast: ToastContent | null;
}

const OverlaysContext = createContext<Overlays | null>(null);
OverlaysContext.displayName = "Overlays";
const OverlayStateContext = createContext<OverlayState>({ sheet: null, toast: null });

function createOverlays(
    setSheet: (sheet: OpenSheet | null) => void,
    setToast: (toast: ToastContent | null) => void,
): Overlays {
    let currentSheet: OpenSheet | null = null;
    let sheetCount = 0;
    return {
        openSheet: (render) =>
            new Promise((resolve) => {
                const close: Parameters<typeof render>[0] = (value) => {
                    if (currentSheet === sheet) {
                        currentSheet = null;
                        setSheet(null);
                    }
                    resolve(value);
                };
                const sheet: OpenSheet = { id: ++sheetCount, content: render(close), dismiss: () => close(null) };
                currentSheet?.dismiss();
                Keyboard.dismiss();
                currentSheet = sheet;
                setSheet(sheet);
            }),
        dismissSheet: () => currentSheet?.dismiss(),
        showToast: (message, tone = "success") => setToast({ message, tone }),
        hideToast: () => setToast(null),
    };
}

/**
 * Holds the open sheet and toast, which `OverlayHost` draws.
 * Sheets are views and not native modals, because iOS cannot present a picker while a modal is closing.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
    const [sheet, setSheet] = useState<OpenSheet | null>(null);
    const [toast, setToast] = useState<ToastContent | null>(null);
    const [overlays] = useState(() => createOverlays(setSheet, setToast));
    return (
        <OverlaysContext value={overlays}>
            <OverlayStateContext value={{ sheet, toast }}>{children}</OverlayStateContext>
        </OverlaysContext>
    );
}

/** Returns the functions that show sheets and toasts. */
export function useOverlays(): Overlays {
    return useRequiredContext(OverlaysContext);
}

/** Returns the sheet and toast that are showing. */
export function useOverlayState(): OverlayState {
    return use(OverlayStateContext);
}
