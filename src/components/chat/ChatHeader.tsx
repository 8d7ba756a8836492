import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/controls/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useDialogs } from "@/hooks/use-dialogs";
import { useIsOnline } from "@/hooks/use-is-online";
import { useClearThread } from "@/hooks/use-thread";
import type { ChatScope } from "@/models/message";

/** Names the chat's Document or Channel, with a menu that clears the history once there is any. */
export function ChatHeader({ scope, hasHistory }: { scope: ChatScope; hasHistory: boolean }): ReactNode {
    const { t } = useTranslation();
    const { showMenu } = useDialogs();
    const isOnline = useIsOnline();
    const clearThread = useClearThread(scope.id);
    const isChannel = scope.kind === "channel";

    function showActions(): void {
        showMenu({
            title: scope.title,
            items: [
                {
                    icon: "trash-outline",
                    label: t("chat.clear"),
                    description: isOnline ? undefined : t("common.needsInternet"),
                    isDestructive: true,
                    isDisabled: !isOnline,
                    onPress: clearThread,
                },
            ],
        });
    }

    return (
        <ScreenHeader
            hasDivider={hasHistory}
            title={scope.title}
            subtitle={isChannel ? t("channels.documentCount", { count: scope.documentIds.length }) : t("chat.title")}
        >
            {hasHistory && <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={showActions} />}
        </ScreenHeader>
    );
}
