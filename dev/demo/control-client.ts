import type { Plan } from "../../src/models/api";

/** Calls the dev server's control interface, which listens on loopback at the port after the API's. */
async function requestControl(apiUrl: string, route: string, init?: RequestInit): Promise<Response> {
    const url = `http://127.0.0.1:${Number(new URL(apiUrl).port) + 1}${route}`;
    const response = await fetch(url, init);
    if (!response.ok) {
        throw new Error(`Control request failed: url=${url} status=${response.status}`);
    }
    return response;
}

/** Grants `plan` to `email`, creating the account if needed. */
export async function grantPlan(apiUrl: string, email: string, plan: Plan): Promise<void> {
    await requestControl(apiUrl, "/plan", {
        method: "PUT",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ email, plan }),
    });
}

/** Returns the code in the last sign-in email to `email`. */
export async function getSignInCode(apiUrl: string, email: string): Promise<string> {
    const response = await requestControl(apiUrl, `/mail/latest?to=${encodeURIComponent(email)}`);
    return ((await response.json()) as { code: string }).code;
}

/** Tells whether the server's AI calls go to the fake Gemini, and so cost nothing. */
export async function isGeminiFake(apiUrl: string): Promise<boolean> {
    const response = await requestControl(apiUrl, "/gemini");
    return ((await response.json()) as { isFake: boolean }).isFake;
}
