import type { App } from "../module.js";
import { sanitizeJson } from "../text.js";

/** Accepts only JSON bodies, and removes the characters that PostgreSQL cannot store before they are parsed. */
export function registerJsonParser(app: App): void {
    const parseJson = app.getDefaultJsonParser("error", "error");
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) => {
        void parseJson(request, sanitizeJson(body), done);
    });
}
