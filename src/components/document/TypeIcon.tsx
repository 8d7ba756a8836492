import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useColors } from "@/context/theme-context";
import type { SourceType } from "@/models/api";
import { TONES, type Tone } from "@/theme/tones";

const STYLES: Record<SourceType, { icon: IconName; tone: Tone }> = {
    pdf: { icon: "document-text-outline", tone: "danger" },
    doc: { icon: "document-outline", tone: "word" },
    docx: { icon: "document-outline", tone: "word" },
    txt: { icon: "reader-outline", tone: "neutral" },
    scan: { icon: "scan-outline", tone: "scan" },
};

/** A leaf-cornered page that shows a Document's file type. */
export function TypeIcon({ sourceType }: { sourceType: SourceType }): ReactNode {
    const { icon, tone } = STYLES[sourceType];
    const { foreground, background } = TONES[tone];
    return (
        <View
            className="h-15 w-12 items-center justify-center gap-1 rounded-[7px] rounded-tr-[16px]"
            style={{ backgroundColor: useColors()[background] }}
        >
            <Icon name={icon} size={20} color={foreground} />
            <AppText variant="label" color={foreground} scale={0.85} allowFontScaling={false}>
                {sourceType}
            </AppText>
        </View>
    );
}
