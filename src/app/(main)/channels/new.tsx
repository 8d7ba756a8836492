import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { NewChannelForm } from "@/components/channel/NewChannelForm";
import { useSession } from "@/context/session-context";

/** Creates a Channel. A guest who follows a link here gets the Channels tab, which asks them to sign in. */
export default function NewChannelScreen(): ReactNode {
    return useSession().status === "signedIn" ? <NewChannelForm /> : <Redirect href="/channels" />;
}
