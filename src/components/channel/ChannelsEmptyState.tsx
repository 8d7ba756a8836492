import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SignInButton } from "@/components/welcome/SignInButton";
import { useSession } from "@/context/session-context";
import { useMemberCandidates } from "@/hooks/use-channels";
import { MIN_MEMBER_COUNT } from "@/models/channel";

/** Explains Channels and offers the next step towards one: signing in, adding Documents or creating it. */
export function ChannelsEmptyState(): ReactNode {
    const { t } = useTranslation();
    const { status } = useSession();
    const candidateCount = useMemberCandidates().length;
    const commonProps = { icon: "chatbubbles-outline", title: t("channels.introTitle") } as const;

    if (status !== "signedIn") {
        return (
            <EmptyState {...commonProps} message={t("channels.guest")}>
                <SignInButton />
            </EmptyState>
        );
    }
    if (candidateCount < MIN_MEMBER_COUNT) {
        return (
            <EmptyState {...commonProps} message={t("channels.tooFewDocuments", { minimum: MIN_MEMBER_COUNT })}>
                <Button label={t("channels.goToLibrary")} onPress={() => router.navigate("/")} />
            </EmptyState>
        );
    }
    return (
        <EmptyState {...commonProps} message={t("channels.empty")}>
            <Button icon="add" label={t("channels.create")} onPress={() => router.push("/channels/new")} />
        </EmptyState>
    );
}
