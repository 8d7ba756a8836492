import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";

export interface OptionGroupProps<Value extends string> {
    /** What a screen reader calls the group. */
    label: string;
    options: { value: Value; label: string }[];
    value: Value;
    onChange(value: Value): void;
}

/** Equal segments of which one is selected. */
export function SegmentedControl<Value extends string>({
    label,
    options,
    value,
    onChange,
}: OptionGroupProps<Value>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} className="flex-row rounded-card bg-surface">
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Pressable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        className="min-h-11 flex-1 p-[3px] active:opacity-60"
                    >
                        <View
                            className={`grow items-center justify-center rounded-[11px] px-1 ${isSelected ? "bg-raised" : ""}`}
                            style={isSelected ? { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.14)" } : undefined}
                        >
                            <AppText
                                variant="metaStrong"
                                color={isSelected ? "foreground" : "foregroundSecondary"}
                                maxFontSizeMultiplier={1.4}
                                className="text-center"
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}
