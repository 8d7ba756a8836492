import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import type { MessageRecord } from "@/models/message";
import { playCompletionHaptic } from "@/utils/haptics";

/** Reads `answer` to screen readers and plays a haptic when it finishes while the screen is open. */
export function useAnswerAnnouncement(answer: MessageRecord | null): void {
    const { t } = useTranslation();
    const pendingIdRef = useRef<string | null>(null);
    useEffect(() => {
        if (answer?.status === "sent" && answer.id === pendingIdRef.current) {
            playCompletionHaptic();
            AccessibilityInfo.announceForAccessibility(t("chat.answerArrived", { text: answer.text }));
        }
        pendingIdRef.current = answer?.status === "sending" ? answer.id : null;
    }, [answer, t]);
}
