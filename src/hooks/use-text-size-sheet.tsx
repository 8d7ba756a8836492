import { TextSizeSheet } from "@/components/viewer/TextSizeSheet";
import { useOverlays } from "@/context/overlay-context";

/** Returns a function that opens the text size sheet. */
export function useTextSizeSheet(): () => void {
    const { openSheet } = useOverlays();
    return () => void openSheet(() => <TextSizeSheet />);
}
