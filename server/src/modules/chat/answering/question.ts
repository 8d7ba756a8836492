import type { Section } from "../../documents/schemas.js";
import type { Turn } from "../prompts/answer.js";
import type { DocumentIndex } from "../retrieval/document-index.js";

/** A Document of a thread's scope. Its content is loaded on demand, as that of all members may not fit in memory. */
export interface Member {
    id: string;
    title: string;
    language: string | null;
    loadSections: () => Promise<readonly Section[]>;
    loadIndex: () => Promise<DocumentIndex>;
}

export interface Question {
    text: string;
    history: Turn[];
    members: Member[];
}
