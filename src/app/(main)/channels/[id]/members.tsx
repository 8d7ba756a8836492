import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MemberEditor } from "@/components/channel/MemberEditor";
import { MissingScreen } from "@/components/ui/MissingScreen";
import { useChannel } from "@/hooks/use-channels";

/** Edits the members of a Channel. */
export default function ChannelMembersScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const channel = useChannel(id);
    return channel ? <MemberEditor channel={channel} /> : <MissingScreen kind="channel" />;
}
