import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { SheetHeader } from "@/components/sheets/SheetHeader";

const HEIGHT_FRACTION = 0.85;

/** The content of a sheet that holds a virtualized list, which needs a bounded height. */
export function TallSheetBody({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
    const { height } = useWindowDimensions();
    return (
        <View className="shrink" style={{ height: height * HEIGHT_FRACTION }}>
            <SheetHeader title={title} />
            {children}
        </View>
    );
}
