export const API_URL = "https://api.clearleaf.example";

/** Builds an error response in the API's format. */
export function createErrorResponse(status, code) {
    return new Response(JSON.stringify({ code, message: code }), { status });
}

/**
 * Replaces `fetch` with handlers keyed like "POST /documents/:id/translate". A handler gets `{id, body, query}` and
 * returns a Response, a JSON value, or nothing for 204. A route without a handler acts as an unreachable server.
 */
export function stubServer(handlers = {}) {
    const server = {
        handlers,
        requests: [],
        getRequests: (route) => server.requests.filter((request) => request.route === route),
    };
    globalThis.fetch = async (request) => {
        const url = new URL(request.url);
        const id = url.pathname.match(/[0-9a-f-]{36}/)?.[0];
        const route = `${request.method} ${id ? url.pathname.replace(id, ":id") : url.pathname}`;
        const text = await request.text();
        const body = request.headers.get("Content-Type") === "application/json" && text ? JSON.parse(text) : text;
        const call = { route, id, body, query: Object.fromEntries(url.searchParams) };
        if (!server.handlers[route]) {
            throw new TypeError("Network request failed");
        }
        server.requests.push(call);
        const value = await server.handlers[route](call);
        if (value instanceof Response) {
            return value;
        }
        return value === undefined ? new Response(null, { status: 204 }) : new Response(JSON.stringify(value));
    };
    return server;
}
