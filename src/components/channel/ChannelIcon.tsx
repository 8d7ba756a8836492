import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";

/** A stack of leaf-cornered pages, the size of a Document's `TypeIcon`. */
export function ChannelIcon(): ReactNode {
    return (
        <View className="h-15 w-12">
            <View className="absolute top-0 right-0 h-13 w-10 rounded-[7px] rounded-tr-[16px] bg-divider" />
            <View className="absolute bottom-0 left-0 h-13.5 w-10.5 items-center justify-center rounded-[7px] rounded-tr-[14px] bg-primary-container">
                <Icon name="chatbubbles-outline" size={20} color="primary" />
            </View>
        </View>
    );
}
