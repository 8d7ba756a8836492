import type { ReactNode } from "react";

import { ListRow, type ListRowProps } from "@/components/controls/ListRow";
import { SheetBody } from "@/components/sheets/SheetBody";
import { CardGroup } from "@/components/ui/CardGroup";

export interface MenuOptions {
    title: string;
    items: ListRowProps[];
}

/** A list of actions; choosing one closes the sheet first. */
export function MenuSheet({ title, items, onClose }: MenuOptions & { onClose(): void }): ReactNode {
    return (
        <SheetBody title={title}>
            <CardGroup>
                {items.map((item) => (
                    <ListRow
                        key={item.label}
                        hasChevron={false}
                        {...item}
                        onPress={() => {
                            onClose();
                            item.onPress();
                        }}
                    />
                ))}
            </CardGroup>
        </SheetBody>
    );
}
