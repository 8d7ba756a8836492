import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Toolbar, type ToolbarAction } from "@/components/ui/Toolbar";
import { useDialogs } from "@/hooks/use-dialogs";
import type { ScanEditor } from "@/hooks/use-scan-editor";

interface PageToolbarProps {
    pageId: string;
    pageCount: number;
    editor: ScanEditor;
}

/** Retakes, rotates, reorders and deletes the selected page. */
export function PageToolbar({ pageId, pageCount, editor }: PageToolbarProps): ReactNode {
    const { t } = useTranslation();
    const { confirm } = useDialogs();
    const position = editor.selectedIndex + 1;

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: t("scan.deleteTitle", { position }),
            message: t("scan.deleteMessage"),
            confirmLabel: t("common.delete"),
        });
        if (isConfirmed) {
            editor.deletePage(pageId);
        }
    }

    const actions: ToolbarAction[] = [
        { icon: "camera-reverse-outline", label: t("scan.retake"), onPress: () => editor.takePhoto(pageId) },
        { icon: "refresh-outline", label: t("scan.rotate"), onPress: () => editor.rotatePage(pageId) },
        {
            icon: "arrow-back-outline",
            label: t("scan.moveEarlier"),
            isDisabled: position === 1,
            onPress: () => editor.movePage(pageId, -1),
        },
        {
            icon: "arrow-forward-outline",
            label: t("scan.moveLater"),
            isDisabled: position === pageCount,
            onPress: () => editor.movePage(pageId, 1),
        },
        { icon: "trash-outline", label: t("common.delete"), onPress: confirmDeletion },
    ];
    return (
        <Toolbar actions={actions.map((action) => ({ ...action, isDisabled: action.isDisabled || editor.isBusy }))} />
    );
}
