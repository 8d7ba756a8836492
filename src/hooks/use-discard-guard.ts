import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useDialogs } from "@/hooks/use-dialogs";

/** Asks before the screen closes while `hasChanges`. Call the returned function once they are saved. */
export function useDiscardGuard(hasChanges: boolean): () => void {
    const { t } = useTranslation();
    const { confirm } = useDialogs();
    const navigation = useNavigation();
    const isSavedRef = useRef(false);
    usePreventRemove(hasChanges, async ({ data }) => {
        const options = {
            title: t("channels.form.discardTitle"),
            message: t("channels.form.discardMessage"),
            confirmLabel: t("channels.form.discard"),
        };
        if (isSavedRef.current || (await confirm(options))) {
            navigation.dispatch(data.action);
        }
    });
    return () => {
        isSavedRef.current = true;
    };
}
