import { readFile } from "node:fs/promises";
import path from "node:path";

import { createBufferSource, launchChromiumExtractor } from "../../scripts/chromium-extractor";
import { withId, type ApiClient } from "../../src/api/client";
import type { Extractor } from "../../src/services/extractor/extractor";
import { CHANNEL, getDemoId, SAMPLES, type Sample } from "./demo-content";

const SAMPLES_DIRECTORY = path.join(__dirname, "../samples");
const MILLISECONDS_PER_DAY = 86_400_000;

async function uploadSample(api: ApiClient, extractor: Extractor, sample: Sample): Promise<void> {
    const { id, fileName, title, ageInDays } = sample;
    const bytes = await readFile(path.join(SAMPLES_DIRECTORY, fileName));
    const { sections, ...metadata } = await extractor.extractFile(createBufferSource(bytes), { fileName });
    const createdAt = new Date(Date.now() - ageInDays * MILLISECONDS_PER_DAY).toISOString();
    await api.POST("/documents", { body: { ...metadata, id, title, fileSizeBytes: bytes.length, createdAt } });
    await api.PUT("/documents/{id}/sections", {
        ...withId(id),
        body: { sections: sections.map((section, order) => ({ ...section, id: getDemoId(`${id}:${order}`), order })) },
    });
    await api.PUT("/documents/{id}/file", {
        ...withId(id),
        headers: { "Content-Type": "application/octet-stream" },
        // The generated type of a binary body is string, so the bytes come from the serializer.
        body: fileName,
        bodySerializer: () => bytes,
    });
}

/** Extracts and uploads the samples, then creates the Channel. */
export async function seedLibrary(api: ApiClient): Promise<void> {
    const { extractor, close } = await launchChromiumExtractor();
    try {
        for (const sample of Object.values(SAMPLES)) {
            await uploadSample(api, extractor, sample);
        }
    } finally {
        await close();
    }
    await api.POST("/channels", { body: CHANNEL });
}
