import type { ReactNode } from "react";

import { SectionsPlaceholder } from "@/components/document/SectionsPlaceholder";
import { ResultRoute, type ResultScreenProps } from "@/components/result/ResultRoute";
import { SummaryReader } from "@/components/result/SummaryReader";
import { TranslationReader } from "@/components/result/TranslationReader";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useResultContent } from "@/hooks/use-results";

function ResultReader(props: ResultScreenProps): ReactNode {
    const contentQuery = useResultContent(props.result);
    if (!contentQuery.data) {
        return (
            <>
                <ScreenHeader />
                <SectionsPlaceholder query={contentQuery} />
            </>
        );
    }
    const Reader = props.result.kind === "translation" ? TranslationReader : SummaryReader;
    return <Reader {...props} content={contentQuery.data} />;
}

/** A translation or a summary. */
export default function ResultScreen(): ReactNode {
    return <ResultRoute>{(props) => <ResultReader {...props} />}</ResultRoute>;
}
