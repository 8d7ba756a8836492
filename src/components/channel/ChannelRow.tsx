import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ChannelIcon } from "@/components/channel/ChannelIcon";
import { IconButton } from "@/components/controls/IconButton";
import { SwipeToDelete } from "@/components/controls/SwipeToDelete";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { useChannelMenu } from "@/hooks/use-channel-menu";
import { useDeleteChannel, useMembers } from "@/hooks/use-channels";
import { useCurrentDate } from "@/hooks/use-current-date";
import { hasEnoughMembers, type ChannelRecord } from "@/models/channel";
import { formatRecentDate, joinMetadata } from "@/utils/format";

/** A Channel in the list, with its Document count and titles. */
export function ChannelRow({ channel }: { channel: ChannelRecord }): ReactNode {
    const { t } = useTranslation();
    const now = useCurrentDate();
    const { id, name, documentIds, createdAt } = channel;
    const members = useMembers(documentIds);
    const showMenu = useChannelMenu(channel);
    const deleteChannel = useDeleteChannel(channel);
    return (
        <SwipeToDelete onDelete={() => deleteChannel()}>
            {(isSwiping) => (
                <View className="flex-row items-center bg-canvas pr-1">
                    <Pressable
                        role="button"
                        disabled={isSwiping}
                        onPress={() => router.push({ pathname: "/channels/[id]", params: { id } })}
                        onLongPress={showMenu}
                        className="flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-60"
                    >
                        <ChannelIcon />
                        <View className="flex-1 gap-0.5">
                            <AppText variant="rowTitle" numberOfLines={2} style={{ textAlign: "left" }}>
                                {name}
                            </AppText>
                            <AppText variant="meta" color="foregroundSecondary">
                                {joinMetadata([
                                    t("channels.documentCount", { count: documentIds.length }),
                                    formatRecentDate(createdAt, now),
                                ])}
                            </AppText>
                            {hasEnoughMembers(documentIds) ? (
                                <AppText variant="meta" color="foregroundSecondary" numberOfLines={1}>
                                    {members.map((member) => member.title).join(t("chat.titleSeparator"))}
                                </AppText>
                            ) : (
                                <View className="flex-row pt-0.5">
                                    <Badge tone="warning" label={t("channels.chatPaused")} />
                                </View>
                            )}
                        </View>
                    </Pressable>
                    <IconButton
                        icon="ellipsis-horizontal"
                        size={20}
                        label={t("channels.actions", { name })}
                        onPress={showMenu}
                    />
                </View>
            )}
        </SwipeToDelete>
    );
}
