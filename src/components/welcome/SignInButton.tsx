import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/ui/Notice";
import { useSignIn } from "@/hooks/use-sign-in";
import { NetworkError } from "@/models/errors";
import { getErrorMessage } from "@/utils/error-message";

/** Starts sign-in, and shows its failure above the button. */
export function SignInButton({ onSignedIn }: { onSignedIn?(): void }): ReactNode {
    const { t } = useTranslation();
    const { mutate, isPending, error } = useSignIn();
    return (
        <View className="gap-3">
            {error && (
                <Notice
                    tone="danger"
                    message={error instanceof NetworkError ? t("welcome.unreachable") : getErrorMessage(error)}
                />
            )}
            <Button
                label={t("welcome.signIn")}
                isBusy={isPending}
                onPress={() => mutate(undefined, { onSuccess: (isSignedIn) => isSignedIn && onSignedIn?.() })}
            />
        </View>
    );
}
