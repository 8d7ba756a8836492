import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getData } from "@/api/client";
import { useSession, useSessionManager } from "@/context/session-context";
import { useDialogs } from "@/hooks/use-dialogs";
import type { LanguageCode } from "@/models/api";
import { needsChannelUpload } from "@/models/channel";
import { isUnsent } from "@/models/message";
import { getOriginalPath } from "@/storage/document-storage";
import { readScanDraft } from "@/storage/scan-draft-storage";
import type { Store } from "@/storage/store";

/** Counts the Documents that exist in full on this phone only, which includes failed ones: those are never uploaded. */
async function countLocalDocuments(store: Store): Promise<number> {
    const incompleteDocuments = store.documents.getAll().filter(({ hasFile, hasSections }) => !hasFile || !hasSections);
    // A Document that another phone is still uploading has no original here.
    const originalFlags = await Promise.all(
        incompleteDocuments.map(({ id }) => store.files.exists(getOriginalPath(store, id))),
    );
    return originalFlags.filter(Boolean).length;
}

function hasPendingChanges(store: Store): boolean {
    return (
        store.documents.getAll().some(({ pendingChanges }) => pendingChanges !== null) ||
        store.channels.getAll().some(needsChannelUpload) ||
        store.messages.getAll().some(isUnsent) ||
        store.deletions.getAll().length > 0
    );
}

/** Saves the account's default target language. */
export function useSetDefaultLanguage(): UseMutationResult<void, Error, LanguageCode> {
    const { api, store } = useSession();
    return useMutation({
        async mutationFn(defaultLanguage) {
            await store.accounts.put(await getData(api.PATCH("/me", { body: { defaultLanguage } })));
        },
    });
}

/** Returns a function that asks for confirmation, naming what has not been uploaded, and signs out. */
export function useSignOut(): () => Promise<void> {
    const { t } = useTranslation();
    const { confirm } = useDialogs();
    const { api, store } = useSession();
    const manager = useSessionManager();
    const { mutate } = useMutation({
        async mutationFn() {
            // Revoking the token first would let a request in flight get a 401, which keeps the store.
            await manager.endSession("signedOut");
            api.POST("/auth/signout").catch((error: unknown) => console.warn("Token revocation failed", error));
        },
    });

    async function getLossWarning(): Promise<string | null> {
        const count = await countLocalDocuments(store);
        if (count > 0) {
            return t("signOut.localDocuments", { count });
        }
        if ((await readScanDraft(store)).pages.length > 0) {
            return t("signOut.unfinishedScan");
        }
        return hasPendingChanges(store) ? t("signOut.pendingChanges") : null;
    }

    return async () => {
        const warning = await getLossWarning();
        const isConfirmed = await confirm({
            title: t("signOut.title"),
            message: warning ?? t("signOut.message"),
            confirmLabel: warning ? t("signOut.confirmLoss") : t("settings.signOut"),
        });
        if (isConfirmed) {
            mutate();
        }
    };
}

/** Deletes the account on the server, then erases the phone's copy. The caller shows `error`. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
    const { api } = useSession();
    const manager = useSessionManager();
    return useMutation({
        async mutationFn() {
            await api.DELETE("/me");
            await manager.endSession("deleted");
        },
        onError: (error) => console.warn("Account deletion failed", error),
    });
}
