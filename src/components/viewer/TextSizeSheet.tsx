import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { SheetBody } from "@/components/sheets/SheetBody";
import { AppText } from "@/components/ui/AppText";
import { usePreferences } from "@/context/preferences-context";
import { TEXT_SCALES, type TextSize } from "@/storage/preference-storage";

const TEXT_SIZES = Object.keys(TEXT_SCALES) as TextSize[];

/** Sets the size of reading text, with a sample. */
export function TextSizeSheet(): ReactNode {
    const { t } = useTranslation();
    const { preferences, updatePreferences } = usePreferences();
    return (
        <SheetBody title={t("viewer.textSize")}>
            <View className="min-h-20 justify-center">
                <AppText variant="reading" scale={TEXT_SCALES[preferences.textSize]}>
                    {t("viewer.textSizeSample")}
                </AppText>
            </View>
            <SegmentedControl
                label={t("viewer.textSize")}
                options={TEXT_SIZES.map((value) => ({ value, label: t(`viewer.textSizes.${value}`) }))}
                value={preferences.textSize}
                onChange={(textSize) => updatePreferences({ textSize })}
            />
        </SheetBody>
    );
}
