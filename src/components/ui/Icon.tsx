import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";

import { useColors } from "@/context/theme-context";
import type { ColorName } from "@/theme/colors";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, color = "foregroundSecondary" }: IconProps): ReactNode {
    return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
