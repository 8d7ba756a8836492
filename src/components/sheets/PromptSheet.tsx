import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/controls/TextField";
import { SheetBody } from "@/components/sheets/SheetBody";

export interface PromptOptions {
    title: string;
    message?: string;
    label: string;
    initialValue: string;
    maxLength: number;
    submitLabel?: string;
}

/** Asks for one line of text that must not be empty. */
export function PromptSheet(props: PromptOptions & { onSubmit(value: string): void }): ReactNode {
    const { title, message, label, initialValue, maxLength, submitLabel, onSubmit } = props;
    const { t } = useTranslation();
    const [value, setValue] = useState(initialValue);
    const trimmedValue = value.trim();

    function submitValue(): void {
        if (trimmedValue !== "") {
            onSubmit(trimmedValue);
        }
    }

    return (
        <SheetBody title={title} message={message}>
            <TextField
                label={label}
                value={value}
                onChangeText={setValue}
                onSubmitEditing={submitValue}
                maxLength={maxLength}
                autoFocus
                selectTextOnFocus
                returnKeyType="done"
            />
            <Button label={submitLabel ?? t("common.save")} isDisabled={trimmedValue === ""} onPress={submitValue} />
        </SheetBody>
    );
}
