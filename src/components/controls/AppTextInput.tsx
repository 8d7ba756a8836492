import type { ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useColors } from "@/context/theme-context";

/** A bare text input in the app's colours. It sets no line height, which would misalign one line of text on iOS. */
export function AppTextInput({ style, ...props }: TextInputProps & { "aria-label": string }): ReactNode {
    const colors = useColors();
    return (
        <TextInput
            placeholderTextColor={colors.foregroundSecondary}
            cursorColor={colors.primary}
            {...props}
            style={[
                {
                    minHeight: 48,
                    minWidth: 0,
                    fontSize: 16,
                    color: colors.foreground,
                    outlineWidth: 0,
                    outlineStyle: "solid",
                },
                style,
            ]}
        />
    );
}
