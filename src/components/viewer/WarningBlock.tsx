import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { SectionWarning } from "@/models/api";

function getWarningMessage({ code, values }: SectionWarning): string {
    if (code === "number_mismatch" && values.length === 0) {
        return t("viewer.warnings.number_mismatch_added");
    }
    return t(`viewer.warnings.${code}`, { values: values.join("; ") });
}

/** Tells the reader what to check in the translated Section above. */
export function WarningBlock({ warnings }: { warnings: SectionWarning[] }): ReactNode {
    return (
        <View className="gap-1 pb-2">
            {warnings.map((warning, index) => (
                <View key={index} className="flex-row gap-1.5">
                    <Icon name="alert-circle-outline" size={17} color="warning" />
                    <AppText variant="metaStrong" color="warning" className="flex-1">
                        {getWarningMessage(warning)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}
