import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { IncomingFileNotice } from "@/components/add/IncomingFileNotice";
import { Button } from "@/components/controls/Button";
import { AppText } from "@/components/ui/AppText";
import { BottomBar } from "@/components/ui/BottomBar";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Logo } from "@/components/welcome/Logo";
import { SignInButton } from "@/components/welcome/SignInButton";
import { WelcomeIllustration } from "@/components/welcome/WelcomeIllustration";
import { WelcomeSteps } from "@/components/welcome/WelcomeSteps";
import { useSession, useSessionManager } from "@/context/session-context";

/** Explains the app and offers sign-in or guest mode. */
export default function WelcomeScreen(): ReactNode {
    const { t } = useTranslation();
    const { endReason } = useSession();
    const manager = useSessionManager();
    const continueAsGuest = useMutation({ mutationFn: () => manager.continueAsGuest() });
    return (
        <Screen>
            <ScrollView contentContainerStyle={{ flexGrow: 1, gap: 20, padding: 16 }}>
                <Logo />
                <View className="grow justify-center gap-6 px-1">
                    <WelcomeIllustration />
                    <AppText variant="display" role="heading" maxFontSizeMultiplier={1.4}>
                        {t("welcome.headline")}
                    </AppText>
                    <WelcomeSteps />
                </View>
            </ScrollView>
            <BottomBar>
                <IncomingFileNotice />
                {(endReason === "expired" || endReason === "deleted") && <Notice message={t(`welcome.${endReason}`)} />}
                <SignInButton />
                <Button variant="text" label={t("welcome.continueAsGuest")} onPress={continueAsGuest.mutate} />
            </BottomBar>
        </Screen>
    );
}
