import { expect } from "@playwright/test";

import { CONTROL_URL } from "./config";

async function putControl(route, body) {
    const response = await fetch(CONTROL_URL + route, {
        method: "PUT",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(body),
    });
    expect(response.ok).toBe(true);
}

export function setPlan(email, plan) {
    return putControl("/plan", { email, plan });
}

/** Replaces the fake Gemini's behaviour; `{}` resets it. */
export function setGeminiBehavior(behavior) {
    return putControl("/gemini", behavior);
}

/** Returns the `code` and `html` of the last email to `email`. */
export async function getLatestMail(email) {
    const response = await fetch(`${CONTROL_URL}/mail/latest?to=${encodeURIComponent(email)}`);
    return response.json();
}
