import { useState, type ReactNode } from "react";
import { View, type TextInputProps } from "react-native";

import { AppTextInput } from "@/components/controls/AppTextInput";
import { AppText } from "@/components/ui/AppText";
import { useAnnouncement } from "@/hooks/use-announcement";

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur" | "style"> {
    label: string;
    error?: string | null;
}

/** A labelled text input with its error beneath it. */
export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactNode {
    const [isFocused, setIsFocused] = useState(false);
    const focusClassName = isFocused ? "border-primary" : "border-divider";
    useAnnouncement(error);
    return (
        <View className="gap-1.5">
            <AppText variant="metaStrong" color="foregroundSecondary">
                {label}
            </AppText>
            <View className={`rounded-card border bg-surface ${error ? "border-danger" : focusClassName}`}>
                <AppTextInput
                    {...inputProps}
                    aria-label={label}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={{ paddingHorizontal: 14 }}
                />
            </View>
            {error ? (
                <AppText role="alert" variant="meta" color="danger">
                    {error}
                </AppText>
            ) : null}
        </View>
    );
}
