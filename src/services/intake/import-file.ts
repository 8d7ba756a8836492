import { t } from "i18next";

import type { DocumentRecord } from "@/models/document";
import { chooseTitle, type PickedFile } from "@/models/picked-file";
import type { RecognitionScript } from "@/models/recognition-script";
import {
    ExtractionError,
    type ByteSource,
    type ExtractedDocument,
    type PageToRecognize,
    type RecognizedPage,
} from "@/services/extractor/extractor";
import {
    assertNotCancelled,
    assertWithinPlan,
    getHeadingTitle,
    recoverTextlessDocument,
    runInWorkDirectory,
    type IntakeJob,
} from "@/services/intake/intake-job";
import { addDocument } from "@/storage/document-storage";

export interface ImportJob extends IntakeJob {
    file: PickedFile;
    password?: string;
    /** Asks once for the script of `pageCount` PDF pages that are images. Null leaves them unread. */
    requestScript(pageCount: number): Promise<RecognitionScript | null>;
}

async function getFileSize({ services, file }: ImportJob): Promise<number> {
    try {
        return await services.filePicker.getSizeBytes(file.uri);
    } catch (error) {
        throw new ExtractionError("read_failed", String(error));
    }
}

async function recognizePdfPage(
    { services, store }: ImportJob,
    { image, pageNumber }: PageToRecognize,
    script: RecognitionScript,
    directory: string,
): Promise<RecognizedPage> {
    const path = `${directory}/page-${pageNumber}.jpg`;
    await store.files.writeBase64(path, image.base64);
    try {
        const uri = await store.files.getUri(path);
        return await services.textRecognizer.recognizeText({ uri, width: image.width, height: image.height }, script);
    } finally {
        await store.files.remove(path);
    }
}

/** Returns no Sections for a well-formed file without text. */
async function extractDocument(job: ImportJob, source: ByteSource, directory: string): Promise<ExtractedDocument> {
    const { services, file, password, signal, onProgress } = job;
    let script: RecognitionScript | null = null;
    // The extractor reports any failure of `recognizePage` as an internal error, which would hide a full disk.
    let recognitionError: unknown;

    async function recognizePage(page: PageToRecognize): Promise<RecognizedPage | "skip_remaining"> {
        script ??= await job.requestScript(page.count);
        if (!script) {
            return "skip_remaining";
        }
        onProgress({ stage: "recognizing", pageIndex: page.index, pageCount: page.count });
        return recognizePdfPage(job, page, script, directory).catch((error: unknown) => {
            recognitionError = error;
            throw error;
        });
    }

    try {
        return await services.extractor.extractFile(source, {
            fileName: file.name ?? "unnamed file",
            password,
            signal,
            recognizePage,
            onProgress({ stage, fraction, pageCount }) {
                if (stage !== "recognizing") {
                    onProgress({ stage, fraction, pageCount });
                }
            },
        });
    } catch (error) {
        return recoverTextlessDocument(recognitionError ?? error);
    }
}

/** Copies, extracts and saves `job.file` as a Document, which is failed if it has no text. Uses no network. */
export function importFile(job: ImportJob): Promise<DocumentRecord> {
    const { store, file } = job;
    return runInWorkDirectory(store, async (directory) => {
        assertWithinPlan(job, await getFileSize(job));
        const originalPath = `${directory}/original`;
        await store.files.importFile(file.uri, originalPath);
        const source = await store.files.open(originalPath);
        // Another app's content provider can report too small a size.
        assertWithinPlan(job, source.sizeBytes);

        const extracted = await extractDocument(job, source, directory);
        assertNotCancelled(job);
        job.onProgress({ stage: "saving" });
        const title = chooseTitle(file.name, getHeadingTitle(extracted)) ?? t("add.untitled");
        return addDocument(store, { ...extracted, title, fileSizeBytes: source.sizeBytes, originalPath });
    });
}
