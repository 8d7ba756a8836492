import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { PROJECT_DIRECTORY } from "../support/config";

const SMALL_VIEWPORT = { width: 320, height: 568 };
const SERIOUS_IMPACTS = ["serious", "critical"];

async function saveScreenshot(page, directory, name) {
    // Lists lay themselves out over a few frames after a change.
    await page.evaluate(async () => {
        await document.fonts.ready;
        for (let frame = 0; frame < 8; frame++) {
            await new Promise(requestAnimationFrame);
        }
    });
    await page.screenshot({ path: path.join(PROJECT_DIRECTORY, "screenshots", directory, `${name}.png`) });
}

async function expectAccessible(page, name) {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
    const findings = violations
        .filter((violation) => SERIOUS_IMPACTS.includes(violation.impact))
        .map((violation) => `${violation.id}: ${violation.nodes[0].html.slice(0, 300)}`);
    expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

/** Saves the current screen in light and dark, and checks both with axe. A main screen is also saved at 320×568. */
export async function captureScreen(page, name, { isMain = false } = {}) {
    await page.mouse.move(0, 0);
    for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(page, colorScheme, name);
        await expectAccessible(page, `${name} (${colorScheme})`);
    }
    if (isMain) {
        const viewport = page.viewportSize();
        await page.setViewportSize(SMALL_VIEWPORT);
        await saveScreenshot(page, "small", name);
        await page.setViewportSize(viewport);
    }
}
