import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { QuotaNote } from "@/components/plan/QuotaNote";
import { AppText } from "@/components/ui/AppText";
import { BottomBar } from "@/components/ui/BottomBar";
import { hasEnoughMembers, MIN_MEMBER_COUNT } from "@/models/channel";

interface ChannelSubmitBarProps {
    label: string;
    documentIds: string[];
    isBusy: boolean;
    onSubmit(): void;
}

/** Saves a Channel once it has enough members, and says how much quota chatting with them will use. */
export function ChannelSubmitBar({ label, documentIds, isBusy, onSubmit }: ChannelSubmitBarProps): ReactNode {
    const { t } = useTranslation();
    const isValid = hasEnoughMembers(documentIds);
    return (
        <BottomBar>
            <Button label={label} isDisabled={!isValid} isBusy={isBusy} onPress={onSubmit} />
            {isValid ? (
                <QuotaNote documentIds={documentIds} />
            ) : (
                <AppText variant="meta" color="foregroundSecondary" className="text-center">
                    {t("channels.form.tooFew", { minimum: MIN_MEMBER_COUNT })}
                </AppText>
            )}
        </BottomBar>
    );
}
