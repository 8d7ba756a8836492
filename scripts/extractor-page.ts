import { build } from "esbuild";
import { mkdir, readdir, readFile, rename, writeFile } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { deflateRawSync } from "node:zlib";

const PROJECT_DIRECTORY = resolve(__dirname, "..");
const PDFJS_DIRECTORY = join(PROJECT_DIRECTORY, "node_modules/pdfjs-dist");
const ANYDOC_WASM_PATH = join(PROJECT_DIRECTORY, "node_modules/@firecrawl/anydoc-wasm/anydoc_wasm_bg.wasm");

/** The asset that the app bundles. */
export const PAGE_ASSET_PATH = join(PROJECT_DIRECTORY, "assets/extractor.html");

/** The files that pdf.js loads on demand: character maps, the standard fonts, and image decoders. */
const PDFJS_RESOURCE_PATTERNS = {
    cmaps: /\.bcmap$/,
    standard_fonts: /\.(pfb|ttf)$/,
    wasm: /^(openjpeg|jbig2)\.wasm$/,
};

/** No directive allows a network source. */
const CONTENT_SECURITY_POLICY = [
    "default-src 'none'",
    "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
    "worker-src blob:",
    "img-src data: blob:",
    "font-src data: blob:",
    "style-src 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
].join("; ");

/** Builds one self-contained HTML file that runs `entryPoint`, a path from the project root. */
export async function buildExtractorPage(outputPath: string, entryPoint = "extractor/main.ts"): Promise<void> {
    const [mainScript, pdfWorker, parserWorker] = await Promise.all([
        bundleScript(entryPoint),
        bundleScript("extractor/page/pdf-worker.ts"),
        bundleScript("extractor/page/parser-worker.ts"),
    ]);
    const html = [
        '<!doctype html><meta charset="utf-8">',
        `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
        "<body>",
        ...(await embedPdfjsResources()),
        embedResource("anydoc.wasm", await readFile(ANYDOC_WASM_PATH)),
        embedResource("pdf-worker.js", Buffer.from(pdfWorker)),
        embedResource("parser-worker.js", Buffer.from(parserWorker)),
        `<script>${mainScript}</script>`,
    ].join("\n");
    // A running Metro or extractor never reads a partly written page.
    const temporaryPath = `${outputPath}.${process.pid}.tmp`;
    await mkdir(dirname(outputPath), { recursive: true });
    await writeFile(temporaryPath, html);
    await rename(temporaryPath, outputPath);
}

async function bundleScript(entryPoint: string): Promise<string> {
    const { outputFiles } = await build({
        absWorkingDir: PROJECT_DIRECTORY,
        entryPoints: [entryPoint],
        bundle: true,
        minify: true,
        write: false,
        format: "iife",
        platform: "browser",
        target: ["safari16.4", "chrome100"],
        define: { "import.meta.url": '"file:///"' },
        logLevel: "warning",
    });
    return outputFiles.map((file) => file.text).join("");
}

async function embedPdfjsResources(): Promise<string[]> {
    const elements: string[] = [];
    for (const [directory, pattern] of Object.entries(PDFJS_RESOURCE_PATTERNS)) {
        const fileNames = await readdir(join(PDFJS_DIRECTORY, directory));
        for (const fileName of fileNames.filter((name) => pattern.test(name))) {
            const path = `${directory}/${fileName}`;
            elements.push(embedResource(path, await readFile(join(PDFJS_DIRECTORY, path))));
        }
    }
    return elements;
}

function embedResource(path: string, bytes: Buffer): string {
    return `<script type="application/octet-stream" id="${path}">${deflateRawSync(bytes).toString("base64")}</script>`;
}
