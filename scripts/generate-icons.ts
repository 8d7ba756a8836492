import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { COLORS } from "../src/theme/colors";
import { findChromium } from "./chromium";

const SIZE = 1024;

// Android masks an adaptive icon to its middle two thirds, so the foreground is drawn smaller.
const ICONS = [
    { path: "assets/icon.png", background: COLORS.light.primary, scale: 1.2 },
    { path: "assets/icon-foreground.png", background: "transparent", scale: 0.85 },
];

async function generateIcons(): Promise<void> {
    const svg = readFileSync("assets/icon.svg", "utf8");
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
    for (const { path, background, scale } of ICONS) {
        await page.setContent(
            `<body style="margin:0;background:${background}"><div style="scale:${scale}">${svg}</div>`,
        );
        await page.screenshot({ path, omitBackground: background === "transparent" });
    }
    await browser.close();
}

void generateIcons();
