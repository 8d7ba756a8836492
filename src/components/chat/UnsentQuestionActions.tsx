import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { MessageRecord } from "@/models/message";
import { getErrorCodeMessage } from "@/utils/error-message";

interface UnsentQuestionActionsProps {
    question: MessageRecord;
    canRetry: boolean;
    onRetry(): void;
    onDiscard(): void;
}

const ACTION_CLASS_NAME = "min-h-11 min-w-11 items-end justify-center";

/** Says why a question was not sent, and offers to send or delete it. */
export function UnsentQuestionActions({
    question,
    canRetry,
    onRetry,
    onDiscard,
}: UnsentQuestionActionsProps): ReactNode {
    const { t } = useTranslation();
    const { refusalCode } = question;
    return (
        <View className="-mt-2 items-end">
            <AppText role="alert" variant="meta" color="danger" className="max-w-[85%] text-right">
                {refusalCode
                    ? t("chat.notSentBecause", { reason: getErrorCodeMessage(refusalCode) })
                    : t("chat.notSent")}
            </AppText>
            <View className="flex-row gap-4">
                <Pressable role="button" onPress={onDiscard} className={`${ACTION_CLASS_NAME} active:opacity-60`}>
                    <AppText variant="bodyStrong" color="foregroundSecondary">
                        {t("common.delete")}
                    </AppText>
                </Pressable>
                <Pressable
                    role="button"
                    disabled={!canRetry}
                    onPress={onRetry}
                    className={`${ACTION_CLASS_NAME} ${canRetry ? "active:opacity-60" : "opacity-40"}`}
                >
                    <AppText variant="bodyStrong" color="primary">
                        {t("common.retry")}
                    </AppText>
                </Pressable>
            </View>
        </View>
    );
}
