import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { MarkedText, type TextMarks } from "@/components/viewer/MarkedText";
import { getMarkedText } from "@/models/section-text";
import type { TextItem } from "@/models/viewer-items";
import type { TextVariant } from "@/theme/typography";
import { isRightToLeft } from "@/utils/text-direction";

const HEADING_VARIANTS: TextVariant[] = ["title", "subtitle"];
const INDENT_WIDTH = 16;
const MAX_INDENT_LEVEL = 4;

interface TextBlockProps {
    item: TextItem;
    marks: TextMarks;
    scale: number;
}

function CompanionText({ text, scale }: { text: string; scale: number }): ReactNode {
    return (
        <View className={`mt-1.5 border-divider ${isRightToLeft(text) ? "border-r-2 pr-3" : "border-l-2 pl-3"}`}>
            <MarkedText text={text} variant="readingSmall" color="foregroundSecondary" scale={scale} />
        </View>
    );
}

/** A heading, a paragraph or a list item with a hanging marker, and beneath it the text in the other language. */
export function TextBlock({ item: { section, companionText }, marks, scale }: TextBlockProps): ReactNode {
    const level = section.level ?? 1;
    const companion =
        companionText && companionText !== section.text ? <CompanionText text={companionText} scale={scale} /> : null;

    if (section.kind === "list") {
        const indent = (Math.min(level, MAX_INDENT_LEVEL) - 1) * INDENT_WIDTH;
        const isMirrored = isRightToLeft(section.text);
        return (
            <View
                className={`gap-2 py-1 ${isMirrored ? "flex-row-reverse" : "flex-row"}`}
                style={isMirrored ? { paddingRight: indent } : { paddingLeft: indent }}
            >
                <AppText variant="reading" color="foregroundSecondary" scale={scale} className="max-w-[35%] min-w-4">
                    {section.marker ?? "•"}
                </AppText>
                <View className="flex-1">
                    <MarkedText text={section.text} marks={marks} variant="reading" scale={scale} />
                    {companion}
                </View>
            </View>
        );
    }

    const isHeading = section.kind === "heading";
    return (
        <View className={isHeading ? "pt-4 pb-1" : "py-1.5"}>
            <MarkedText
                text={getMarkedText(section)}
                marks={isHeading ? { ...marks, termPattern: null } : marks}
                role={isHeading ? "heading" : undefined}
                variant={isHeading ? (HEADING_VARIANTS[level - 1] ?? "minorHeading") : "reading"}
                scale={scale}
            />
            {companion}
        </View>
    );
}
