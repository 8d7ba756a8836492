import { afterAll, describe, expect, it } from "vitest";
import { MAX_SECTIONS_BODY_BYTES } from "../../src/modules/documents/limits.js";
import { Document } from "../../src/modules/documents/model.js";
import { loadSections } from "../../src/modules/documents/sections.js";
import { buildSections, createDocument, createUser } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
const user = await createUser();
afterAll(() => server.close());

const putSections = (id: string, sections: unknown) =>
    server.request(user, "PUT", `/documents/${id}/sections`, { sections });
const getSections = (id: string) => server.request(user, "GET", `/documents/${id}/sections`);

async function uploadToNewDocument(sections: unknown) {
    const { id } = await createDocument(user, { sections: [] });
    return { id, response: await putSections(id, sections) };
}

async function createCountedDocument() {
    const document = await createDocument(user);
    await Document.update({ countedInQuota: true }, { where: { id: document.id } });
    return document;
}

describe("PUT /documents/:id/sections", () => {
    it("stores every kind of Section unchanged", async () => {
        const sections = buildSections([
            { kind: "heading", level: 1, marker: "§ 1", text: "Miete" },
            'A "quoted" $1 \\u0000 📄',
            { kind: "list", level: 2, marker: "(a)", text: "عقد", page: 2 },
            { kind: "table", tableCells: [["Item", ""]] },
        ]);

        const { id } = await uploadToNewDocument(sections);

        expect((await getSections(id)).json()).toEqual({ sections });
    });

    it("drops NUL and replaces lone surrogates", async () => {
        const { id } = await uploadToNewDocument(buildSections(["a\0b\ud800c"]));

        expect((await getSections(id)).json()).toMatchObject({ sections: [{ text: "ab\uFFFDc" }] });
    });

    it("replaces the cached Sections of an uncounted Document", async () => {
        const document = await Document.findByPk((await createDocument(user)).id, { rejectOnEmpty: true });
        await loadSections(document);
        const sections = buildSections(["Replacement"]);

        await putSections(document.id, sections);

        expect(await loadSections(await document.reload())).toEqual(sections);
    });

    it("accepts the identical Sections of a counted Document", async () => {
        const { id, sections } = await createCountedDocument();

        expect((await putSections(id, sections)).statusCode).toBe(204);
    });

    it("refuses other Sections for a counted Document", async () => {
        const { id } = await createCountedDocument();

        expect((await putSections(id, buildSections(["Other"]))).json()).toMatchObject({ code: "sections_locked" });
    });

    const repeatedId = "00000000-0000-4000-8000-000000000000";
    it.each([
        ["no Sections", []],
        ["a gap in the order", buildSections(["First", { order: 2 }])],
        ["a repeated ID", buildSections([{ id: repeatedId }, { id: repeatedId }])],
        ["a table without cells", buildSections([{ kind: "table" }])],
        ["a ragged table", buildSections([{ kind: "table", tableCells: [["a", "b"], ["c"]] }])],
        ["cells in a paragraph", buildSections([{ tableCells: [["a"]] }])],
        ["a page of 0", buildSections([{ page: 0 }])],
        ["a value that is not an array", "text"],
    ])("refuses %s", async (_description, sections) => {
        const { response } = await uploadToNewDocument(sections);

        expect(response.json()).toMatchObject({ code: "validation_failed" });
    });
});

describe("size limits", () => {
    it("accepts 100,000 Sections that hold 6,000,000 three-byte characters", async () => {
        const section = { kind: "list", level: 1, marker: "10.10.10", text: "約".repeat(60), page: 3000 } as const;

        const { response } = await uploadToNewDocument(buildSections(Array(100_000).fill(section)));

        expect(response.statusCode).toBe(204);
    });

    it.each([
        { limit: "100000", code: "document_too_long", buildValue: () => Array<object>(100_001).fill({}) },
        { limit: "6000000", code: "document_too_long", buildValue: () => buildSections(["x".repeat(6_000_001)]) },
        { limit: "3000000", code: "payload_too_large", buildValue: () => Array<object>(3_000_000).fill({}) },
        {
            limit: String(MAX_SECTIONS_BODY_BYTES),
            code: "payload_too_large",
            buildValue: () => "x".repeat(MAX_SECTIONS_BODY_BYTES),
        },
    ])("answers $code and names the limit of $limit", async ({ limit, code, buildValue }) => {
        const { response } = await uploadToNewDocument(buildValue());

        expect(response.json()).toEqual({ code, message: expect.stringContaining(limit) });
    });

    it("counts table cells as characters", async () => {
        const sections = buildSections([{ kind: "table", tableCells: [["x".repeat(6_000_001)]] }]);

        const { response } = await uploadToNewDocument(sections);

        expect(response.json()).toMatchObject({ code: "document_too_long" });
    });

    it("refuses a marker that is longer than any label", async () => {
        const { response } = await uploadToNewDocument(buildSections([{ marker: "x".repeat(1000) }]));

        expect(response.json()).toMatchObject({ code: "validation_failed" });
    });

    it("reports only the first of many invalid values", async () => {
        const [section] = buildSections([{ kind: "table" }]);

        const { response } = await uploadToNewDocument([{ ...section, tableCells: [Array(2_000_000).fill(0)] }]);

        expect(response.json()).toMatchObject({ message: "body/sections/0 does not match the Section schema." });
    });
});

describe("GET /documents/:id/sections", () => {
    it("answers 409 before the upload", async () => {
        const { id } = await createDocument(user, { sections: [] });

        expect((await getSections(id)).json()).toMatchObject({ code: "sections_missing" });
    });
});
