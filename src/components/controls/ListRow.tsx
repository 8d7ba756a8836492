import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";

/** Above this system text scale, a value beside the label would break the label's words. */
const MAX_INLINE_VALUE_FONT_SCALE = 1.3;

export interface ListRowProps {
    label: string;
    onPress(): void;
    icon?: IconName;
    description?: string;
    value?: string;
    isDestructive?: boolean;
    isDisabled?: boolean;
    /** Makes the row one of a set of options, with a tick when true. */
    isSelected?: boolean;
    hasChevron?: boolean;
}

/** A tappable row of a `CardGroup`. */
export function ListRow(props: ListRowProps): ReactNode {
    const {
        label,
        onPress,
        icon,
        description,
        value,
        isDestructive,
        isDisabled,
        isSelected,
        hasChevron = true,
    } = props;
    const isOption = isSelected !== undefined;
    const isValueStacked = useWindowDimensions().fontScale > MAX_INLINE_VALUE_FONT_SCALE;
    return (
        <Pressable
            role={isOption ? "radio" : "button"}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-13 flex-row items-center gap-3 px-4 py-3 ${isDisabled ? "opacity-50" : "active:bg-divider"}`}
        >
            {icon && <Icon name={icon} color={isDestructive ? "danger" : undefined} />}
            <View className="flex-1 gap-0.5">
                <AppText color={isDestructive ? "danger" : "foreground"}>{label}</AppText>
                {value && isValueStacked ? <AppText color="foregroundSecondary">{value}</AppText> : null}
                {description ? (
                    <AppText variant="meta" color="foregroundSecondary">
                        {description}
                    </AppText>
                ) : null}
            </View>
            {value && !isValueStacked ? (
                <AppText color="foregroundSecondary" className="max-w-[45%] text-right">
                    {value}
                </AppText>
            ) : null}
            {isSelected && <Icon name="checkmark" color="primary" />}
            {hasChevron && !isOption && <Icon name="chevron-forward" size={18} />}
        </Pressable>
    );
}
