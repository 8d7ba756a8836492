import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import type { OptionGroupProps } from "@/components/controls/SegmentedControl";
import { AppText } from "@/components/ui/AppText";

/** A sideways-scrolling row of filter chips, of which one is selected. */
export function ChipRow<Value extends string>({ label, options, value, onChange }: OptionGroupProps<Value>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
            >
                {options.map((option) => {
                    const isSelected = option.value === value;
                    return (
                        <Pressable
                            key={option.value}
                            role="radio"
                            aria-checked={isSelected}
                            onPress={() => onChange(option.value)}
                            className="min-h-11 justify-center active:opacity-60"
                        >
                            <View
                                className={`rounded-chip border px-3.5 py-2 ${isSelected ? "border-primary bg-primary" : "border-divider"}`}
                            >
                                <AppText variant="metaStrong" color={isSelected ? "onPrimary" : "foregroundSecondary"}>
                                    {option.label}
                                </AppText>
                            </View>
                        </Pressable>
                    );
                })}
            </ScrollView>
        </View>
    );
}
