import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** A tab's main action, floating above its list. */
export function FloatingButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            className="absolute right-4 bottom-4 min-h-14 flex-row items-center gap-2 rounded-full bg-primary pr-6 pl-4 active:opacity-80"
            style={{ boxShadow: "0 4px 12px rgba(0, 0, 0, 0.22)" }}
        >
            <Icon name="add" size={24} color="onPrimary" />
            <AppText variant="button" color="onPrimary">
                {label}
            </AppText>
        </Pressable>
    );
}
