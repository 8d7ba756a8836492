import { chromium, type Page } from "playwright-core";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { startMailServer } from "../../dev/mail-server.js";
import { getChromiumPath } from "../../src/chromium.js";
import { SignInAttempt } from "../../src/modules/auth/model.js";
import { generateEmail } from "../support/factories.js";
import { CODE_CHALLENGE, CODE_VERIFIER } from "../support/sign-in.js";
import { startTestServer } from "../support/test-server.js";

const mailServer = await startMailServer();
const server = await startTestServer({ env: { SMTP_URL: mailServer.url } });
const origin = await server.app.listen({ host: "127.0.0.1", port: 0 });
const redirectUri = `${origin}/health`;
server.context.config.http.redirectUris.push(redirectUri);
const browser = await chromium.launch({ executablePath: getChromiumPath(server.context.config) });
afterAll(async () => {
    await browser.close();
    await Promise.all([server.close(), mailServer.close()]);
});

function buildPagePath(overrides: Record<string, string> = {}) {
    const query = new URLSearchParams({
        redirect_uri: redirectUri,
        state: "state",
        code_challenge: CODE_CHALLENGE,
        code_challenge_method: "S256",
        ...overrides,
    });
    return `/auth/sign-in?${query.toString()}`;
}

async function openPage(overrides?: Record<string, string>) {
    const page = await browser.newPage();
    onTestFinished(() => page.close());
    await page.goto(origin + buildPagePath(overrides));
    return page;
}

async function submitEmail(page: Page, email: string) {
    await page.getByLabel("Email").fill(email);
    await page.getByRole("button", { name: "Send code" }).click();
}

async function requestCode(page: Page) {
    const email = generateEmail();
    await submitEmail(page, email);
    await page.getByLabel("Code").waitFor();
    return mailServer.getLatestMail(email)?.code ?? "";
}

async function submitCode(page: Page, code: string) {
    await page.getByLabel("Code").fill(code);
    await page.getByRole("button", { name: "Sign in" }).click();
}

async function waitForRedirect(page: Page) {
    await page.waitForURL((url) => url.href.startsWith(redirectUri));
    return new URL(page.url()).searchParams;
}

const readAlert = (page: Page) => page.getByRole("alert").filter({ hasText: /./ }).textContent();

async function submitExpiredCode(page: Page) {
    const code = await requestCode(page);
    await SignInAttempt.update({ expiresAt: new Date(0) }, { where: {} });
    await submitCode(page, code);
    await readAlert(page);
}

describe("the sign-in page", () => {
    it("redirects with an authorization code that yields a token", async () => {
        const page = await openPage();
        await submitCode(page, await requestCode(page));
        const code = (await waitForRedirect(page)).get("code");

        const response = await server.request(null, "POST", "/auth/token", {
            code,
            codeVerifier: CODE_VERIFIER,
            redirectUri,
        });

        expect(response.json()).toMatchObject({ token: expect.any(String) });
    });

    it("returns a state that holds markup unchanged", async () => {
        const state = '"><b>&code=x';
        const page = await openPage({ state });

        await submitCode(page, await requestCode(page));

        expect((await waitForRedirect(page)).get("state")).toBe(state);
    });

    it("accepts a code after a reload", async () => {
        const page = await openPage();
        const code = await requestCode(page);
        await page.reload();

        await submitCode(page, code);

        expect((await waitForRedirect(page)).has("code")).toBe(true);
    });

    it("accepts a pasted code that holds spaces", async () => {
        const page = await openPage();
        const code = await requestCode(page);

        await submitCode(page, ` ${code.slice(0, 3)} ${code.slice(3)} `);

        expect((await waitForRedirect(page)).has("code")).toBe(true);
    });

    it("explains a wrong code", async () => {
        const page = await openPage();
        const code = await requestCode(page);

        await submitCode(page, code === "000000" ? "000001" : "000000");

        expect(await readAlert(page)).toContain("That code isn’t right");
    });

    it("makes a new code the main action after an expired one", async () => {
        const page = await openPage();

        await submitExpiredCode(page);

        expect(await page.locator(".primary:visible").allTextContents()).toEqual(["Send a new code"]);
    });

    it("accepts the new code after an expired one", async () => {
        const page = await openPage();
        await submitExpiredCode(page);
        await page.getByRole("button", { name: "Send a new code" }).click();
        await page.getByText("A new code is on its way.").waitFor();
        const email = await page.locator("#recipient").innerText();

        await submitCode(page, mailServer.getLatestMail(email)?.code ?? "");

        expect((await waitForRedirect(page)).has("code")).toBe(true);
    });

    it("explains an incomplete address", async () => {
        const page = await openPage();

        await submitEmail(page, "name");

        expect(await readAlert(page)).toContain("complete email address");
    });

    it("explains a lost connection", async () => {
        const page = await openPage();
        await page.context().setOffline(true);

        await submitEmail(page, generateEmail());

        expect(await readAlert(page)).toContain("Check your connection");
    });

    it("uses the first supported language of ui_locales", async () => {
        const response = await server.request(null, "GET", buildPagePath({ ui_locales: "ja zh-Hans en" }));

        expect(response.body).toContain('<html lang="zh">');
    });

    it.each<Record<string, string>>([{ redirect_uri: "other://auth" }, { code_challenge_method: "plain" }])(
        "is refused for %j",
        async (overrides) => {
            const response = await server.request(null, "GET", buildPagePath(overrides));

            expect(response.statusCode).toBe(400);
        },
    );
});
