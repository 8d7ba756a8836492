import { strToU8, zipSync } from "fflate";

const NAMESPACES = [
    'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"',
    'xmlns:m="http://schemas.openxmlformats.org/officeDocument/2006/math"',
    'xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"',
].join(" ");

export interface DocxParts {
    styles?: string;
    numbering?: string;
    footnotes?: string;
    endnotes?: string;
    declaredPageCount?: number;
}

export function createDocx(body: string | string[], { declaredPageCount, ...parts }: DocxParts = {}) {
    const contentByName = { document: `<w:body>${[body].flat().join("")}</w:body>`, ...parts };
    const entries = Object.entries(contentByName).map(([name, content]) => [
        `word/${name}.xml`,
        strToU8(`<w:${name} ${NAMESPACES}>${content}</w:${name}>`),
    ]);
    const properties = strToU8(`<Properties><Pages>${declaredPageCount ?? ""}</Pages></Properties>`);
    return zipSync({ ...Object.fromEntries(entries), "docProps/app.xml": properties });
}

export function createRun(text: string, properties = "") {
    return `<w:r><w:rPr>${properties}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
}

/** `content` is plain text, or XML if it starts with a tag. */
export function createParagraph(content: string, properties = "") {
    return `<w:p><w:pPr>${properties}</w:pPr>${/^<|^$/.test(content) ? content : createRun(content)}</w:p>`;
}

export function createStyledParagraph(content: string, styleId: string) {
    return createParagraph(content, `<w:pStyle w:val="${styleId}"/>`);
}

export function createStyle(styleId: string, name: string, content = "") {
    return `<w:style w:type="paragraph" w:styleId="${styleId}"><w:name w:val="${name}"/>${content}</w:style>`;
}

export function createCell(content: string, properties = "") {
    return `<w:tc><w:tcPr>${properties}</w:tcPr>${content.startsWith("<") ? content : createParagraph(content)}</w:tc>`;
}

export function createRow(cells: string[], properties = "") {
    const content = cells.map((cell) => (cell.startsWith("<w:tc>") ? cell : createCell(cell))).join("");
    return `<w:tr><w:trPr>${properties}</w:trPr>${content}</w:tr>`;
}

export function createTable(...rows: string[]) {
    return `<w:tbl>${rows.join("")}</w:tbl>`;
}
