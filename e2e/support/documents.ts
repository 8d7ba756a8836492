import { createTextFile } from "./app";

const TOPICS = ["heating", "parking", "cleaning", "storage", "insurance", "repairs", "visitors", "laundry"];

/** A contract of numbered clauses of about 250 characters, each of which holds "lease agreement" once. */
export function createLongContract(title, clauseCount) {
    const clauses = Array.from({ length: clauseCount }, (_, index) => {
        const topic = TOPICS[index % TOPICS.length];
        return (
            `Clause ${index + 1} concerns ${topic}. Under this lease agreement, questions of ${topic} are settled ` +
            `in writing within ${(index % 20) + 5} days, and whoever caused the cost bears it. A late reply counts as ` +
            `consent, provided that a reminder was sent first.`
        );
    });
    return createTextFile(title, clauses.join("\n\n"));
}

/** Waits until a reading position between the Section orders `minimum` and `maximum` has been saved. */
export async function waitForReadingPosition(page, minimum, maximum) {
    await page.waitForFunction(
        ([minimum, maximum]) =>
            Object.entries(localStorage)
                .filter(([key]) => key.includes("reading-positions"))
                .map(([, json]) => JSON.parse(json).order)
                .some((order) => order >= minimum && order <= maximum),
        [minimum, maximum],
    );
}
