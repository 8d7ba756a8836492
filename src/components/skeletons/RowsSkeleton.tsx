import type { ReactNode } from "react";
import { View } from "react-native";

import { Skeleton } from "@/components/skeletons/Skeleton";

const TITLE_WIDTHS = ["72%", "88%", "56%", "80%"] as const;

/** Placeholders in the shape of Library rows. */
export function RowsSkeleton(): ReactNode {
    return (
        <Skeleton>
            {TITLE_WIDTHS.map((width) => (
                <View key={width} className="mx-4 flex-row items-center gap-3 border-b border-divider py-4">
                    <View className="h-15 w-12 rounded-[7px] rounded-tr-[16px] bg-divider" />
                    <View className="flex-1 gap-3">
                        <View className="h-3.5 rounded-full bg-divider" style={{ width }} />
                        <View className="h-3 w-[40%] rounded-full bg-divider" />
                    </View>
                </View>
            ))}
        </Skeleton>
    );
}
