import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChatHeader } from "@/components/chat/ChatHeader";
import { Conversation } from "@/components/chat/Conversation";
import { EmptyState } from "@/components/ui/EmptyState";
import { MissingScreen } from "@/components/ui/MissingScreen";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { SignInButton } from "@/components/welcome/SignInButton";
import { useSession } from "@/context/session-context";
import { useChatScope, useTurns } from "@/hooks/use-thread";

/** The chat with the Document or Channel `id`. */
export default function ChatScreen(): ReactNode {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id: string }>();
    const { status } = useSession();
    const scope = useChatScope(id);
    const turns = useTurns(id);
    const [initialKind] = useState(scope?.kind ?? "document");

    if (!scope) {
        return <MissingScreen kind={initialKind} />;
    }
    return (
        <Screen>
            <ChatHeader scope={scope} hasHistory={turns.length > 0} />
            <OfflineBanner />
            {status === "signedIn" ? (
                <Conversation key={id} scope={scope} turns={turns} />
            ) : (
                <EmptyState
                    icon="chatbubble-ellipses-outline"
                    title={t("chat.guestTitle")}
                    message={t("chat.guestMessage")}
                >
                    <SignInButton />
                </EmptyState>
            )}
        </Screen>
    );
}
