import escapeHtml from "escape-html";

/** HTML that is safe to insert as it is. Only the `html` tag creates it. */
class Markup {
    constructor(readonly source: string) {}
}

export type { Markup };

type Value = Markup | string | number | false | undefined | readonly Value[];

/** A template tag that escapes every value but other Markup, so that a document's text cannot become an element. */
export function html(strings: TemplateStringsArray, ...values: Value[]): Markup {
    return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}

function renderValue(value: Value): string {
    if (value instanceof Markup) {
        return value.source;
    }
    if (typeof value === "object") {
        return value.map(renderValue).join("");
    }
    return value === false || value === undefined ? "" : escapeHtml(String(value));
}
