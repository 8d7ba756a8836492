import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChannelSubmitBar } from "@/components/channel/ChannelSubmitBar";
import { MemberPicker } from "@/components/channel/MemberPicker";
import { TextField } from "@/components/controls/TextField";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useCreateChannel, useMembers } from "@/hooks/use-channels";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { MAX_CHANNEL_NAME_LENGTH, type ChannelRecord } from "@/models/channel";
import type { DocumentRecord } from "@/models/document";

/** The form that names a new Channel and picks its members. */
export function NewChannelForm(): ReactNode {
    const { t } = useTranslation();
    const [name, setName] = useState("");
    const [selectedIds, setSelectedIds] = useState<string[]>([]);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const listRef = useRef<FlashListRef<DocumentRecord>>(null);
    // A selected Document can be deleted on another phone while the form is open.
    const documentIds = useMembers(selectedIds).map((document) => document.id);
    const { mutate, isPending } = useCreateChannel();
    const trimmedName = name.trim();
    const markSaved = useDiscardGuard(trimmedName !== "" || documentIds.length > 0);

    function openChannel({ id }: ChannelRecord): void {
        markSaved();
        router.replace({ pathname: "/channels/[id]", params: { id } });
    }

    function createChannel(): void {
        if (trimmedName === "") {
            setIsSubmitted(true);
            listRef.current?.scrollToTop({ animated: false });
            return;
        }
        mutate({ name: trimmedName, documentIds }, { onSuccess: openChannel });
    }

    return (
        <Screen>
            <ScreenHeader
                title={t("channels.create")}
                subtitle={t("channels.form.selectedCount", { count: documentIds.length })}
            />
            <MemberPicker listRef={listRef} selectedIds={documentIds} onChange={setSelectedIds}>
                <TextField
                    label={t("channels.form.name")}
                    placeholder={t("channels.form.namePlaceholder")}
                    value={name}
                    onChangeText={setName}
                    maxLength={MAX_CHANNEL_NAME_LENGTH}
                    returnKeyType="done"
                    error={isSubmitted && trimmedName === "" ? t("channels.form.nameMissing") : null}
                />
            </MemberPicker>
            <ChannelSubmitBar
                label={t("channels.form.submit")}
                documentIds={documentIds}
                isBusy={isPending}
                onSubmit={createChannel}
            />
        </Screen>
    );
}
