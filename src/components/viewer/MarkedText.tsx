import type { ReactNode } from "react";
import { Text, type TextStyle } from "react-native";

import { AppText, type AppTextProps } from "@/components/ui/AppText";
import { useColors } from "@/context/theme-context";
import { getDirectionStyle } from "@/utils/text-direction";
import { findPatternRanges, splitIntoRuns } from "@/utils/text-runs";
import { findRanges } from "@/utils/text-search";

/** What to mark in an item's text. A query takes precedence over terms. */
export interface TextMarks {
    query?: string;
    /** Draws the matches of `query` in the stronger colour. */
    isActive?: boolean;
    termPattern?: RegExp | null;
}

interface MarkedTextProps extends Omit<AppTextProps, "children"> {
    text: string;
    marks?: TextMarks;
}

/** Selectable document text in its own direction, with matches highlighted or glossary terms underlined. */
export function MarkedText({ text, marks = {}, style, ...props }: MarkedTextProps): ReactNode {
    const colors = useColors();
    const { query, isActive, termPattern } = marks;
    const termRanges = termPattern ? findPatternRanges(text, termPattern) : [];
    const runs = splitIntoRuns(text, query ? findRanges(text, query) : termRanges);
    const markStyle: TextStyle = query
        ? { backgroundColor: isActive ? colors.activeHighlight : colors.highlight }
        : { textDecorationLine: "underline", textDecorationStyle: "dotted", textDecorationColor: colors.primary };
    return (
        // Selectable text takes focus on Android; the key stops a recycled row from inheriting it.
        <AppText key={text} selectable {...props} style={[getDirectionStyle(text), style]}>
            {runs.map((run, index) =>
                run.isMarked ? (
                    <Text key={index} testID={query ? "highlight" : undefined} style={markStyle}>
                        {run.text}
                    </Text>
                ) : (
                    run.text
                ),
            )}
        </AppText>
    );
}
