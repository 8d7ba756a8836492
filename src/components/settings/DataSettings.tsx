import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/controls/ListRow";
import { CardGroup } from "@/components/ui/CardGroup";
import { useAccount } from "@/hooks/use-account";
import { useSignOut } from "@/hooks/use-account-actions";

/** The privacy statement and, for an account, sign-out and deletion. */
export function DataSettings(): ReactNode {
    const { t } = useTranslation();
    const account = useAccount();
    const signOut = useSignOut();
    return (
        <View className="gap-3">
            <CardGroup label={t("settings.data")}>
                <ListRow
                    icon="shield-checkmark-outline"
                    label={t("privacy.title")}
                    onPress={() => router.push("/settings/privacy")}
                />
                {account && (
                    <ListRow
                        icon="log-out-outline"
                        label={t("settings.signOut")}
                        hasChevron={false}
                        onPress={signOut}
                    />
                )}
            </CardGroup>
            {account && (
                <CardGroup>
                    <ListRow
                        icon="trash-outline"
                        label={t("settings.deleteAccount")}
                        isDestructive
                        onPress={() => router.push("/settings/delete-account")}
                    />
                </CardGroup>
            )}
        </View>
    );
}
