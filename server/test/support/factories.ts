import { randomUUID } from "node:crypto";
import type { CreationAttributes } from "sequelize";
import { User } from "../../src/modules/account/model.js";
import { createSession } from "../../src/modules/auth/sessions.js";
import { Document } from "../../src/modules/documents/model.js";
import type { CreateDocumentRequest, Section } from "../../src/modules/documents/schemas.js";
import { saveSections } from "../../src/modules/documents/sections.js";

export interface TestUser {
    id: string;
    email: string;
    token: string;
}

export interface TestDocument {
    id: string;
    sections: Section[];
}

/** Returns an email address that no other test uses. */
export function generateEmail(): string {
    return `${randomUUID()}@example.test`;
}

/** Stores a user, on the Free plan by default, with one session. */
export async function createUser(attributes: Partial<CreationAttributes<User>> = {}): Promise<TestUser> {
    const { id, email } = await User.create({ email: generateEmail(), ...attributes });
    return { id, email, token: await createSession(id) };
}

/** Builds ordered Sections; a string stands for a paragraph. */
export function buildSections(items: readonly (string | Partial<Section>)[]): Section[] {
    return items.map((item, order) => ({
        id: randomUUID(),
        order,
        kind: "paragraph",
        text: "",
        page: 1,
        ...(typeof item === "string" ? { text: item } : item),
    }));
}

/** Builds a valid body for `POST /documents`. */
export function buildDocumentRequest(overrides: Partial<CreateDocumentRequest> = {}): CreateDocumentRequest {
    return {
        id: randomUUID(),
        title: "Lease",
        sourceType: "pdf",
        fileSizeBytes: 1000,
        pageCount: 1,
        detectedLanguage: "en",
        unreadablePages: [],
        createdAt: new Date().toISOString(),
        ...overrides,
    };
}

/** Stores a Document with its Sections; `sections: []` leaves them not uploaded. */
export async function createDocument(
    user: { id: string },
    options: Partial<CreateDocumentRequest> & { sections?: Section[] } = {},
): Promise<TestDocument> {
    const { sections = buildSections(["The tenant pays the rent monthly."]), ...overrides } = options;
    const request = buildDocumentRequest(overrides);
    const document = await Document.create({ ...request, userId: user.id, createdAt: new Date(request.createdAt) });
    if (sections.length > 0) {
        await saveSections({ database: document.sequelize }, user.id, document.id, sections);
    }
    return { id: document.id, sections };
}
