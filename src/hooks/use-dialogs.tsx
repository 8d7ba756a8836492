import { ConfirmSheet, type ConfirmOptions } from "@/components/sheets/ConfirmSheet";
import { MenuSheet, type MenuOptions } from "@/components/sheets/MenuSheet";
import { PromptSheet, type PromptOptions } from "@/components/sheets/PromptSheet";
import { useOverlays } from "@/context/overlay-context";

interface Dialogs {
    /** Asks before a destructive action. */
    confirm(options: ConfirmOptions): Promise<boolean>;
    /** Asks for one line of text; resolves to it trimmed, or to null if cancelled. */
    promptText(options: PromptOptions): Promise<string | null>;
    showMenu(options: MenuOptions): void;
}

/** Returns the app's standard sheets. */
export function useDialogs(): Dialogs {
    const { openSheet } = useOverlays();
    return {
        confirm: async (options) =>
            (await openSheet<boolean>((close) => <ConfirmSheet {...options} onAnswer={close} />)) === true,
        promptText: (options) => openSheet<string>((close) => <PromptSheet {...options} onSubmit={close} />),
        showMenu: (options) => void openSheet((close) => <MenuSheet {...options} onClose={() => close(null)} />),
    };
}
