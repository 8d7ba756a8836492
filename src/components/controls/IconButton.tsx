import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import type { ColorName } from "@/theme/colors";

interface IconButtonProps {
    icon: IconName;
    /** What a screen reader says. */
    label: string;
    onPress(): void;
    color?: ColorName;
    size?: number;
    isDisabled?: boolean;
}

/** An icon in a 44-point touch target. */
export function IconButton({ icon, label, onPress, color, size = 24, isDisabled }: IconButtonProps): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`h-11 w-11 items-center justify-center rounded-full ${isDisabled ? "opacity-40" : "active:bg-divider"}`}
        >
            <Icon name={icon} size={size} color={color} />
        </Pressable>
    );
}
