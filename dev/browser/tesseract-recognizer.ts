import { createWorker, OEM, PSM, type Bbox, type Line, type Worker } from "tesseract.js";

import type { RecognizedPage } from "@/services/extractor/extractor";
import type { TextRecognizer } from "@/services/intake/text-recognizer";

type RecognizedLine = RecognizedPage["lines"][number];

/** Tesseract reports specks and page edges as lines, with a confidence below this percentage. */
const MIN_LINE_CONFIDENCE = 30;

// copy-tesseract-assets.ts fills this directory. Without all three paths, tesseract.js downloads from a CDN.
async function startWorker(): Promise<Worker> {
    const directoryUrl = `${window.location.origin}/tesseract`;
    const worker = await createWorker(["eng", "deu"], OEM.LSTM_ONLY, {
        workerPath: `${directoryUrl}/worker.min.js`,
        corePath: `${directoryUrl}/tesseract-core-simd-lstm.wasm.js`,
        langPath: directoryUrl,
        cacheMethod: "none",
    });
    // Like ML Kit, this mode finds columns and does not run a line across them.
    await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
    return worker;
}

function convertBox({ x0, y0, x1, y1 }: Bbox): RecognizedLine["frame"] {
    return { left: x0, top: y0, width: x1 - x0, height: y1 - y0 };
}

function convertLine({ text, bbox, words }: Line): RecognizedLine {
    return {
        text: text.trim(),
        frame: convertBox(bbox),
        words: words.map((word) => ({ text: word.text, frame: convertBox(word.bbox) })),
    };
}

/** Creates the stand-in for ML Kit: tesseract.js with English and German, started on first use. */
export function createTesseractRecognizer(): TextRecognizer {
    let worker: Worker | undefined;
    return {
        async recognizeText({ uri, width, height }, script) {
            if (script !== "Latin") {
                throw new Error(`The browser preview recognizes only Latin text: script=${script}`);
            }
            worker ??= await startWorker();
            const { data } = await worker.recognize(uri, {}, { text: false, blocks: true });
            const lines = (data.blocks ?? [])
                .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
                .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE && line.text.trim() !== "");
            return { width, height, lines: lines.map(convertLine) };
        },
    };
}
