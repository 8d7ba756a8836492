import { addFile, createTextFile, expect, getButton, goBack, openTab } from "./app";

export const POLL_URL = "**/threads/*/messages?*";
export const SEND_URL = "**/threads/*/messages";

const PAGE_BREAK = "\f";

/** Builds a short lease whose last clause is `lastClause`. */
export function createLease(title, rent, lastClause) {
    const clauses = [
        `1.1 The monthly rent is ${rent} euros, payable by the third working day of each month.`,
        "1.2 The deposit is returned within six months after the tenant has moved out.",
        `1.3 ${lastClause}`,
    ];
    return createTextFile(title, ["Residential lease", ...clauses].join("\n\n"));
}

export const LEASES = [
    createLease("Hafenweg", 980, "The notice period is three months, and notice must be given in writing."),
    createLease("Lindenstraße", 1125, "The notice period is one month, counted from the end of a month."),
    createLease("Parkallee", 1240, "Bicycles may be stored in the courtyard shed at no extra charge."),
];

/** Builds a report of `pageCount` pages of about 700 characters; `factsByPage` adds a paragraph to some of them. */
export function createReport(title, pageCount, factsByPage = {}) {
    const pages = Array.from({ length: pageCount }, (_, index) => {
        const paragraphs = ["north", "east", "south", "west"].map(
            (side) =>
                `Survey ${index + 1} measured the ${side} embankment at low tide. The crew recorded sediment depth, ` +
                "salinity and vegetation cover, and found them within the expected seasonal range.",
        );
        paragraphs.splice(2, 0, ...(factsByPage[index + 1] ? [factsByPage[index + 1]] : []));
        return `${paragraphs.join("\n\n")}\n\n`;
    });
    return createTextFile(title, pages.join(PAGE_BREAK));
}

/** From the Library, adds `files` and returns to it. */
export async function addFiles(page, files) {
    for (const file of files) {
        await addFile(page, file);
        await goBack(page);
    }
}

export async function toggleMembers(page, titles) {
    for (const title of titles) {
        await page.getByRole("checkbox", { name: title }).click();
    }
}

/** From a tab, creates a Channel of the Documents `titles` and waits for its screen. */
export async function createChannel(page, name, titles) {
    await openTab(page, "Channels");
    await getButton(page, "New channel").click();
    await page.getByRole("textbox", { name: "Name" }).fill(name);
    await toggleMembers(page, titles);
    await getButton(page, "Create channel").click();
    await expect(page.getByRole("heading", { name })).toBeVisible();
}

export function getQuestionInput(page) {
    return page.getByRole("textbox", { name: /^Ask about/ });
}

/** In a chat, sends `text` once the previous answer has arrived. */
export async function askQuestion(page, text) {
    await getQuestionInput(page).fill(text);
    await getButton(page, "Send").click();
    await expect(getQuestionInput(page)).toHaveValue("");
}

export function getCitations(page) {
    return page.getByRole("link", { name: /^Open the (unverified )?passage/ });
}

/** Passes each finished answer that polling returns through `transformAnswer`. */
export async function rewriteAnswers(page, transformAnswer) {
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.route(POLL_URL, async (route) => {
        const response = await route.fetch();
        const changes = await response.json();
        const messages = changes.messages.map((message) =>
            message.role === "assistant" && message.status === "sent" ? transformAnswer(message) : message,
        );
        await route.fulfill({ response, json: { ...changes, messages } });
    });
}
