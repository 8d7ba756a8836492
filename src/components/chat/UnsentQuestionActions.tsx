import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TextAction } from "@/components/controls/TextAction";
import { AppText } from "@/components/ui/AppText";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { MessageRecord } from "@/models/message";
import { getErrorCodeMessage } from "@/utils/error-message";

interface UnsentQuestionActionsProps {
    question: MessageRecord;
    canRetry: boolean;
    onRetry(): void;
    onDiscard(): void;
}

function describeFailure({ refusalCode }: MessageRecord): string {
    if (!refusalCode) {
        return t("chat.notSent");
    }
    // A Channel can exceed a quota that is not used up, which the general message would claim.
    const reason = refusalCode === "quota_exceeded" ? t("chat.quotaExceeded") : getErrorCodeMessage(refusalCode);
    return t("chat.notSentBecause", { reason });
}

/** Says why a question was not sent, and offers to send or delete it. */
export function UnsentQuestionActions(props: UnsentQuestionActionsProps): ReactNode {
    const { question, canRetry, onRetry, onDiscard } = props;
    const message = describeFailure(question);
    useAnnouncement(message);
    return (
        <View className="-mt-4 flex-row flex-wrap items-center justify-end gap-x-4">
            <AppText
                role="alert"
                variant="meta"
                color="danger"
                className={`text-right ${question.refusalCode ? "w-full pt-2" : ""}`}
            >
                {message}
            </AppText>
            <TextAction label={t("common.delete")} color="foregroundSecondary" onPress={onDiscard} />
            <TextAction label={t("common.retry")} isDisabled={!canRetry} onPress={onRetry} />
        </View>
    );
}
