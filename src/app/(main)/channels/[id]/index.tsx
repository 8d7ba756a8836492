import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ChannelDetail } from "@/components/channel/ChannelDetail";
import { MissingScreen } from "@/components/ui/MissingScreen";
import { useChannel } from "@/hooks/use-channels";

/** A Channel with its members. */
export default function ChannelScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const channel = useChannel(id);
    return channel ? <ChannelDetail channel={channel} /> : <MissingScreen kind="channel" />;
}
