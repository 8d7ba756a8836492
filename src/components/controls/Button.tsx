import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useColors } from "@/context/theme-context";
import type { ColorName } from "@/theme/colors";

const VARIANTS = {
    primary: { className: "bg-primary", color: "onPrimary" },
    secondary: { className: "bg-primary-container", color: "primary" },
    text: { className: "", color: "primary" },
    dangerText: { className: "", color: "danger" },
    danger: { className: "bg-danger", color: "canvas" },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
    label: string;
    onPress(): void;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    isDisabled?: boolean;
    isBusy?: boolean;
}

/** A full-width labelled button. */
export function Button({ label, onPress, variant = "primary", icon, isDisabled, isBusy }: ButtonProps): ReactNode {
    const colors = useColors();
    const disabledClassName = variant === "text" ? "opacity-60" : "bg-divider";
    const className = isDisabled ? disabledClassName : VARIANTS[variant].className;
    const color = isDisabled ? "foregroundSecondary" : VARIANTS[variant].color;
    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={() => onPress()}
            className={`min-h-13 flex-row items-center justify-center gap-2 rounded-card px-5 py-2 active:opacity-70 ${className}`}
        >
            {isBusy && (
                <View aria-hidden>
                    <ActivityIndicator color={colors[color]} />
                </View>
            )}
            {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
            <AppText variant="button" color={color} className="shrink text-center">
                {label}
            </AppText>
        </Pressable>
    );
}
