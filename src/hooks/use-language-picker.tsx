import { LanguageList, type LanguageListProps } from "@/components/language/LanguageList";
import { TallSheetBody } from "@/components/sheets/TallSheetBody";
import { useOverlays } from "@/context/overlay-context";
import type { LanguageCode } from "@/models/api";

type PickerOptions = Omit<LanguageListProps, "onSelect"> & { title: string };

/** Returns a function that opens the language list in a sheet and resolves to the choice, or to null. */
export function useLanguagePicker(): (options: PickerOptions) => Promise<LanguageCode | null> {
    const { openSheet } = useOverlays();
    return ({ title, ...listProps }) =>
        openSheet<LanguageCode>((close) => (
            <TallSheetBody title={title}>
                <LanguageList {...listProps} onSelect={close} />
            </TallSheetBody>
        ));
}
