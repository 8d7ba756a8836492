import pLimit, { type LimitFunction } from "p-limit";
import { chromium, type Browser, type Page, type Route } from "playwright-core";
import { getChromiumPath } from "../../chromium.js";
import type { Config } from "../../config.js";
import { ApiError, ConfigurationError } from "../../errors.js";
import { resolveFontFile } from "./fonts.js";

/** Every request to this reserved host is answered from memory or from a font package. */
const ORIGIN = "https://export.invalid";
const MAX_WAITING_PER_SLOT = 5;
const RETRY_AFTER_SECONDS = 10;

/** A page and the style sheet that it links as /styles.css. */
export interface PdfSource {
    html: string;
    css: string;
}

/** Prints pages with one Chromium, which starts on first use and again after a crash. */
export class PdfRenderer {
    private browser: Promise<Browser> | undefined;
    private readonly limit: LimitFunction;

    constructor(
        private readonly config: Pick<Config, "chromiumPath" | "exportConcurrency" | "exportTimeoutMs">,
        private readonly launchBrowser = launchChromium,
    ) {
        this.limit = pLimit(config.exportConcurrency);
    }

    /** Waits for a free slot, and only then calls `loadSource`, so that a waiting export holds no content in memory. */
    async render(loadSource: () => Promise<PdfSource>): Promise<Buffer> {
        const { concurrency, pendingCount } = this.limit;
        if (pendingCount >= concurrency * MAX_WAITING_PER_SLOT) {
            throw new ApiError("service_unavailable", `${pendingCount} exports are waiting. Retry the request.`, {
                retryAfterSeconds: RETRY_AFTER_SECONDS,
            });
        }
        return this.limit(async () => this.printWithRestart(await loadSource()));
    }

    /** Stops Chromium, if it is running. */
    async close(): Promise<void> {
        await (await this.browser)?.close();
    }

    private async printWithRestart(source: PdfSource): Promise<Buffer> {
        const browser = await this.getBrowser();
        try {
            return await this.printWithTimeout(browser, source);
        } catch (error) {
            if (error instanceof ApiError || browser.isConnected()) {
                throw error;
            }
            return this.printWithTimeout(await this.getBrowser(), source);
        }
    }

    /** A Chromium that hangs cannot close a single page, so a timeout stops all of it. Its other exports restart. */
    private async printWithTimeout(browser: Browser, source: PdfSource): Promise<Buffer> {
        const { exportTimeoutMs } = this.config;
        let closing: Promise<void> | undefined;
        const timer = setTimeout(() => {
            closing = browser.close();
        }, exportTimeoutMs);
        try {
            return await printPage(browser, source);
        } catch (error) {
            if (!closing) {
                throw error;
            }
            await closing;
            const message = `Rendering the PDF exceeded the limit of ${exportTimeoutMs} ms.`;
            throw new ApiError("service_unavailable", message, { cause: error });
        } finally {
            clearTimeout(timer);
        }
    }

    private getBrowser(): Promise<Browser> {
        this.browser ??= this.launchBrowser(this.config).then(
            (browser) => browser.on("disconnected", () => (this.browser = undefined)),
            (error: unknown) => {
                this.browser = undefined;
                throw error;
            },
        );
        return this.browser;
    }
}

/** Starts a headless Chromium that leaves the handling of signals to the server's own shutdown. */
export async function launchChromium(config: Pick<Config, "chromiumPath">): Promise<Browser> {
    return chromium.launch({
        executablePath: getChromiumPath(config),
        handleSIGHUP: false,
        handleSIGINT: false,
        handleSIGTERM: false,
    });
}

async function printPage(browser: Browser, source: PdfSource): Promise<Buffer> {
    const context = await browser.newContext({ javaScriptEnabled: false });
    try {
        await context.route("**/*", (route) => serveResource(route, source));
        const page = await context.newPage();
        await page.goto(ORIGIN, { timeout: 0 });
        await waitForFonts(page);
        return await page.pdf({ preferCSSPageSize: true, printBackground: true, tagged: true, outline: true });
    } finally {
        await context.close();
    }
}

/** Without one installed font, of any script, Chromium loads no web font and would print blank pages. */
async function waitForFonts(page: Page): Promise<void> {
    const hasFont = 'document.fonts.ready.then((fonts) => [...fonts].some((font) => font.status === "loaded"))';
    if (!(await page.evaluate(hasFont))) {
        throw new ConfigurationError("Chromium loaded no font: install any one TrueType font, such as DejaVu Sans.");
    }
}

function serveResource(route: Route, source: PdfSource): Promise<void> {
    const { origin, pathname } = new URL(route.request().url());
    if (origin !== ORIGIN) {
        return route.abort();
    }
    if (pathname === "/") {
        return route.fulfill({ contentType: "text/html", body: source.html });
    }
    if (pathname === "/styles.css") {
        return route.fulfill({ contentType: "text/css", body: source.css });
    }
    const fontFile = resolveFontFile(pathname);
    return fontFile ? route.fulfill({ path: fontFile }) : route.abort();
}
