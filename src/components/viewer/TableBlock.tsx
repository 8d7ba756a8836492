import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { MarkedText, type TextMarks } from "@/components/viewer/MarkedText";
import type { TableItem, TableRow } from "@/models/viewer-items";

interface TableBlockProps {
    item: TableItem;
    marks: TextMarks;
    scale: number;
}

function Row({ row, item: { layout, rows }, marks, scale }: TableBlockProps & { row: TableRow }): ReactNode {
    const { fontScale } = useWindowDimensions();
    const isHeader = row.index === 0;
    const startsGrid = isHeader || (layout.isWide && row === rows[0]);
    return (
        <View
            className={`flex-row border-b border-l border-divider ${startsGrid ? "mt-2 border-t" : ""} ${isHeader ? "bg-surface" : ""}`}
        >
            {layout.columnWidths.map((width, columnIndex) => {
                const text = row.cells[columnIndex] ?? "";
                const companionText = row.companionCells?.[columnIndex];
                return (
                    <View
                        key={columnIndex}
                        className="gap-0.5 border-r border-divider px-2.5 py-2"
                        style={{ width: width * scale * fontScale, flexShrink: layout.isWide ? 0 : 1 }}
                    >
                        <MarkedText
                            text={text}
                            marks={marks}
                            variant={isHeader ? "cellStrong" : "cell"}
                            scale={scale}
                        />
                        {companionText && companionText !== text ? (
                            <MarkedText text={companionText} variant="meta" color="foregroundSecondary" scale={scale} />
                        ) : null}
                    </View>
                );
            })}
        </View>
    );
}

/** One row of a table that fits the screen, or a block of rows of one that scrolls sideways. */
export function TableBlock(props: TableBlockProps): ReactNode {
    const { item } = props;
    const rows = item.rows.map((row, index) => <Row key={index} row={row} {...props} />);
    if (!item.layout.isWide) {
        return <View className={item.isLast ? "pb-3" : ""}>{rows}</View>;
    }
    return (
        // The key resets the scroll offset when the list recycles this view for another block.
        <ScrollView key={item.key} horizontal focusable persistentScrollbar style={{ marginHorizontal: -20 }}>
            <View className="px-5 pb-3">{rows}</View>
        </ScrollView>
    );
}
