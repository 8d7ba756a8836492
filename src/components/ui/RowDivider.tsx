import type { ReactNode } from "react";
import { View } from "react-native";

/** The hairline between the rows of a list. */
export function RowDivider(): ReactNode {
    return <View className="mx-4 h-px bg-divider" />;
}
