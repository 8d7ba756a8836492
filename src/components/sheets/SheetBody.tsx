import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";

import { SheetHeader } from "@/components/sheets/SheetHeader";
import { AppText } from "@/components/ui/AppText";

/** The usual content of a sheet: a title, an optional message and scrolling `children`. */
export function SheetBody({
    title,
    message,
    children,
}: PropsWithChildren<{ title: string; message?: string }>): ReactNode {
    return (
        <>
            <SheetHeader title={title} />
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ gap: 16, paddingHorizontal: 20, paddingBottom: 16 }}
            >
                {message ? <AppText color="foregroundSecondary">{message}</AppText> : null}
                {children}
            </ScrollView>
        </>
    );
}
