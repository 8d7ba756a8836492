import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { SheetBody } from "@/components/sheets/SheetBody";

export interface ConfirmOptions {
    title: string;
    /** Names what is lost. */
    message: string;
    confirmLabel: string;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
    title,
    message,
    confirmLabel,
    onAnswer,
}: ConfirmOptions & { onAnswer(isConfirmed: boolean): void }): ReactNode {
    const { t } = useTranslation();
    return (
        <SheetBody title={title} message={message}>
            <View className="gap-1">
                <Button variant="danger" label={confirmLabel} onPress={() => onAnswer(true)} />
                <Button variant="text" label={t("common.cancel")} onPress={() => onAnswer(false)} />
            </View>
        </SheetBody>
    );
}
