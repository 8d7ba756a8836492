import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { QuotaNote } from "@/components/plan/QuotaNote";
import { AppText } from "@/components/ui/AppText";
import { BottomBar } from "@/components/ui/BottomBar";
import { useMembers } from "@/hooks/use-channels";
import { useQuota } from "@/hooks/use-quota";
import { hasEnoughMembers, MIN_MEMBER_COUNT } from "@/models/channel";

interface ChannelSubmitBarProps {
    label: string;
    documentIds: string[];
    isBusy: boolean;
    onSubmit(): void;
}

function Hint({ text }: { text: string }): ReactNode {
    return (
        <AppText variant="meta" color="foregroundSecondary" className="text-center">
            {text}
        </AppText>
    );
}

/** Saves a Channel once it has enough members, and says how much quota chatting with them will use. */
export function ChannelSubmitBar({ label, documentIds, isBusy, onSubmit }: ChannelSubmitBarProps): ReactNode {
    const { t } = useTranslation();
    const isValid = hasEnoughMembers(documentIds);
    const quota = useQuota();
    const members = useMembers(documentIds);
    const usesQuota = quota !== null && members.some((member) => !member.countedInQuota);
    return (
        <BottomBar>
            <Button label={label} isDisabled={!isValid} isBusy={isBusy} onPress={onSubmit} />
            {isValid ? (
                <View>
                    <QuotaNote documentIds={documentIds} />
                    {usesQuota && <Hint text={t("channels.form.countedLater")} />}
                </View>
            ) : (
                <Hint text={t("channels.form.tooFew", { minimum: MIN_MEMBER_COUNT })} />
            )}
        </BottomBar>
    );
}
