import type { ReactNode } from "react";
import { View } from "react-native";

interface ProgressBarProps {
    /** From 0 to 1. */
    fraction: number;
    label: string;
    height?: number;
}

/** A determinate progress bar. */
export function ProgressBar({ fraction, label, height = 4 }: ProgressBarProps): ReactNode {
    const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="overflow-hidden rounded-full bg-divider"
            style={{ height }}
        >
            <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
        </View>
    );
}
