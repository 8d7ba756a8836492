import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/controls/TextField";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

interface PasswordFormProps {
    wasRejected: boolean;
    onSubmit(password: string): void;
}

/** Keeps the error and the button above the keyboard. */
const KEYBOARD_CLEARANCE = 110;

/** Asks for a PDF's password, which is passed on exactly as typed. */
export function PasswordForm({ wasRejected, onSubmit }: PasswordFormProps): ReactNode {
    const { t } = useTranslation();
    const [password, setPassword] = useState("");

    function submitPassword(): void {
        if (password !== "") {
            onSubmit(password);
        }
    }

    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 20, padding: 24 }}
        >
            <View className="items-center gap-2">
                <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-primary-container">
                    <Icon name="lock-closed-outline" size={28} color="primary" />
                </View>
                <AppText variant="subtitle" role="heading" className="text-center">
                    {t("add.password.title")}
                </AppText>
                <AppText variant="message" color="foregroundSecondary" className="text-center">
                    {t("add.password.message")}
                </AppText>
            </View>
            <TextField
                label={t("add.password.label")}
                error={wasRejected && password === "" ? t("add.password.wrong") : null}
                value={password}
                onChangeText={setPassword}
                onSubmitEditing={submitPassword}
                secureTextEntry
                autoFocus
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="go"
            />
            <Button label={t("add.password.submit")} isDisabled={password === ""} onPress={submitPassword} />
        </KeyboardAwareScrollView>
    );
}
