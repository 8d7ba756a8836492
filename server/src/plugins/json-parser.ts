import { ApiError } from "../errors.js";
import type { App } from "../module.js";
import { sanitizeJson } from "../text.js";

/** Bounds the memory of a parsed body, in which the 3 bytes of `{},` take about 60. */
const MAX_JSON_VALUE_COUNT = 3_000_000;

/** Returns an upper bound of the number of values in `json`, without allocating any. */
function countJsonValues(json: string): number {
    let valueCount = 1;
    let isInString = false;
    for (let index = 0; index < json.length; index++) {
        const character = json[index];
        if (character === "\\") {
            index++;
        } else if (character === '"') {
            isInString = !isInString;
        } else if (!isInString && (character === "," || character === "[" || character === "{")) {
            valueCount++;
        }
    }
    return valueCount;
}

/** Accepts only JSON bodies, and removes the characters that PostgreSQL cannot store before they are parsed. */
export function registerJsonParser(app: App): void {
    const parseJson = app.getDefaultJsonParser("error", "error");
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) => {
        if (body.length > MAX_JSON_VALUE_COUNT && countJsonValues(body) > MAX_JSON_VALUE_COUNT) {
            done(new ApiError("payload_too_large", `The request body exceeds ${MAX_JSON_VALUE_COUNT} JSON values.`));
            return;
        }
        void parseJson(request, sanitizeJson(body), done);
    });
}
