import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { ChannelIcon } from "@/components/channel/ChannelIcon";
import { MemberRow } from "@/components/channel/MemberRow";
import { RowDivider } from "@/components/ui/RowDivider";
import { TooFewMembersNotice } from "@/components/channel/TooFewMembersNotice";
import { TextAction } from "@/components/controls/TextAction";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { QuotaNote } from "@/components/plan/QuotaNote";
import { AppText } from "@/components/ui/AppText";
import { BottomBar } from "@/components/ui/BottomBar";
import { GroupLabel } from "@/components/ui/GroupLabel";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { openMemberEditor, useChannelMenu } from "@/hooks/use-channel-menu";
import { useMembers } from "@/hooks/use-channels";
import { useTurns } from "@/hooks/use-thread";
import { hasEnoughMembers, type ChannelRecord } from "@/models/channel";
import { joinMetadata } from "@/utils/format";
import { goBack } from "@/utils/navigation";

/** A Channel with its members and the way into its chat. */
export function ChannelDetail({ channel }: { channel: ChannelRecord }): ReactNode {
    const { t } = useTranslation();
    const { id, name, documentIds } = channel;
    const members = useMembers(documentIds);
    const hasHistory = useTurns(id).length > 0;
    const showMenu = useChannelMenu(channel, goBack);
    const canChat = hasEnoughMembers(documentIds);
    const pageCount = members.reduce((sum, member) => sum + member.pageCount, 0);
    const openChat = (): void => router.push({ pathname: "/threads/[id]", params: { id } });

    return (
        <Screen>
            <ScreenHeader>
                <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={showMenu} />
            </ScreenHeader>
            <OfflineBanner />
            <ScrollView>
                <View className="gap-4 px-4 pt-1">
                    <View className="flex-row items-center gap-3">
                        <ChannelIcon />
                        <View className="flex-1">
                            <AppText variant="title" role="heading">
                                {name}
                            </AppText>
                            <AppText variant="meta" color="foregroundSecondary">
                                {joinMetadata([
                                    t("channels.documentCount", { count: documentIds.length }),
                                    pageCount > 0 && t("common.pageCount", { count: pageCount }),
                                ])}
                            </AppText>
                        </View>
                    </View>
                    {!canChat && <TooFewMembersNotice channelId={id} />}
                    <View className="flex-row items-center justify-between">
                        <GroupLabel>{t("channels.members")}</GroupLabel>
                        <TextAction
                            label={t("channels.edit")}
                            spokenLabel={t("channels.editMembers")}
                            onPress={() => openMemberEditor(id)}
                        />
                    </View>
                </View>
                {members.map((member, index) => (
                    <Fragment key={member.id}>
                        {index > 0 && <RowDivider />}
                        <MemberRow
                            document={member}
                            onPress={() => router.push({ pathname: "/documents/[id]", params: { id: member.id } })}
                        />
                    </Fragment>
                ))}
            </ScrollView>
            <BottomBar>
                <Button
                    icon="chatbubble-ellipses-outline"
                    label={t("channels.chat")}
                    isDisabled={!canChat}
                    onPress={openChat}
                />
                {canChat && <QuotaNote documentIds={documentIds} />}
                {!canChat && hasHistory && (
                    <Button variant="text" label={t("channels.readHistory")} onPress={openChat} />
                )}
            </BottomBar>
        </Screen>
    );
}
