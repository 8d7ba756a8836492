import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDeleteChannel, useRenameChannel } from "@/hooks/use-channels";
import { useDialogs } from "@/hooks/use-dialogs";
import type { ChannelRecord } from "@/models/channel";

/** Opens the screen that edits the members of `channelId`. */
export function openMemberEditor(channelId: string): void {
    router.push({ pathname: "/channels/[id]/members", params: { id: channelId } });
}

/** Returns a function that shows a Channel's actions; `onDelete` runs once its deletion is confirmed. */
export function useChannelMenu(channel: ChannelRecord, onDelete?: () => void): () => void {
    const { t } = useTranslation();
    const { showMenu } = useDialogs();
    const renameChannel = useRenameChannel(channel);
    const deleteChannel = useDeleteChannel(channel);
    return () =>
        showMenu({
            title: channel.name,
            items: [
                { icon: "create-outline", label: t("channels.rename"), onPress: renameChannel },
                {
                    icon: "documents-outline",
                    label: t("channels.editMembers"),
                    onPress: () => openMemberEditor(channel.id),
                },
                {
                    icon: "trash-outline",
                    label: t("channels.delete"),
                    isDestructive: true,
                    onPress: () => deleteChannel(onDelete),
                },
            ],
        });
}
