import { createEmail, expect, getButton, test } from "../support/app";
import { API_URL, PREVIEW_URL } from "../support/config";
import { getLatestMail } from "../support/control";
import { captureScreen } from "./capture";

const MAX_GUESS_COUNT = 5;

function getSignInUrl(overrides = {}) {
    const query = new URLSearchParams({
        redirect_uri: `${PREVIEW_URL}/auth`,
        state: "state",
        code_challenge: "c".repeat(43),
        code_challenge_method: "S256",
        ...overrides,
    });
    return `${API_URL}/auth/sign-in?${query}`;
}

async function submitStep(page, label, value) {
    await page.getByLabel(label).fill(value);
    await getButton(page, label === "Email" ? "Send code" : "Sign in").click();
}

async function captureFeedback(page, name, text) {
    await expect(page.getByRole("alert").filter({ hasText: text })).toBeVisible();
    await captureScreen(page, `sign-in-${name}`);
}

async function refuseNextRequest(page, route, status, code) {
    await page.route(`${API_URL}/auth/${route}`, (request) => request.fulfill({ status, json: { code } }), {
        times: 1,
    });
}

async function openCodeStep(page, email = createEmail()) {
    await page.goto(getSignInUrl());
    await submitStep(page, "Email", email);
    await expect(page.getByLabel("Code")).toBeVisible();
    return email;
}

test("sign-in page: email step", async ({ page }) => {
    await page.goto(getSignInUrl());
    await captureScreen(page, "sign-in-email", { isMain: true });

    await submitStep(page, "Email", "reader@");
    await captureFeedback(page, "email-invalid", "complete email address");

    await refuseNextRequest(page, "start", 429, "rate_limited");
    await submitStep(page, "Email", createEmail());
    await captureFeedback(page, "email-rate-limited", "Too many codes");

    await refuseNextRequest(page, "start", 503, "service_unavailable");
    await submitStep(page, "Email", createEmail());
    await captureFeedback(page, "email-unavailable", "on our side");

    await page.route(`${API_URL}/auth/start`, (route) => route.abort());
    await submitStep(page, "Email", createEmail());
    await captureFeedback(page, "email-offline", "can’t reach");
});

test("sign-in page: code step", async ({ page }) => {
    const email = await openCodeStep(page, `a-reader-with-an-unusually-long-address.${createEmail()}`);
    await captureScreen(page, "sign-in-code", { isMain: true });

    await submitStep(page, "Code", "123");
    await captureFeedback(page, "code-incomplete", "all six digits");

    const wrongCode = (await getLatestMail(email)).code === "111111" ? "222222" : "111111";
    for (let guess = 0; guess < MAX_GUESS_COUNT; guess++) {
        await submitStep(page, "Code", wrongCode);
    }
    await captureFeedback(page, "code-wrong", "isn’t right");
    await submitStep(page, "Code", wrongCode);
    await captureFeedback(page, "code-locked", "Too many wrong tries");

    await getButton(page, "Send a new code").click();
    await captureFeedback(page, "code-resent", "on its way");

    await refuseNextRequest(page, "verify", 400, "expired_code");
    await submitStep(page, "Code", wrongCode);
    await captureFeedback(page, "code-expired", "has expired");
});

test("sign-in page: finished", async ({ page }) => {
    const email = await openCodeStep(page);
    // A 204 leaves the page in place, as a browser does when it hands the redirect to the app.
    await page.route(`${PREVIEW_URL}/auth?*`, (route) => route.fulfill({ status: 204 }));
    await submitStep(page, "Code", (await getLatestMail(email)).code);
    await expect(page.getByRole("link", { name: "Open Clearleaf" })).toBeVisible();
    await captureScreen(page, "sign-in-done");
});

test("sign-in page: German", async ({ page }) => {
    await page.goto(getSignInUrl({ ui_locales: "de" }));
    await captureScreen(page, "sign-in-german", { isMain: true });
});

test("sign-in email", async ({ page }) => {
    const email = await openCodeStep(page);
    await page.goto("about:blank");
    await page.setContent((await getLatestMail(email)).html);
    await captureScreen(page, "sign-in-mail", { isMain: true });
});
