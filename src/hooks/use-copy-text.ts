import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { useOverlays } from "@/context/overlay-context";

/** Android passes clipboard and share text through a buffer of about 1 MB, at two bytes a character. */
export const MAX_INLINE_TEXT_LENGTH = 200_000;

/** Returns a function that copies text to the clipboard and confirms with a toast. */
export function useCopyText(): (text: string) => void {
    const { t } = useTranslation();
    const { showToast } = useOverlays();
    const { mutate } = useMutation({
        mutationFn: (text: string) => setStringAsync(text),
        onSuccess: () => showToast(t("common.copied")),
    });
    return (text) =>
        text.length > MAX_INLINE_TEXT_LENGTH ? showToast(t("common.tooLongToCopy"), "error") : mutate(text);
}
