import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components/ui/Notice";
import type { ViewerSection } from "@/models/viewer-items";

/** Counts the Sections that carry a warning; its button steps through them. */
export function WarningSummary({
    sections,
    onShow,
}: {
    sections: ViewerSection[];
    onShow(order: number): void;
}): ReactNode {
    const { t } = useTranslation();
    const [shownCount, setShownCount] = useState(0);
    const warnedSections = sections.filter((section) => section.warnings?.length);
    const nextSection = warnedSections[shownCount % warnedSections.length];
    if (!nextSection) {
        return null;
    }
    return (
        <View className="px-4 py-1">
            <Notice
                tone="warning"
                message={t("result.warningCount", { count: warnedSections.length })}
                action={{
                    label: t("result.showWarning"),
                    onPress() {
                        setShownCount(shownCount + 1);
                        onShow(nextSection.order);
                    },
                }}
            />
        </View>
    );
}
