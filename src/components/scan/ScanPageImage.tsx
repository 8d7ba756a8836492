import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";

import { useScanPageUri } from "@/hooks/use-scan-draft";

interface ScanPageImageProps {
    pageId: string;
    resizeMode: "contain" | "cover";
}

/** Fills its parent, which carries the accessibility label, with a draft page's photo. */
export function ScanPageImage({ pageId, resizeMode }: ScanPageImageProps): ReactNode {
    const uri = useScanPageUri(pageId);
    if (!uri) {
        return null;
    }
    // Without `resizeMethod`, Android decodes every thumbnail at full size.
    return (
        <Image
            aria-hidden
            source={{ uri }}
            resizeMode={resizeMode}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
        />
    );
}
