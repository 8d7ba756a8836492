import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChannelSubmitBar } from "@/components/channel/ChannelSubmitBar";
import { MemberPicker } from "@/components/channel/MemberPicker";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useEditChannel, useMembers } from "@/hooks/use-channels";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import type { ChannelRecord } from "@/models/channel";
import { goBack } from "@/utils/navigation";

/** The form that replaces the members of `channel`. */
export function MemberEditor({ channel }: { channel: ChannelRecord }): ReactNode {
    const { t } = useTranslation();
    const [selectedIds, setSelectedIds] = useState(channel.documentIds);
    // A selected Document can be deleted on another phone while the form is open.
    const documentIds = useMembers(selectedIds).map((document) => document.id);
    const { mutate, isPending } = useEditChannel(channel.id);
    const hasChanges =
        selectedIds.length !== channel.documentIds.length ||
        selectedIds.some((id) => !channel.documentIds.includes(id));
    const markSaved = useDiscardGuard(hasChanges);

    function saveMembers(): void {
        mutate(
            { documentIds },
            {
                onSuccess() {
                    markSaved();
                    goBack();
                },
            },
        );
    }

    return (
        <Screen>
            <ScreenHeader
                title={t("channels.editMembers")}
                subtitle={t("channels.form.selectedCount", { count: documentIds.length })}
            />
            <MemberPicker selectedIds={documentIds} onChange={setSelectedIds} />
            <ChannelSubmitBar
                label={t("common.save")}
                documentIds={documentIds}
                isBusy={isPending}
                onSubmit={saveMembers}
            />
        </Screen>
    );
}
