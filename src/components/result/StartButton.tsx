import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { QuotaNote } from "@/components/plan/QuotaNote";
import { useIsOnline } from "@/hooks/use-is-online";

interface StartButtonProps {
    documentId: string;
    isDisabled?: boolean;
    isStarting: boolean;
    onPress(): void;
}

/** Starts an AI action, and says what it takes from the quota. */
export function StartButton({ documentId, isDisabled, isStarting, onPress }: StartButtonProps): ReactNode {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    return (
        <>
            <Button
                label={t(isOnline ? "common.start" : "common.needsInternet")}
                isDisabled={isDisabled || !isOnline}
                isBusy={isStarting}
                onPress={onPress}
            />
            <QuotaNote documentIds={[documentId]} />
        </>
    );
}
