import { mkdir, readFile, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { parseArgs } from "node:util";
import { ExtractionError, toExtractionError } from "../extractor/errors";
import type { Extractor } from "../src/services/extractor/extractor";
import { createBufferSource, launchChromiumExtractor } from "./chromium-extractor";
import { runCommand } from "./run-command";

const USAGE = "usage: npm run extract -- --output-directory DIR [--password PASSWORD] FILE...";

async function readInputFile(path: string): Promise<Buffer> {
    try {
        return await readFile(path);
    } catch (error) {
        throw toExtractionError(error, "read_failed");
    }
}

async function extractToJson(extractor: Extractor, path: string, password?: string): Promise<object> {
    try {
        const source = createBufferSource(await readInputFile(path));
        const document = await extractor.extractFile(source, { fileName: path, password });
        if (document.unreadablePages.length > 0) {
            console.error(`${path}: pages that need text recognition: ${document.unreadablePages.join(", ")}`);
        }
        return {
            pageCount: document.pageCount,
            detectedLanguage: document.detectedLanguage,
            sections: document.sections.map((section, order) => ({ order, ...section })),
        };
    } catch (error) {
        if (!(error instanceof ExtractionError)) {
            throw error;
        }
        console.error(`${error.code} (${error.reason}): ${error.message}`);
        // A refused file is a result; a file that could not be read or processed is a failure of the command.
        if (error.code === "extractor_failed") {
            process.exitCode = 1;
        }
        return { errorCode: error.code };
    }
}

runCommand(async () => {
    const { values, positionals: paths } = parseArgs({
        allowPositionals: true,
        options: { "output-directory": { type: "string" }, password: { type: "string" } },
    });
    const outputDirectory = values["output-directory"];
    if (!outputDirectory || paths.length === 0) {
        throw new Error(USAGE);
    }
    const repeatedName = [...new Set(paths)]
        .map((path) => basename(path))
        .find((name, index, names) => names.indexOf(name) < index);
    if (repeatedName) {
        throw new Error(`Two input files are named ${repeatedName}, so one output would overwrite the other`);
    }
    await mkdir(outputDirectory, { recursive: true });
    const { extractor, close } = await launchChromiumExtractor();
    try {
        for (const path of paths) {
            const output = await extractToJson(extractor, path, values.password);
            await writeFile(join(outputDirectory, `${basename(path)}.json`), `${JSON.stringify(output, null, 2)}\n`);
        }
    } finally {
        await close();
    }
});
