import { createApiClient } from "@/api/client";

import { API_URL, createErrorResponse, stubServer } from "../../test/stub-server";

it("throws the server's error code", async () => {
    stubServer({ "GET /me": () => createErrorResponse(429, "rate_limited") });

    await expect(createApiClient(API_URL).GET("/me")).rejects.toMatchObject({ status: 429, code: "rate_limited" });
});

it.each([
    ["an HTML page", "<html>Log in to this network</html>"],
    ["JSON of another shape", '{"message":"Unauthorized"}'],
])("treats a proxy's 401 with %s as an outage, and keeps the session", async (_description, body) => {
    const onUnauthorized = jest.fn();
    stubServer({ "GET /me": () => new Response(body, { status: 401 }) });

    await expect(createApiClient(API_URL, "token", onUnauthorized).GET("/me")).rejects.toMatchObject({
        code: "service_unavailable",
    });

    expect(onUnauthorized).not.toHaveBeenCalled();
});
