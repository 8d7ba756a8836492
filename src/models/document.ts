import type { ErrorCode, ServerDocument, SourceType } from "@/models/api";

export const MAX_TITLE_LENGTH = 120;

export type DocumentChanges = Partial<Pick<ServerDocument, "title" | "detectedLanguage">>;

/** The phone's copy of a Document. `hasFile` and `hasSections` tell what the server holds. */
export interface DocumentRecord extends Omit<ServerDocument, "updatedAt"> {
    /** A failed Document had no readable text; it stays on the phone only. */
    status: "ready" | "failed";
    isOnServer: boolean;
    /** Edits that the server has not acknowledged. */
    pendingChanges: DocumentChanges | null;
    /** The server's permanent refusal of the upload. */
    uploadErrorCode: ErrorCode | null;
}

export const ORIGINAL_FORMATS: Record<SourceType, { extension: string; mimeType: string }> = {
    pdf: { extension: "pdf", mimeType: "application/pdf" },
    scan: { extension: "pdf", mimeType: "application/pdf" },
    doc: { extension: "doc", mimeType: "application/msword" },
    docx: { extension: "docx", mimeType: "application/vnd.openxmlformats-officedocument.wordprocessingml.document" },
    txt: { extension: "txt", mimeType: "text/plain" },
};

/** Tells whether the original is a PDF whose pages the app can render. */
export function hasPageImages(document: DocumentRecord): boolean {
    return ORIGINAL_FORMATS[document.sourceType].extension === "pdf";
}

/** Tells whether the phone holds content or edits of `document` that the server lacks. */
export function needsUpload(document: DocumentRecord): boolean {
    const isUploaded = document.hasSections && document.hasFile && document.pendingChanges === null;
    return document.status === "ready" && !isUploaded;
}
