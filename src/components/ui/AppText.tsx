import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { useColors } from "@/context/theme-context";
import type { ColorName } from "@/theme/colors";
import { TYPOGRAPHY, type TextVariant } from "@/theme/typography";

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    /** Multiplies the variant's size, on top of the system's text size. */
    scale?: number;
}

/** Text in one of the app's type styles and colours. */
export function AppText({
    variant = "body",
    color = "foreground",
    scale = 1,
    style,
    ...props
}: AppTextProps): ReactNode {
    const colors = useColors();
    const typography = TYPOGRAPHY[variant];
    const size = { fontSize: typography.fontSize * scale, lineHeight: typography.lineHeight * scale };
    return <Text {...props} style={[typography, size, { color: colors[color] }, style]} />;
}
