import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { MarkedText } from "@/components/viewer/MarkedText";
import { useTextScale } from "@/hooks/use-text-scale";
import type { Section } from "@/models/api";
import { openPassage } from "@/utils/navigation";
import { isRightToLeft } from "@/utils/text-direction";

interface KeyPointProps {
    text: string;
    documentId: string;
    citedSections: Section[];
}

/** A key point of a summary, with a link to each page that it cites. */
export function KeyPoint({ text, documentId, citedSections }: KeyPointProps): ReactNode {
    const { t } = useTranslation();
    const scale = useTextScale();
    const firstSectionsByPage = citedSections.filter(
        (section, index) => citedSections.findIndex(({ page }) => page === section.page) === index,
    );
    const directionClassName = isRightToLeft(text) ? "flex-row-reverse" : "flex-row";
    return (
        <View className={`gap-3 ${directionClassName}`}>
            <AppText aria-hidden variant="reading" color="primary" scale={scale}>
                •
            </AppText>
            <View className="flex-1">
                <MarkedText text={text} variant="reading" scale={scale} />
                <View className={`min-h-3 flex-wrap gap-x-2 ${directionClassName}`}>
                    {firstSectionsByPage.map(({ order, page }) => (
                        <Pressable
                            key={page}
                            role="button"
                            aria-label={t("result.openPassage", { page })}
                            onPress={() => openPassage(documentId, order)}
                            className="min-h-11 min-w-11 flex-row items-start pt-1.5 active:opacity-60"
                        >
                            <Badge label={t("common.pageShort", { page })} />
                        </Pressable>
                    ))}
                </View>
            </View>
        </View>
    );
}
