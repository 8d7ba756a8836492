import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import type { ColorName } from "@/theme/colors";

interface TextActionProps {
    label: string;
    /** What a screen reader says, if `label` needs its surroundings to be understood. */
    spokenLabel?: string;
    onPress(): void;
    icon?: IconName;
    color?: ColorName;
    isDisabled?: boolean;
}

/** A small inline button of plain text, in a 44-point touch target. */
export function TextAction({
    label,
    spokenLabel = label,
    onPress,
    icon,
    color = "primary",
    isDisabled,
}: TextActionProps): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={spokenLabel}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-11 min-w-11 shrink flex-row items-center justify-end gap-1.5 ${isDisabled ? "opacity-40" : "active:opacity-60"}`}
        >
            {icon && <Icon name={icon} size={15} color={color} />}
            <AppText variant="cellStrong" color={color} className="shrink">
                {label}
            </AppText>
        </Pressable>
    );
}
