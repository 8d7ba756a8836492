import { StorageError } from "@/models/errors";
import { ExtractionError } from "@/services/extractor/extractor";
import { importFile } from "@/services/intake/import-file";
import { PlanLimitError } from "@/services/intake/intake-job";

import { addExternalFile, createExtractedDocument, createIntakePhone } from "../../../test/intake-phone";

async function createJob({ name = "Lease.pdf", ...overrides } = {}) {
    const phone = await createIntakePhone();
    return {
        services: phone.services,
        store: phone.store,
        file: { uri: addExternalFile(phone, "original"), name },
        maxSizeBytes: 8,
        signal: new AbortController().signal,
        onProgress: () => undefined,
        requestScript: jest.fn(async () => "Latin"),
        ...overrides,
    };
}

function createPicturePage(index) {
    return { image: { base64: "", width: 1, height: 1 }, pageNumber: index + 1, index, count: 2 };
}

it("accepts a file of exactly the plan's size", async () => {
    expect(await importFile(await createJob({ maxSizeBytes: 8 }))).toMatchObject({ fileSizeBytes: 8 });
});

it("refuses a file that is larger than its provider reported", async () => {
    const job = await createJob({ maxSizeBytes: 7 });
    job.services.filePicker.getSizeBytes.mockResolvedValue(0);

    await expect(importFile(job)).rejects.toBeInstanceOf(PlanLimitError);
    expect(job.store.files.listPaths()).toEqual([]);
});

it("reports a missing file as unreadable, not as a full disk", async () => {
    const job = await createJob({ file: { uri: "file:///moved.pdf", name: "moved.pdf" } });

    await expect(importFile(job)).rejects.toMatchObject({ reason: "read_failed" });
});

it("titles a file without a name by its first heading", async () => {
    const job = await createJob({ name: null });
    const sections = [{ kind: "heading", level: 1, text: "Annual\nreport", page: 1 }];
    job.services.extractor.extractFile.mockResolvedValue(createExtractedDocument({ sections }));

    expect((await importFile(job)).title).toBe("Annual report");
});

it("asks for the script once for all picture pages", async () => {
    const job = await createJob();
    job.services.extractor.extractFile.mockImplementation(async (_source, { recognizePage }) => {
        await recognizePage(createPicturePage(0));
        await recognizePage(createPicturePage(1));
        return createExtractedDocument();
    });

    await importFile(job);

    expect(job.requestScript.mock.calls).toEqual([[2]]);
});

it("reports a disk that fills up during recognition", async () => {
    const job = await createJob();
    job.services.extractor.extractFile.mockImplementation(async (_source, { recognizePage }) => {
        job.store.files.isFull = true;
        await recognizePage(createPicturePage(0)).catch((error) => {
            throw new ExtractionError("internal_error", String(error));
        });
    });

    await expect(importFile(job)).rejects.toBeInstanceOf(StorageError);
});

it("saves nothing when cancelled as extraction ends", async () => {
    const controller = new AbortController();
    const job = await createJob({ signal: controller.signal });
    job.services.extractor.extractFile.mockImplementation(async () => {
        controller.abort();
        return createExtractedDocument();
    });

    await expect(importFile(job)).rejects.toMatchObject({ code: "cancelled" });
    expect(job.store.documents.getAll()).toEqual([]);
});
