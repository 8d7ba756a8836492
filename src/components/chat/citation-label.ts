import { t } from "i18next";

import type { Citation, Statement } from "@/models/api";
import { joinMetadata } from "@/utils/format";

/** Formats where a citation points, such as "§ 4.2 · p. 3". A marker that is not a bare number stays as written. */
export function formatCitationLocation({ marker, page }: Pick<Citation, "marker" | "page">): string {
    const label = marker?.replace(/\.(?= |$)/, "");
    const clause = label && /^\d/.test(label) ? t("chat.citation.clause", { marker: label }) : label;
    return joinMetadata([clause, t("common.pageShort", { page })]);
}

/** Renders an answer as plain text, each statement followed by its sources. `getTitle` names a Document. */
export function formatAnswerAsText(statements: Statement[], getTitle: (documentId: string) => string): string {
    return statements
        .map(({ text, citations }) => {
            const sources = citations.map((citation) =>
                joinMetadata([
                    getTitle(citation.documentId),
                    formatCitationLocation(citation),
                    !citation.isVerified && t("chat.citation.unverified"),
                ]),
            );
            return sources.length > 0 ? `${text} (${[...new Set(sources)].join("; ")})` : text;
        })
        .join("\n\n");
}
