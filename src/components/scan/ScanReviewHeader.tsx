import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { AppText } from "@/components/ui/AppText";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useDialogs } from "@/hooks/use-dialogs";

interface ScanReviewHeaderProps {
    pageCount: number;
    isBusy: boolean;
    canFinish: boolean;
    onFinish(): void;
    onDiscard(): void;
}

/** The header of a scan with pages: Done, and a menu that discards the scan. */
export function ScanReviewHeader({
    pageCount,
    isBusy,
    canFinish,
    onFinish,
    onDiscard,
}: ScanReviewHeaderProps): ReactNode {
    const { t } = useTranslation();
    const { confirm, showMenu } = useDialogs();

    async function confirmDiscard(): Promise<void> {
        const isConfirmed = await confirm({
            title: t("scan.discardTitle"),
            message: t("scan.discardMessage", { count: pageCount }),
            confirmLabel: t("scan.discard"),
        });
        if (isConfirmed) {
            onDiscard();
        }
    }

    function openMenu(): void {
        showMenu({
            title: t("scan.title"),
            items: [{ icon: "trash-outline", label: t("scan.discard"), isDestructive: true, onPress: confirmDiscard }],
        });
    }

    return (
        <ScreenHeader title={t("scan.title")}>
            <IconButton icon="ellipsis-horizontal" label={t("common.more")} isDisabled={isBusy} onPress={openMenu} />
            <Pressable
                role="button"
                disabled={!canFinish}
                onPress={() => onFinish()}
                className="mr-3 ml-1 min-h-11 justify-center active:opacity-70"
            >
                <View className={`rounded-full px-5 py-2 ${canFinish ? "bg-primary" : "bg-divider"}`}>
                    <AppText
                        variant="button"
                        color={canFinish ? "onPrimary" : "foregroundSecondary"}
                        maxFontSizeMultiplier={1.5}
                    >
                        {t("common.done")}
                    </AppText>
                </View>
            </Pressable>
        </ScreenHeader>
    );
}
