import { loadDevEnvironment } from "../../dev/environment.js";

/** Returns the settings of a PdfRenderer, which a test may change. */
export function buildRendererConfig() {
    return { chromiumPath: loadDevEnvironment().CHROMIUM_PATH, exportConcurrency: 2, exportTimeoutMs: 60_000 };
}
