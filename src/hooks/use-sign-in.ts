import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/context/services-context";
import { useSessionManager } from "@/context/session-context";
import { useTranslation } from "react-i18next";
import { requestSignIn } from "@/sync/sign-in";

/** Signs in through the browser session. Resolves to false if the user cancels; the caller shows `error`. */
export function useSignIn(): UseMutationResult<boolean, Error, void> {
    const { apiUrl } = useServices();
    const manager = useSessionManager();
    const { i18n } = useTranslation();
    return useMutation({
        async mutationFn() {
            const credentials = await requestSignIn(apiUrl, i18n.language);
            if (credentials) {
                await manager.signIn(credentials.token, credentials.account);
            }
            return credentials !== null;
        },
        onError: (error) => console.warn("Sign-in failed", error),
    });
}
