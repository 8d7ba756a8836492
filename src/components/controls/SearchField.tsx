import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppTextInput } from "@/components/controls/AppTextInput";
import { IconButton } from "@/components/controls/IconButton";
import { Icon } from "@/components/ui/Icon";

interface SearchFieldProps {
    label: string;
    value: string;
    onChange(value: string): void;
    onSubmit?(): void;
    autoFocus?: boolean;
}

/** A search input with a button that clears it. */
export function SearchField({ label, value, onChange, onSubmit, autoFocus }: SearchFieldProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center rounded-card bg-surface pl-3.5">
            <Icon name="search-outline" size={20} />
            <AppTextInput
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChange}
                onSubmitEditing={onSubmit}
                autoFocus={autoFocus}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                style={{ flex: 1, paddingHorizontal: 10 }}
            />
            {value !== "" && (
                <IconButton
                    icon="close-circle"
                    size={18}
                    label={t("common.clearSearch")}
                    onPress={() => onChange("")}
                />
            )}
        </View>
    );
}
