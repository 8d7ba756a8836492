import TextRecognition, {
    TextRecognitionScript,
    type TextElement,
    type TextLine,
} from "@react-native-ml-kit/text-recognition";

import type { RecognitionScript } from "@/models/recognition-script";
import type { RecognizedPage } from "@/services/extractor/extractor";
import type { ImageFile } from "@/services/intake/image-converter";

export interface TextRecognizer {
    /** Reads the text of an upright image, without the network. */
    recognizeText(image: ImageFile, script: RecognitionScript): Promise<RecognizedPage>;
}

type RecognizedLine = RecognizedPage["lines"][number];

const ML_KIT_SCRIPTS: Record<RecognitionScript, TextRecognitionScript> = {
    Latin: TextRecognitionScript.LATIN,
    Chinese: TextRecognitionScript.CHINESE,
    Devanagari: TextRecognitionScript.DEVANAGARI,
    Japanese: TextRecognitionScript.JAPANESE,
    Korean: TextRecognitionScript.KOREAN,
};

// Android omits the frame of text that has no bounding box, and layout analysis cannot position such text.
function convertWord({ text, frame }: TextElement): RecognizedLine["words"] {
    return frame ? [{ text, frame }] : [];
}

function convertLine({ text, frame, elements }: TextLine): RecognizedLine[] {
    return frame ? [{ text, frame, words: elements.flatMap(convertWord) }] : [];
}

/** Uses ML Kit's bundled models. */
export const deviceTextRecognizer: TextRecognizer = {
    async recognizeText({ uri, width, height }, script) {
        const { blocks } = await TextRecognition.recognize(uri, ML_KIT_SCRIPTS[script]);
        return { width, height, lines: blocks.flatMap((block) => block.lines.flatMap(convertLine)) };
    },
};
