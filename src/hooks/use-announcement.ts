import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

const PROGRESS_STEP_COUNT = 4;

/** Makes VoiceOver and TalkBack read `message` whenever it changes. On a phone, `role="alert"` alone is silent. */
export function useAnnouncement(message: string | null | undefined): void {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}

/** Announces `label` once for each quarter of `fraction`. */
export function useProgressAnnouncement(label: string, fraction: number): void {
    const step = Math.floor(fraction * PROGRESS_STEP_COUNT);
    const [announced, setAnnounced] = useState({ step, label });
    if (announced.step !== step) {
        setAnnounced({ step, label });
    }
    useAnnouncement(announced.label);
}
