import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/controls/IconButton";
import type { ResultScreenProps } from "@/components/result/ResultRoute";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useDialogs } from "@/hooks/use-dialogs";
import { useTextSizeSheet } from "@/hooks/use-text-size-sheet";
import { getResultName } from "@/utils/result-labels";

interface TranslationHeaderProps extends ResultScreenProps {
    onFind(): void;
    onOpenOutline(): void;
}

/** A translation's title, with Terms and a menu of reading tools. */
export function TranslationHeader({ document, result, onFind, onOpenOutline }: TranslationHeaderProps): ReactNode {
    const { t } = useTranslation();
    const { showMenu } = useDialogs();
    const openTextSizeSheet = useTextSizeSheet();
    const title = getResultName(result);

    function openMenu(): void {
        showMenu({
            title,
            items: [
                { icon: "list-outline", label: t("viewer.outline"), onPress: onOpenOutline },
                { icon: "search-outline", label: t("viewer.find"), onPress: onFind },
                { icon: "text-outline", label: t("viewer.textSize"), onPress: openTextSizeSheet },
            ],
        });
    }

    return (
        <ScreenHeader title={title} subtitle={document.title}>
            {result.keepTermsConsistent && (
                <IconButton
                    icon="book-outline"
                    label={t("terms.title")}
                    onPress={() => router.push({ pathname: "/results/[id]/terms", params: { id: result.id } })}
                />
            )}
            <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={openMenu} />
        </ScreenHeader>
    );
}
