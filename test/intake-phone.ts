import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ExtractionError } from "@/services/extractor/extractor";
import { writePreferences, readPreferences } from "@/storage/preference-storage";
import { openStore } from "@/storage/store";

import { createMemoryFileStore } from "./memory-file-store";
import { createPhone } from "./render-app";

export const MEGABYTE = 1024 * 1024;

export function createExtractedDocument(overrides = {}) {
    return {
        sourceType: "pdf",
        pageCount: 1,
        detectedLanguage: "en",
        unreadablePages: [],
        sections: [{ kind: "paragraph", text: "The rent is due monthly.", page: 1 }],
        ...overrides,
    };
}

/** Makes one paragraph of each page's text, and fails like the real extractor if there is none. */
async function extractScan(pages) {
    const sections = pages.flatMap(({ lines }, index) =>
        lines.map(({ text }) => ({ kind: "paragraph", text, page: index + 1 })),
    );
    const summary = { sourceType: "scan", pageCount: pages.length };
    if (sections.length === 0) {
        throw new ExtractionError("unreadable_pages", "No text", summary);
    }
    return createExtractedDocument({ ...summary, detectedLanguage: null, sections });
}

/** Fakes in which a photo's content is its text, and a rotation appends its angle to that. */
function createIntakeServices(files) {
    const { externalFiles } = files;
    const readText = async (uri) =>
        uri.startsWith("memory://") ? files.readText(uri.replace("memory://", "")) : externalFiles.get(uri).toString();
    return {
        camera: {
            requestPermission: jest.fn(async () => true),
            openSettings: jest.fn(async () => undefined),
            takePhoto: jest.fn(async () => []),
            pickPhotos: jest.fn(async () => []),
            getPendingPhotos: jest.fn(async () => []),
        },
        filePicker: {
            pickDocuments: jest.fn(async () => []),
            getSizeBytes: jest.fn(async (uri) => externalFiles.get(uri).length),
            releaseFile: async (uri) => void externalFiles.delete(uri),
        },
        imageConverter: {
            convertToPage: jest.fn(async (uri, rotationDegrees = "") => {
                externalFiles.set(`${uri}.jpg`, Buffer.from((await readText(uri)) + rotationDegrees));
                return { uri: `${uri}.jpg`, width: 100, height: 140 };
            }),
        },
        textRecognizer: {
            recognizeText: jest.fn(async ({ uri, width, height }) => {
                const text = await readText(uri);
                return { width, height, lines: text === "" ? [] : [{ text }] };
            }),
        },
        extractor: {
            extractFile: jest.fn(async () => createExtractedDocument()),
            extractScan,
            createScanPdf: async () => Buffer.from("scan PDF").toString("base64"),
            renderPage: jest.fn(async (_source, pageNumber) => ({
                base64: `page${pageNumber}`,
                width: 100,
                height: 140,
                pageCount: 3,
            })),
        },
    };
}

/** Like `createPhone`, with fake intake services and a fake extractor. */
export async function createIntakePhone({ scanLanguage = null, ...options } = {}) {
    const files = createMemoryFileStore();
    await writePreferences({ ...(await readPreferences()), scanLanguage });
    return createPhone({ files, ...createIntakeServices(files), ...options });
}

/** Puts `content` in a file outside the store and returns its URI. */
export function addExternalFile({ services }, content) {
    const uri = `file:///cache/${Math.random()}`;
    services.files.externalFiles.set(uri, Buffer.from(content));
    return uri;
}

/** Reads the Documents that the app has persisted. */
export async function readSavedDocuments({ store, services }) {
    return (await openStore(store.ownerId, services.files)).documents.getAll();
}

export async function pressButton(name) {
    fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function selectLanguage(name) {
    fireEvent.changeText(await screen.findByLabelText("Search languages"), name);
    fireEvent.press(await screen.findByRole("radio", { name }));
}

export async function submitPassword(password) {
    fireEvent.changeText(await screen.findByLabelText("Password"), password);
    await pressButton("Unlock");
}

export function waitForDocumentScreen() {
    return screen.findByRole("button", { name: "Translate" });
}

export function waitForRelease({ services }) {
    return waitFor(() => expect(services.files.externalFiles.size).toBe(0));
}
