const UNSTORABLE_ESCAPE_PREFIX = /\\u(?:0000|d[89a-f])/i;

// An escaped backslash and a complete surrogate pair are matched so that the scan steps over them.
const JSON_ESCAPE = /\\\\|\\ud[89ab][\da-f]{2}\\ud[c-f][\da-f]{2}|((?:\\u0000){1,1000})|(\\ud[89a-f][\da-f]{2})/gi;

/** Removes escaped NUL from unparsed JSON and replaces escaped lone surrogates, as PostgreSQL stores neither. */
export function sanitizeJson(json: string): string {
    if (!UNSTORABLE_ESCAPE_PREFIX.test(json)) {
        return json;
    }
    // replace() with a callback holds every match at once, which takes a gigabyte for a body of nothing but NUL.
    const parts: string[] = [];
    let startIndex = 0;
    for (const { 0: escape, 1: nul, 2: loneSurrogate, index } of json.matchAll(JSON_ESCAPE)) {
        if (nul || loneSurrogate) {
            parts.push(json.slice(startIndex, index) + (nul ? "" : "\uFFFD"));
            startIndex = index + escape.length;
        }
    }
    return parts.join("") + json.slice(startIndex);
}
