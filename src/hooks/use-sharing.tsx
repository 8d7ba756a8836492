import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { t } from "i18next";

import { getData, withId } from "@/api/client";
import { UpgradeSheet } from "@/components/plan/UpgradeSheet";
import { useOverlays } from "@/context/overlay-context";
import { useServices } from "@/context/services-context";
import { useSession } from "@/context/session-context";
import { useAccount } from "@/hooks/use-account";
import { MAX_INLINE_TEXT_LENGTH } from "@/hooks/use-copy-text";
import { useDialogs } from "@/hooks/use-dialogs";
import { getInterfaceLanguage } from "@/locales/i18n";
import { ORIGINAL_FORMATS, type DocumentRecord } from "@/models/document";
import type { ResultRecord } from "@/models/result";
import type { Services } from "@/services/services";
import type { Store } from "@/storage/store";
import { downloadOriginal } from "@/sync/document-download";
import { createFileName } from "@/utils/file-name";

function getResultFileName(document: DocumentRecord, result: ResultRecord, extension: string): string {
    return createFileName(document.title, ` – ${t(`result.fileKinds.${result.kind}`)}.${extension}`);
}

async function shareBytes(
    { sharing }: Services,
    store: Store,
    bytes: Uint8Array,
    fileName: string,
    mimeType: string,
): Promise<void> {
    const path = `${store.directory}/outgoing-file`;
    await store.files.writeBytes(path, bytes);
    try {
        await sharing.shareFile({ uri: await store.files.getUri(path), fileName, mimeType });
    } finally {
        await store.files.remove(path);
    }
}

/** Hands a Document's original file to another app. */
export function useShareOriginal(document: DocumentRecord): UseMutationResult<void, Error, void> {
    const session = useSession();
    const { sharing } = useServices();
    return useMutation({
        async mutationFn() {
            const { extension, mimeType } = ORIGINAL_FORMATS[document.sourceType];
            const uri = await session.store.files.getUri(await downloadOriginal(session, document.id));
            await sharing.shareFile({ uri, fileName: createFileName(document.title, `.${extension}`), mimeType });
        },
    });
}

/** Shares the text of a Result, as a file if it is too long to pass inline. */
export function useShareResultText(
    document: DocumentRecord,
    result: ResultRecord,
): UseMutationResult<void, Error, string> {
    const { store } = useSession();
    const services = useServices();
    return useMutation({
        mutationFn: (text) =>
            text.length <= MAX_INLINE_TEXT_LENGTH
                ? services.sharing.shareText(text)
                : shareBytes(
                      services,
                      store,
                      new TextEncoder().encode(text),
                      getResultFileName(document, result, "txt"),
                      "text/plain",
                  ),
    });
}

/** Exports a Result as a PDF into the share sheet, or shows the upgrade sheet if the plan has no export. */
export function useExportResult(
    document: DocumentRecord,
    result: ResultRecord,
): { exportResult(): void; isExporting: boolean } {
    const { api, store } = useSession();
    const services = useServices();
    const canExport = useAccount()?.canExport;
    const { openSheet } = useOverlays();
    const { showMenu } = useDialogs();
    const { mutate, isPending } = useMutation({
        async mutationFn(layout: "single" | "bilingual") {
            const body = { layout, locale: getInterfaceLanguage() };
            const pdf = await getData(
                api.POST("/results/{id}/export", { ...withId(result.id), body, parseAs: "arrayBuffer" }),
            );
            await shareBytes(
                services,
                store,
                new Uint8Array(pdf),
                getResultFileName(document, result, "pdf"),
                "application/pdf",
            );
        },
    });

    function exportResult(): void {
        if (!canExport) {
            void openSheet(() => <UpgradeSheet reason="export" />);
        } else if (result.kind === "summary") {
            mutate("single");
        } else {
            showMenu({
                title: t("result.exportPdf"),
                items: [
                    { icon: "document-text-outline", label: t("result.exportSingle"), onPress: () => mutate("single") },
                    {
                        icon: "documents-outline",
                        label: t("result.exportBilingual"),
                        onPress: () => mutate("bilingual"),
                    },
                ],
            });
        }
    }

    return { exportResult, isExporting: isPending };
}
