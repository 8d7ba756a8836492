import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChannelRow } from "@/components/channel/ChannelRow";
import { ChannelsEmptyState } from "@/components/channel/ChannelsEmptyState";
import { RowDivider } from "@/components/ui/RowDivider";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/controls/FloatingButton";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useChannels } from "@/hooks/use-channels";
import { useRefresh } from "@/hooks/use-sync";

/** The Channels tab. */
export default function ChannelsScreen(): ReactNode {
    const { t } = useTranslation();
    const channels = useChannels();
    const refreshProps = useRefresh();
    return (
        <Screen>
            <TabHeader title={t("tabs.channels")} />
            <OfflineBanner />
            {channels.length === 0 ? (
                <ChannelsEmptyState />
            ) : (
                <>
                    <FlashList
                        {...refreshProps}
                        data={channels}
                        keyExtractor={(channel) => channel.id}
                        renderItem={({ item }) => <ChannelRow channel={item} />}
                        ItemSeparatorComponent={RowDivider}
                        // Otherwise a new Channel is inserted above the viewport.
                        maintainVisibleContentPosition={{ disabled: true }}
                        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
                    />
                    <FloatingButton label={t("channels.create")} onPress={() => router.push("/channels/new")} />
                </>
            )}
        </Screen>
    );
}
