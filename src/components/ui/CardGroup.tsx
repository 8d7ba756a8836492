import { Children, Fragment, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { GroupLabel } from "@/components/ui/GroupLabel";
import { RowDivider } from "@/components/ui/RowDivider";

/** A card whose children are rows divided by hairlines, under an optional label. */
export function CardGroup({ label, children }: PropsWithChildren<{ label?: string }>): ReactNode {
    return (
        <View className="gap-2">
            {label ? <GroupLabel>{label}</GroupLabel> : null}
            <View className="overflow-hidden rounded-card bg-surface">
                {Children.toArray(children).map((row, index) => (
                    <Fragment key={index}>
                        {index > 0 && <RowDivider />}
                        {row}
                    </Fragment>
                ))}
            </View>
        </View>
    );
}
