import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";

/** A row of a `CardGroup` that states one fact and cannot be tapped. */
export function FactRow({ icon, label, value }: { icon: IconName; label: string; value?: string }): ReactNode {
    return (
        <View accessible className="min-h-13 flex-row items-center gap-3 px-4 py-3">
            <Icon name={icon} />
            <AppText className="flex-1">{label}</AppText>
            {value ? (
                <AppText color="foregroundSecondary" className="max-w-[45%] text-right">
                    {value}
                </AppText>
            ) : null}
        </View>
    );
}
