import type { ReactNode } from "react";
import { View } from "react-native";

import { Skeleton } from "@/components/skeletons/Skeleton";

const LINE_WIDTHS = ["100%", "94%", "62%"] as const;

/** Lines in the shape of paragraphs that are still loading. */
export function TextSkeleton({ paragraphCount = 1, label }: { paragraphCount?: number; label?: string }): ReactNode {
    return (
        <Skeleton label={label}>
            {Array.from({ length: paragraphCount }, (_, index) => (
                <View key={index} className="gap-3 py-3">
                    {LINE_WIDTHS.map((width) => (
                        <View key={width} className="h-3.5 rounded-full bg-divider" style={{ width }} />
                    ))}
                </View>
            ))}
        </Skeleton>
    );
}
