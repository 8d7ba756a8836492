import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SheetBody } from "@/components/sheets/SheetBody";
import { SignInButton } from "@/components/welcome/SignInButton";

/** Asks a guest to sign in before an AI action. */
export function SignInSheet({ onSignedIn }: { onSignedIn(): void }): ReactNode {
    const { t } = useTranslation();
    return (
        <SheetBody title={t("welcome.signInSheetTitle")} message={t("welcome.signInSheetMessage")}>
            <SignInButton onSignedIn={onSignedIn} />
        </SheetBody>
    );
}
