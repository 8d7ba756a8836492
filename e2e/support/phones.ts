import { test as appTest } from "./app";
import { API_URL } from "./config";

const OFFLINE_KEY = "e2e-offline";

/** Adds `secondPage`: another phone, with storage of its own. */
export const test = appTest.extend({
    async secondPage({ browser }, providePage) {
        const context = await browser.newContext();
        await context.routeWebSocket(/\/(hot|message)/, () => undefined);
        await providePage(await context.newPage());
        await context.close();
    },
});

function overrideOnlineState(offlineKey) {
    Object.defineProperty(navigator, "onLine", {
        configurable: true,
        get: () => localStorage.getItem(offlineKey) === null,
    });
}

/** Cuts the phone's network, also across restarts. The bundle still loads, as it is installed on a real phone. */
export async function goOffline(page) {
    await page.route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"));
    await page.addInitScript(overrideOnlineState, OFFLINE_KEY);
    await page.evaluate(overrideOnlineState, OFFLINE_KEY);
    await page.evaluate((key) => {
        localStorage.setItem(key, "true");
        window.dispatchEvent(new Event("offline"));
    }, OFFLINE_KEY);
}

export async function goOnline(page) {
    await page.unroute(`${API_URL}/**`);
    await page.evaluate((key) => {
        localStorage.removeItem(key);
        window.dispatchEvent(new Event("online"));
    }, OFFLINE_KEY);
}

/** Launches the app again, with its storage kept. */
export async function restartApp(page) {
    await page.goto("/");
}
