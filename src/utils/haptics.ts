import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** Plays the light haptic that marks finished work. */
export function playCompletionHaptic(): void {
    notificationAsync(NotificationFeedbackType.Success).catch((error: unknown) => console.warn("Haptic failed", error));
}
