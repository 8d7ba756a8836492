import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DeleteAccountForm } from "@/components/settings/DeleteAccountForm";
import { FactRow } from "@/components/settings/FactRow";
import { AppText } from "@/components/ui/AppText";
import { CardGroup } from "@/components/ui/CardGroup";
import { MissingScreen } from "@/components/ui/MissingScreen";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAccount } from "@/hooks/use-account";

/** Keeps the button, which is beneath the focused input, above the keyboard. */
const BUTTON_CLEARANCE = 104;

/** Names what deleting the account removes, and asks for the confirmation word. */
export default function DeleteAccountScreen(): ReactNode {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const account = useAccount();
    if (!account) {
        return <MissingScreen kind="link" />;
    }
    return (
        <Screen>
            <ScreenHeader title={t("deleteAccount.title")} />
            <KeyboardAwareScrollView
                bottomOffset={BUTTON_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ gap: 20, padding: 16, paddingTop: 8, paddingBottom: bottom + 24 }}
            >
                <View className="gap-2">
                    <AppText variant="title">{t("deleteAccount.headline")}</AppText>
                    <AppText color="foregroundSecondary">
                        {t("deleteAccount.message", { email: account.email })}
                    </AppText>
                </View>
                <CardGroup>
                    <FactRow icon="documents-outline" label={t("deleteAccount.documents")} />
                    <FactRow icon="language-outline" label={t("deleteAccount.results")} />
                    <FactRow icon="chatbubbles-outline" label={t("deleteAccount.conversations")} />
                </CardGroup>
                {account.plan !== "free" && <Notice tone="warning" message={t("deleteAccount.subscription")} />}
                <DeleteAccountForm />
            </KeyboardAwareScrollView>
        </Screen>
    );
}
