import { t } from "i18next";

import type { DocumentRecord } from "@/models/document";
import type { RecognitionLanguage } from "@/models/recognition-script";
import type { ScanPage } from "@/models/scan-draft";
import type { RecognizedPage } from "@/services/extractor/extractor";
import {
    assertNotCancelled,
    assertWithinPlan,
    getHeadingTitle,
    recoverTextlessDocument,
    runInWorkDirectory,
    type IntakeJob,
} from "@/services/intake/intake-job";
import { addDocument } from "@/storage/document-storage";
import { getScanPagePath, removeScanDraft } from "@/storage/scan-draft-storage";
import { formatDayAndMonth } from "@/utils/format";

export interface ScanJob extends IntakeJob, RecognitionLanguage {
    pages: ScanPage[];
}

async function recognizePages(job: ScanJob): Promise<RecognizedPage[]> {
    const { services, store, pages, script, onProgress } = job;
    const recognizedPages: RecognizedPage[] = [];
    for (const [pageIndex, { id, width, height }] of pages.entries()) {
        onProgress({ stage: "recognizing", pageIndex, pageCount: pages.length });
        const uri = await store.files.getUri(getScanPagePath(store, id));
        recognizedPages.push(await services.textRecognizer.recognizeText({ uri, width, height }, script));
        assertNotCancelled(job);
    }
    return recognizedPages;
}

/** Writes the PDF of the page images to `path` and returns its size in bytes. */
async function writeOriginal({ services, store, pages, signal }: ScanJob, path: string): Promise<number> {
    const jpegSources = await Promise.all(pages.map(({ id }) => store.files.open(getScanPagePath(store, id))));
    await store.files.writeBase64(path, await services.extractor.createScanPdf(jpegSources, { signal }));
    return (await store.files.open(path)).sizeBytes;
}

/** Recognizes `job.pages` and saves them as a Document. The draft stays unless that succeeds and finds text. */
export async function saveScan(job: ScanJob): Promise<DocumentRecord> {
    const { services, store, signal } = job;
    const recognizedPages = await recognizePages(job);
    const extracted = await services.extractor.extractScan(recognizedPages, { signal }).catch(recoverTextlessDocument);
    job.onProgress({ stage: "saving" });

    const document = await runInWorkDirectory(store, async (directory) => {
        const originalPath = `${directory}/original`;
        const fileSizeBytes = await writeOriginal(job, originalPath);
        assertWithinPlan(job, fileSizeBytes);
        assertNotCancelled(job);
        const date = formatDayAndMonth(new Date().toISOString());
        return addDocument(store, {
            ...extracted,
            title: getHeadingTitle(extracted) ?? t("scan.defaultTitle", { date }),
            // The remembered language can be left over from another scan of the same script.
            detectedLanguage: extracted.detectedLanguage ?? job.language,
            fileSizeBytes,
            originalPath,
        });
    });
    if (document.status === "ready") {
        await removeScanDraft(store);
    }
    return document;
}
