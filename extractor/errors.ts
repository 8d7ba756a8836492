// The app bundles this module, so it imports only types.
import type { DocumentSummary } from "./sections";

const ERROR_CODE_BY_REASON = {
    unknown_format: "unsupported_type",
    image_file: "unsupported_type",
    markup_file: "unsupported_type",
    text_encoding: "unsupported_type",
    word_95: "unsupported_type",
    file_size: "file_too_large",
    unpacked_size: "file_too_large",
    page_count: "document_too_long",
    character_count: "document_too_long",
    section_count: "document_too_long",
    password_required: "password_protected",
    wrong_password: "password_protected",
    encrypted_word_file: "password_protected",
    empty_file: "no_text",
    blank_document: "no_text",
    unreadable_pages: "no_text",
    truncated_file: "corrupt_file",
    malformed_file: "corrupt_file",
    read_failed: "extractor_failed",
    page_terminated: "extractor_failed",
    timeout: "extractor_failed",
    internal_error: "extractor_failed",
    cancelled: "cancelled",
} as const;

/** The precise cause of a failure; each reason belongs to one code. */
export type ExtractionErrorReason = keyof typeof ERROR_CODE_BY_REASON;
export type ExtractionErrorCode = (typeof ERROR_CODE_BY_REASON)[ExtractionErrorReason];

/** The form in which an ExtractionError crosses a worker or WebView boundary. */
export interface SerializedError {
    reason: ExtractionErrorReason;
    message: string;
    document?: DocumentSummary;
}

/** A failed extractor operation; `message` is for logs, `code` and `reason` select the user's message. */
export class ExtractionError extends Error {
    readonly code: ExtractionErrorCode;
    readonly reason: ExtractionErrorReason;
    /** Set when the file was parsed and held no text. */
    readonly document?: DocumentSummary;

    constructor(reason: ExtractionErrorReason, message: string, document?: DocumentSummary) {
        super(message);
        this.name = "ExtractionError";
        this.code = ERROR_CODE_BY_REASON[reason];
        this.reason = reason;
        this.document = document;
    }
}

/** Returns `error` if it is an ExtractionError, and otherwise wraps it in one with `fallbackReason`. */
export function toExtractionError(error: unknown, fallbackReason: ExtractionErrorReason): ExtractionError {
    return error instanceof ExtractionError ? error : new ExtractionError(fallbackReason, String(error));
}

/** Converts `error` to plain data; an error of another class gets `fallbackReason`. */
export function serializeError(error: unknown, fallbackReason: ExtractionErrorReason): SerializedError {
    const { reason, message, document } = toExtractionError(error, fallbackReason);
    return { reason, message, document };
}

/** Restores the error that `serializeError` converted. */
export function deserializeError({ reason, message, document }: SerializedError): ExtractionError {
    return new ExtractionError(reason, message, document);
}
