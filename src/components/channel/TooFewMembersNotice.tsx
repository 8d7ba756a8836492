import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { openMemberEditor } from "@/hooks/use-channel-menu";
import { MIN_MEMBER_COUNT } from "@/models/channel";

/** Warns that a Channel has too few Documents to chat, and leads to its member editor. */
export function TooFewMembersNotice({ channelId }: { channelId: string }): ReactNode {
    const { t } = useTranslation();
    return (
        <Notice
            tone="warning"
            message={t("channels.tooSmall", { minimum: MIN_MEMBER_COUNT })}
            action={{ label: t("channels.addDocuments"), onPress: () => openMemberEditor(channelId) }}
        />
    );
}
