import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { TextAction } from "@/components/controls/TextAction";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useProgressAnnouncement } from "@/hooks/use-announcement";
import { useIsOnline } from "@/hooks/use-is-online";
import { useResultState, type ResultState } from "@/hooks/use-result-polling";
import { useRetryResult, useStopResult } from "@/hooks/use-results";
import { getResultProgress, type ResultRecord } from "@/models/result";
import { playCompletionHaptic } from "@/utils/haptics";
import { getProgressLabel } from "@/utils/result-labels";

function useCompletionFeedback(state: ResultState): void {
    const { t } = useTranslation();
    const previousStateRef = useRef(state);
    useEffect(() => {
        if (previousStateRef.current !== "done" && state === "done") {
            playCompletionHaptic();
            AccessibilityInfo.announceForAccessibility(t("result.finished"));
        }
        previousStateRef.current = state;
    }, [state, t]);
}

function Progress({ result }: { result: ResultRecord }): ReactNode {
    const { t } = useTranslation();
    const stop = useStopResult(result.id);
    const label = getProgressLabel(result);
    useProgressAnnouncement(label, getResultProgress(result));
    return (
        <View className="px-5 pb-2">
            <View className="flex-row items-center">
                <AppText variant="meta" color="foregroundSecondary" className="flex-1">
                    {label}
                </AppText>
                <TextAction label={t("result.stop")} isDisabled={stop.isPending} onPress={stop.mutate} />
            </View>
            <ProgressBar fraction={getResultProgress(result)} label={label} />
        </View>
    );
}

function Failure({ result, isInterrupted }: { result: ResultRecord; isInterrupted: boolean }): ReactNode {
    const { t } = useTranslation();
    const retry = useRetryResult(result.id);
    const isOnline = useIsOnline();
    const isStopped = result.errorCode === "cancelled";
    const reason = isInterrupted ? t("result.connectionLost") : t(`errors.ai.${result.errorCode ?? "internal_error"}`);
    const hasPartialContent = result.kind === "translation" && result.completedCount > 0;
    return (
        <View className="px-4 py-2">
            <Notice
                tone={isStopped ? "neutral" : "danger"}
                message={
                    hasPartialContent
                        ? t("result.partialKept", { reason, position: result.completedCount, total: result.totalCount })
                        : reason
                }
                action={{
                    label: t(isStopped ? "result.resume" : "common.retry"),
                    isDisabled: retry.isPending || !isOnline,
                    onPress: () => retry.mutate(),
                }}
            />
        </View>
    );
}

/** Shows a running Result's progress with Stop, a failed one's cause with Retry, and nothing for a finished one. */
export function ResultStatus({ result }: { result: ResultRecord }): ReactNode {
    const state = useResultState(result);
    useCompletionFeedback(state);
    if (state === "done") {
        return null;
    }
    return state === "active" ? (
        <Progress result={result} />
    ) : (
        <Failure result={result} isInterrupted={state === "interrupted"} />
    );
}
