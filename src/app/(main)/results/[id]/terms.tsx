import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SectionsPlaceholder } from "@/components/document/SectionsPlaceholder";
import { ResultRoute, type ResultScreenProps } from "@/components/result/ResultRoute";
import { ResultStatus } from "@/components/result/ResultStatus";
import { TermList } from "@/components/result/TermList";
import { EmptyState } from "@/components/ui/EmptyState";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useDialogs } from "@/hooks/use-dialogs";
import { useIsOnline } from "@/hooks/use-is-online";
import { useChangeRendering, useResultContent } from "@/hooks/use-results";
import type { GlossaryEntry } from "@/models/api";
import { getResultName } from "@/utils/result-labels";

const MAX_RENDERING_LENGTH = 120;

function Terms({ result }: ResultScreenProps): ReactNode {
    const { t } = useTranslation();
    const { promptText } = useDialogs();
    const contentQuery = useResultContent(result);
    const changeRendering = useChangeRendering(result.id);
    const isEditable = useIsOnline() && result.status === "done" && !changeRendering.isPending;
    const glossary = contentQuery.data?.glossary;

    async function editEntry({ term, rendering: currentRendering }: GlossaryEntry): Promise<void> {
        const rendering = await promptText({
            title: t("terms.editTitle", { term }),
            message: t("terms.editMessage"),
            label: t("terms.editLabel"),
            submitLabel: t("terms.editSubmit"),
            initialValue: currentRendering,
            maxLength: MAX_RENDERING_LENGTH,
        });
        if (rendering !== null && rendering !== currentRendering) {
            changeRendering.mutate({ term, rendering });
        }
    }

    return (
        <>
            <ScreenHeader title={t("terms.title")} subtitle={getResultName(result)} />
            <OfflineBanner />
            <ResultStatus result={result} />
            {!glossary && <SectionsPlaceholder query={contentQuery} />}
            {glossary?.length === 0 && <EmptyState icon="book-outline" message={t("terms.empty")} />}
            {glossary && glossary.length > 0 && (
                <TermList glossary={glossary} isEditable={isEditable} onEdit={editEntry} />
            )}
        </>
    );
}

/** The glossary of a translation, whose renderings the user can change. */
export default function TermsScreen(): ReactNode {
    return <ResultRoute>{(props) => <Terms {...props} />}</ResultRoute>;
}
