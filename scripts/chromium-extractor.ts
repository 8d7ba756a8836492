import { type Browser, chromium, type Page } from "@playwright/test";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import type { ByteSource } from "../src/services/extractor/extractor";
import { ExtractorClient } from "../src/services/extractor/extractor-client";
import type { PageHandle, PageListener } from "../src/services/extractor/page-connection";
import { findChromium } from "./chromium";
import { buildExtractorPage } from "./extractor-page";

export interface ChromiumExtractor {
    extractor: ExtractorClient;
    browser: Browser;
    close(): Promise<void>;
}

/** Builds the extractor page from the current sources and runs it in Chromium, behind the phone's client. */
export async function launchChromiumExtractor(entryPoint?: string): Promise<ChromiumExtractor> {
    const executablePath = findChromium();
    const directory = await mkdtemp(join(tmpdir(), "clearleaf-extractor-"));
    const pagePath = join(directory, "extractor.html");
    await buildExtractorPage(pagePath, entryPoint);
    const browser = await chromium.launch({ executablePath });
    const extractor = new ExtractorClient((listener) => openPage(browser, pagePath, listener));
    return {
        extractor,
        browser,
        close: async () => {
            extractor.close();
            await browser.close();
            await rm(directory, { recursive: true });
        },
    };
}

/** Returns a ByteSource that reads from memory. */
export function createBufferSource(bytes: Uint8Array): ByteSource {
    return {
        sizeBytes: bytes.length,
        readBase64: async (position, length) =>
            Buffer.from(bytes.subarray(position, position + length)).toString("base64"),
    };
}

function openPage(browser: Browser, pagePath: string, listener: PageListener): PageHandle {
    const reportFailure = (error: unknown): void => listener.onTerminated(String(error));
    const loadedPage = loadPage(browser, pagePath, listener);
    loadedPage.catch(reportFailure);
    return {
        postMessage: (message) => {
            loadedPage
                .then((page) =>
                    page.evaluate((data) => window.dispatchEvent(new MessageEvent("message", { data })), message),
                )
                .catch(reportFailure);
        },
        close: () => {
            loadedPage.then((page) => page.close()).catch(reportFailure);
        },
    };
}

async function loadPage(browser: Browser, pagePath: string, listener: PageListener): Promise<Page> {
    const page = await browser.newPage();
    page.on("crash", () => listener.onTerminated("The page crashed"));
    page.on("close", () => listener.onTerminated("The page was closed"));
    page.on("pageerror", (error) => console.error(error));
    await page.exposeFunction("postToHost", listener.onMessage);
    await page.addInitScript("window.ReactNativeWebView = { postMessage: (message) => window.postToHost(message) };");
    await page.goto(pathToFileURL(pagePath).href);
    return page;
}
