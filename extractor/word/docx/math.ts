import { findChild, findChildren, getValue, type XmlElement } from "./xml";

/** Writes an Office Math equation on one line, such as `(a+b)/2` or `x^2`. */
export function linearizeMath(element: XmlElement | undefined): string {
    if (!element) {
        return "";
    }
    const getOperand = (name: string, prefix = ""): string => {
        const text = linearizeMath(findChild(element, name));
        return text && prefix + (/^([\d.]+|.|\([^()]*\))$/u.test(text) ? text : `(${text})`);
    };
    const getScripts = (): string => getOperand("m:sub", "_") + getOperand("m:sup", "^");
    const joinChildren = (name: string, separator: string): string =>
        findChildren(element, name).map(linearizeMath).join(separator);
    switch (element.name) {
        case "m:t":
        case "w:t":
            return element.text;
        case "w:del":
            return "";
        case "m:f":
            return `${getOperand("m:num")}/${getOperand("m:den")}`;
        case "m:sSub":
        case "m:sSup":
        case "m:sSubSup":
            return joinChildren("m:e", "") + getScripts();
        case "m:rad":
            return `${getOperand("m:deg")}√${getOperand("m:e")}`;
        case "m:nary":
            return `${getValue(element, "m:naryPr", "m:chr") ?? "∫"}${getScripts()} ${joinChildren("m:e", "")}`;
        case "m:d": {
            const getDelimiter = (name: string, fallback: string): string =>
                getValue(element, "m:dPr", name) ?? fallback;
            return getDelimiter("m:begChr", "(") + joinChildren("m:e", ", ") + getDelimiter("m:endChr", ")");
        }
        case "m:m":
            return joinChildren("m:mr", "; ");
        case "m:mr":
        case "m:eqArr":
            return joinChildren("m:e", ", ");
        default:
            return element.children.map(linearizeMath).join("");
    }
}
