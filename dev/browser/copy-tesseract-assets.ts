import { copyFileSync, mkdirSync } from "node:fs";
import path from "node:path";

const ASSET_MODULES = [
    "tesseract.js/dist/worker.min.js",
    "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
    "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
    "@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz",
];

/** Copies the files that tesseract.js loads by URL from node_modules into the preview's public directory. */
export function copyTesseractAssets(): void {
    const outputDirectory = path.join(__dirname, "../public/tesseract");
    mkdirSync(outputDirectory, { recursive: true });
    for (const assetModule of ASSET_MODULES) {
        copyFileSync(require.resolve(assetModule), path.join(outputDirectory, path.basename(assetModule)));
    }
}
