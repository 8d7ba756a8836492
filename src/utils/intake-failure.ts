import { t } from "i18next";

import { StorageError } from "@/models/errors";
import { EXTRACTION_LIMITS, ExtractionError, type ExtractionErrorReason } from "@/services/extractor/extractor";
import { PlanLimitError } from "@/services/intake/intake-job";
import { formatFileSize } from "@/utils/format";

export type FailureAction = "pickAnother" | "retry" | "scan" | "upgrade";

/** The step that resolves each failure. */
const ACTIONS_BY_REASON = {
    plan_limit: "upgrade",
    file_size: "pickAnother",
    unpacked_size: "pickAnother",
    page_count: "pickAnother",
    character_count: "pickAnother",
    section_count: "pickAnother",
    unknown_format: "pickAnother",
    image_file: "scan",
    markup_file: "pickAnother",
    word_95: "pickAnother",
    text_encoding: "pickAnother",
    encrypted_word_file: "pickAnother",
    empty_file: "pickAnother",
    truncated_file: "pickAnother",
    malformed_file: "pickAnother",
    read_failed: "pickAnother",
    page_terminated: "retry",
    timeout: "retry",
    disk_full: "retry",
    internal_error: "retry",
} as const satisfies Partial<Record<ExtractionErrorReason | "plan_limit" | "disk_full", FailureAction>>;

type FailureReason = keyof typeof ACTIONS_BY_REASON;

export interface IntakeFailure {
    title: string;
    message: string;
    action: FailureAction;
}

/** Classifies whatever an import or a scan has thrown. */
export function getFailureReason(error: unknown): FailureReason {
    if (error instanceof PlanLimitError) {
        // No plan accepts a file over the extractor's limit, so an upgrade is not offered for one.
        return error.sizeBytes > EXTRACTION_LIMITS.file_size ? "file_size" : "plan_limit";
    }
    if (error instanceof StorageError) {
        return "disk_full";
    }
    if (error instanceof ExtractionError && error.reason in ACTIONS_BY_REASON) {
        return error.reason as FailureReason;
    }
    return "internal_error";
}

/** Tells whether `error` asks for a PDF's password: for the first time, after a wrong one, or not at all. */
export function getPasswordState(error: unknown): "required" | "wrong" | null {
    const reason = error instanceof ExtractionError ? error.reason : null;
    if (reason === "wrong_password") {
        return "wrong";
    }
    return reason === "password_required" ? "required" : null;
}

/** Explains a failed import or scan in the user's words. */
export function describeFailure(error: unknown): IntakeFailure {
    const reason = getFailureReason(error);
    const planLimit = error instanceof PlanLimitError ? error : { sizeBytes: 0, maxSizeBytes: 0 };
    return {
        title: t(`add.errors.${reason}.title`),
        message: t(`add.errors.${reason}.message`, {
            size: formatFileSize(planLimit.sizeBytes),
            limit: formatFileSize(planLimit.maxSizeBytes),
            maxSize: formatFileSize(EXTRACTION_LIMITS.file_size),
            maxUnpackedSize: formatFileSize(EXTRACTION_LIMITS.unpacked_size),
            maxPages: EXTRACTION_LIMITS.page_count,
            maxCharacters: EXTRACTION_LIMITS.character_count,
            maxSections: EXTRACTION_LIMITS.section_count,
        }),
        action: ACTIONS_BY_REASON[reason],
    };
}
