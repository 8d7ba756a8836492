import { addFile, expect, getButton, getText, goBack, signIn, test } from "./support/app";
import {
    askQuestion,
    createReport,
    getCitations,
    getQuestionInput,
    LEASES,
    POLL_URL,
    rewriteAnswers,
    SEND_URL,
} from "./support/chat";

async function openChat(page, file) {
    await signIn(page);
    await addFile(page, file);
    await getButton(page, "Chat").click();
}

/** Builds `turnCount` questions that precede `answer` and each have a copy of it. */
function createEarlierTurns(answer, turnCount) {
    return Array.from({ length: turnCount }, (_, index) => {
        const createdAt = new Date(index * 1_000).toISOString();
        const questionId = `question-${index}`;
        return [
            { ...answer, createdAt, id: questionId, role: "user", questionId: null, text: `Earlier question ${index}` },
            { ...answer, createdAt, id: `answer-${index}`, questionId },
        ];
    }).flat();
}

test("check 7: a question that the document does not cover gets no citation", async ({ page }) => {
    await openChat(page, LEASES[0]);

    await askQuestion(page, "Who won the football championship?");

    await expect(getText(page, "The document does not say.")).toBeVisible();
    await expect(getCitations(page)).toHaveCount(0);
});

test("a citation opens its passage deep in a 1,000-page document", async ({ page }) => {
    const fact = "A colony of spoonbills nested beside the abandoned lighthouse.";
    await openChat(page, createReport("Coastal survey", 1_000, { 873: fact }));
    await askQuestion(page, "Where did the spoonbills nest?");

    await page.getByRole("link", { name: "Open the passage in Coastal survey, p. 873" }).click();

    await expect(page).toHaveURL(/\/documents\//);
    await expect(getText(page, /spoonbills nested beside/)).toBeInViewport();
});

test("Back from a passage returns to the same message", async ({ page }) => {
    await openChat(page, LEASES[0]);
    for (const text of ["How much is the rent?", "When is the deposit returned?", ...Array(5).fill("Notice period?")]) {
        await askQuestion(page, text);
    }
    await expect(getButton(page, "Copy answer").last()).toBeInViewport();
    const citation = page.getByRole("link", { name: /§ 1\.2/ });
    await page.mouse.move(195, 300);
    await expect(async () => {
        await page.mouse.wheel(0, -200);
        await expect(citation).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
    const expectedBox = await citation.boundingBox();
    await citation.click();
    await expect(page).toHaveURL(/\/documents\//);

    await goBack(page);

    await expect.poll(() => citation.boundingBox()).toEqual(expectedBox);
});

test("a thread of 500 messages opens at its last answer and renders only what is near it", async ({ page }) => {
    await openChat(page, LEASES[0]);
    await page.route(POLL_URL, async (route) => {
        const response = await route.fetch();
        const changes = await response.json();
        const answer = changes.messages.find((message) => message.statements.length > 0);
        const messages = answer ? [...createEarlierTurns(answer, 249), ...changes.messages] : changes.messages;
        await route.fulfill({ response, json: { ...changes, messages } });
    });
    await askQuestion(page, "How much is the rent?");
    await expect(getText(page, "Earlier question 248")).toBeVisible();
    await goBack(page);

    await getButton(page, "Chat").click();

    await expect(getText(page, "How much is the rent?")).toBeInViewport();
    expect(await getCitations(page).count()).toBeLessThan(30);
});

test("a long answer is shown from its first line, with a way to its end", async ({ page }) => {
    await openChat(page, LEASES[0]);
    await rewriteAnswers(page, (answer) => ({ ...answer, statements: Array(15).fill(answer.statements[0]) }));

    await askQuestion(page, "How much is the rent?");

    await expect(getButton(page, "Go to the latest message")).toBeVisible();
    await expect(getText(page, "How much is the rent?")).toBeInViewport();
});

test("a question that was in flight when the app stopped can be sent with Retry", async ({ page }) => {
    await openChat(page, LEASES[0]);
    await page.route(SEND_URL, () => undefined);
    await askQuestion(page, "How much is the rent?");
    await page.reload();
    await page.unrouteAll({ behavior: "ignoreErrors" });

    await getButton(page, "Retry").click();

    await expect(getText(page, /monthly rent is 980 euros/)).toBeVisible();
});

test("a draft is still in the input after a restart", async ({ page }) => {
    await openChat(page, LEASES[0]);
    await getQuestionInput(page).fill("May I keep a");

    await page.reload();

    await expect(getQuestionInput(page)).toHaveValue("May I keep a");
});
