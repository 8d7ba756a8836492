import type { Browser } from "playwright-core";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { launchChromium, PdfRenderer } from "../../src/modules/exports/pdf-renderer.js";
import { buildPdfSource } from "../../src/modules/exports/result-html.js";
import { buildContent } from "./build-content.js";
import { readPages } from "./read-pdf.js";
import { buildRendererConfig } from "./renderer-config.js";

const loadSource = () => buildPdfSource(buildContent(["Miete"]));
const loadWithoutSettling = () => new Promise<never>(() => undefined);

function createRenderer() {
    const launch = vi.fn(launchChromium);
    const config = buildRendererConfig();
    const renderer = new PdfRenderer(config, launch);
    onTestFinished(() => renderer.close());
    return { renderer, config, launch, getBrowser: () => launch.mock.results[0]?.value as Promise<Browser> };
}

async function killBrowser(browser: Browser) {
    const session = await browser.newBrowserCDPSession();
    const { processInfo } = await session.send("SystemInfo.getProcessInfo");
    for (const { id } of processInfo.filter(({ type }) => type === "browser")) {
        process.kill(id, "SIGKILL");
    }
}

describe("PdfRenderer", () => {
    it("shares one Chromium among exports", async () => {
        const { renderer, launch } = createRenderer();

        await Promise.all([1, 2, 3].map(() => renderer.render(loadSource)));

        expect(launch).toHaveBeenCalledTimes(1);
    });

    it("restarts a Chromium that was killed", async () => {
        const { renderer, getBrowser } = createRenderer();
        await renderer.render(loadSource);
        await killBrowser(await getBrowser());

        const pdf = await renderer.render(loadSource);

        expect(await readPages(pdf)).toEqual([expect.stringContaining("Miete")]);
    });

    it("launches Chromium again after a failed launch", async () => {
        const { renderer, launch } = createRenderer();
        launch.mockRejectedValueOnce(new Error("Out of memory"));
        await expect(renderer.render(loadSource)).rejects.toThrow("Out of memory");

        const pdf = await renderer.render(loadSource);

        expect(await readPages(pdf)).toHaveLength(1);
    });

    it("refuses an export that exceeds the timeout", async () => {
        const { renderer, config } = createRenderer();
        config.exportTimeoutMs = 1;

        await expect(renderer.render(loadSource)).rejects.toMatchObject({
            code: "service_unavailable",
            message: expect.stringContaining("limit of 1 ms"),
        });
    });

    it("renders the next export after a timeout", async () => {
        const { renderer, config } = createRenderer();
        config.exportTimeoutMs = 1;
        await Promise.allSettled([renderer.render(loadSource)]);
        config.exportTimeoutMs = 60_000;

        const pdf = await renderer.render(loadSource);

        expect(await readPages(pdf)).toHaveLength(1);
    });

    it("names the cause instead of printing blank pages when no font loads", async () => {
        const { renderer } = createRenderer();

        const promise = renderer.render(async () => ({ ...(await loadSource()), css: "" }));

        await expect(promise).rejects.toThrow("install any one TrueType font");
    });

    it("runs no more exports at once than configured", async () => {
        const { renderer } = createRenderer();
        const load = vi.fn(loadWithoutSettling);

        void Promise.all([1, 2, 3].map(() => renderer.render(load)));

        await expect.poll(() => load).toHaveBeenCalledTimes(2);
    });

    it("refuses an export when ten are waiting", async () => {
        const { renderer } = createRenderer();
        void Promise.all(Array.from({ length: 12 }, () => renderer.render(loadWithoutSettling)));

        await expect(renderer.render(loadSource)).rejects.toMatchObject({ code: "service_unavailable" });
    });
});
