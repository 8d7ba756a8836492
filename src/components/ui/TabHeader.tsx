import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";

/** The centred small-caps title of a tab. */
export function TabHeader({ title }: { title: string }): ReactNode {
    return (
        <View className="min-h-14 items-center justify-center px-4">
            <AppText variant="tabHeader" role="heading">
                {title}
            </AppText>
        </View>
    );
}
