const UNSTORABLE_ESCAPE_PREFIX = /\\u(?:0000|d[89a-f])/i;

// An escaped backslash and a complete surrogate pair are matched so that the scan steps over them.
const JSON_ESCAPE = /\\\\|\\ud[89ab][\da-f]{2}\\ud[c-f][\da-f]{2}|(\\u0000)|(\\ud[89a-f][\da-f]{2})/gi;

/** Removes NUL and replaces lone surrogates with U+FFFD, because PostgreSQL stores neither. */
export function sanitizeText(text: string): string {
    return text.toWellFormed().replaceAll("\0", "");
}

/** Applies the rules of {@link sanitizeText} to the escape sequences of unparsed JSON. */
export function sanitizeJson(json: string): string {
    if (!UNSTORABLE_ESCAPE_PREFIX.test(json)) {
        return json;
    }
    return json.replace(JSON_ESCAPE, (escape: string, nul?: string, loneSurrogate?: string) => {
        if (nul) {
            return "";
        }
        return loneSurrogate ? "\uFFFD" : escape;
    });
}
