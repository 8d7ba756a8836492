import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/controls/TextField";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { useDeleteAccount } from "@/hooks/use-account-actions";
import { useIsOnline } from "@/hooks/use-is-online";
import { getErrorMessage } from "@/utils/error-message";

/** The same in every interface language. */
const CONFIRMATION_WORD = "DELETE";

/** Deletes the account once the confirmation word is typed. The keyboard's Done key only checks the word. */
export function DeleteAccountForm(): ReactNode {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { mutate, isPending, error } = useDeleteAccount();
    const [text, setText] = useState("");
    const [isMismatchShown, setIsMismatchShown] = useState(false);
    const isConfirmed = text.trim() === CONFIRMATION_WORD;

    function changeText(newText: string): void {
        setText(newText);
        setIsMismatchShown(false);
    }

    return (
        <View className="gap-3">
            <TextField
                label={t("deleteAccount.inputLabel", { word: CONFIRMATION_WORD })}
                error={isMismatchShown ? t("deleteAccount.mismatch", { word: CONFIRMATION_WORD }) : null}
                value={text}
                onChangeText={changeText}
                onSubmitEditing={() => setIsMismatchShown(!isConfirmed)}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="done"
            />
            {error && <Notice tone="danger" message={getErrorMessage(error)} />}
            <Button
                variant="danger"
                label={t("deleteAccount.confirm")}
                isBusy={isPending}
                isDisabled={!isConfirmed || !isOnline}
                onPress={mutate}
            />
            {!isOnline && (
                <AppText variant="meta" color="foregroundSecondary" className="text-center">
                    {t("common.needsInternet")}
                </AppText>
            )}
        </View>
    );
}
