import { t } from "i18next";

import type { ErrorCode } from "@/models/api";
import { ApiError, NetworkError, StorageError } from "@/models/errors";

const EXPLAINED_CODES = [
    "channel_too_small",
    "daily_limit_reached",
    "document_too_long",
    "file_too_large",
    "gone",
    "invalid_grant",
    "invalid_receipt",
    "not_found",
    "quota_exceeded",
    "rate_limited",
    "result_not_ready",
    "sections_missing",
    "service_unavailable",
    "too_many_results",
] as const satisfies ErrorCode[];

/** Explains an API error code in the user's words. */
export function getErrorCodeMessage(code: ErrorCode): string {
    const explainedCode = EXPLAINED_CODES.find((candidate) => candidate === code);
    return explainedCode ? t(`errors.api.${explainedCode}`) : t("errors.unexpected");
}

/** Explains any thrown value in the user's words. */
export function getErrorMessage(error: unknown): string {
    if (error instanceof ApiError) {
        return getErrorCodeMessage(error.code);
    }
    if (error instanceof NetworkError) {
        return t("errors.network");
    }
    if (error instanceof StorageError) {
        return t("errors.storage");
    }
    console.warn("Unexpected error", error);
    return t("errors.unexpected");
}
