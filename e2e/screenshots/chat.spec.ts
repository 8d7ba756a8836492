import { addFile, continueAsGuest, expect, getButton, getText, signIn, test } from "../support/app";
import {
    addFiles,
    askQuestion,
    createChannel,
    createLease,
    getCitations,
    getQuestionInput,
    LEASES,
    POLL_URL,
    rewriteAnswers,
    SEND_URL,
} from "../support/chat";
import { captureScreen } from "./capture";

test("a Document's chat", async ({ page, context }) => {
    await signIn(page);
    await addFile(page, LEASES[0]);
    await getButton(page, "Chat").click();
    await expect(getText(page, "Ask this document")).toBeVisible();
    await captureScreen(page, "chat-empty", { isMain: true });

    await askQuestion(page, "When is the deposit returned?");
    await expect(getCitations(page)).toHaveCount(1);
    await page.route(POLL_URL, () => undefined);
    await askQuestion(page, "Is parking included?");
    await captureScreen(page, "chat-thinking");

    await context.setOffline(true);
    await expect(getText(page, /when the connection is back/)).toBeVisible();
    await captureScreen(page, "chat-offline");

    await page.unrouteAll({ behavior: "ignoreErrors" });
    await context.setOffline(false);
    await page.reload();
    await expect(getText(page, "The document does not say.")).toBeVisible();
    await getQuestionInput(page).fill("Please compare this clause with the usual wording. ".repeat(40));
    await captureScreen(page, "chat-too-long");

    await rewriteAnswers(page, (answer) => ({ ...answer, status: "failed", errorCode: "timeout" }));
    await askQuestion(page, "How much is the rent?");
    await expect(getText(page, /took too long/)).toBeVisible();
    await page.route(SEND_URL, (route) => route.abort());
    await askQuestion(page, "May I sublet a room?");
    await expect(getText(page, "Not sent")).toBeVisible();
    await captureScreen(page, "chat-failed", { isMain: true });

    await getButton(page, "More").click();
    await captureScreen(page, "chat-menu");
    await getButton(page, "Clear history").click();
    await captureScreen(page, "chat-clear");
});

test("a Channel's chat", async ({ page }) => {
    await signIn(page, { plan: "pro" });
    await addFiles(page, LEASES);
    await createChannel(page, "Flat hunt", ["Hafenweg", "Lindenstraße", "Parkallee"]);
    await getButton(page, "Chat").click();
    await askQuestion(page, "Which lease has the shortest notice period?");
    await askQuestion(page, "Is parking included?");
    await expect(getText(page, "These documents do not say.")).toBeVisible();
    await captureScreen(page, "chat-channel", { isMain: true });

    await rewriteAnswers(page, (answer) => ({
        ...answer,
        statements: answer.statements.map(({ text, citations }) => ({
            text,
            citations: citations.map((citation) => ({ ...citation, isVerified: false })),
        })),
        silentDocumentIds: [],
        partlySearchedDocumentIds: answer.silentDocumentIds,
    }));
    await askQuestion(page, "Where can bicycles be stored?");
    await expect(getText(page, /Unverified/)).toBeInViewport();
    await captureScreen(page, "chat-unverified", { isMain: true });

    const chatUrl = page.url();
    await page.goto("/");
    for (const title of ["Hafenweg", "Parkallee"]) {
        await page.getByRole("button", { name: title }).first().click();
        await getButton(page, "More").click();
        await getButton(page, "Delete").click();
        await expect(getText(page, `Delete “${title}”?`)).toBeVisible();
        await getButton(page, "Delete").click();
        await expect(getText(page, title)).toHaveCount(0);
    }
    await page.goto(chatUrl);
    await expect(getText(page, /needs at least 2 documents/)).toBeVisible();
    await captureScreen(page, "chat-too-few-documents");
});

test("a chat with long and right-to-left text", async ({ page }) => {
    const title = "Framework agreement on the maintenance of lifts, heating and fire safety equipment";
    await signIn(page);
    await addFile(page, createLease(title, 300, "The lift is inspected every year."));
    await getButton(page, "Chat").click();
    await rewriteAnswers(page, (answer) => ({
        ...answer,
        statements: answer.statements.flatMap(({ text, citations: [citation] }) => [
            { text: "يتم فحص المصعد مرة كل عام على نفقة المالك، ويجب إبلاغ المستأجر مسبقًا.", citations: [citation] },
            ...Array(6).fill({ text: `${text} `.repeat(4), citations: [citation, { ...citation, isVerified: false }] }),
        ]),
    }));
    await askQuestion(page, "When is the lift inspected?");
    await expect(getCitations(page).first()).toBeInViewport();
    await captureScreen(page, "chat-long-text", { isMain: true });
});

test("a chat beyond the quota", async ({ page }) => {
    await signIn(page);
    await addFiles(page, LEASES);
    await createChannel(page, "Flat hunt", ["Hafenweg", "Lindenstraße", "Parkallee"]);
    await getButton(page, "Chat").click();
    await getButton(page, "How do these documents differ?").click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen(page, "chat-quota-sheet");

    await getButton(page, "Close").click();
    await captureScreen(page, "chat-quota-reached");
});

test("a guest's chat", async ({ page }) => {
    await continueAsGuest(page);
    await addFile(page, LEASES[0]);
    await page.goto(page.url().replace("/documents/", "/threads/"));
    await expect(getText(page, "Sign in to chat")).toBeVisible();
    await captureScreen(page, "chat-guest");
});
