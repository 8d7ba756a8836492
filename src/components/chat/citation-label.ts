import { t } from "i18next";

import type { Citation } from "@/models/api";
import { joinMetadata } from "@/utils/format";

/** Formats where a citation points, such as "§ 4.2 · p. 3". A marker that is not a bare number stays as written. */
export function formatCitationLocation({ marker, page }: Pick<Citation, "marker" | "page">): string {
    const label = marker?.replace(/\.(?= |$)/, "");
    const clause = label && /^\d/.test(label) ? t("chat.citation.clause", { marker: label }) : label;
    return joinMetadata([clause, t("common.pageShort", { page })]);
}
