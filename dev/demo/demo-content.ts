import { createHash } from "node:crypto";

/** Returns a fixed UUID for `name`. The API's writes are repeatable by ID, so an interrupted seed can run again. */
export function getDemoId(name: string): string {
    const hex = createHash("sha256").update(`clearleaf-demo:${name}`).digest("hex");
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}

export interface Sample {
    id: string;
    /** A file of dev/samples. */
    fileName: string;
    title: string;
    ageInDays: number;
}

function defineSample(fileName: string, title: string, ageInDays: number): Sample {
    return { id: getDemoId(fileName), fileName, title, ageInDays };
}

export const SAMPLES = {
    germanLease: defineSample("mietvertrag.docx", "Mietvertrag über Wohnraum", 0),
    lease: defineSample("residential-lease.pdf", "Residential Lease", 1),
    report: defineSample("informe-arbolado-urbano.pdf", "El arbolado urbano y la temperatura de las calles", 3),
    houseRules: defineSample("house-rules.txt", "House rules", 6),
    contract: defineSample("contrat-de-maintenance.docx", "Contrat de maintenance informatique", 12),
};

export const CHANNEL = {
    id: getDemoId("channel"),
    name: "Flat hunt",
    documentIds: [SAMPLES.lease.id, SAMPLES.germanLease.id, SAMPLES.houseRules.id],
};

/** The questions of the Channel's conversation; the last has no answer in the Documents. */
export const QUESTIONS = [
    "When is the security deposit returned?",
    "What are the quiet hours?",
    "Is there a swimming pool?",
];
