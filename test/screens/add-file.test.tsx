import { screen, waitFor } from "@testing-library/react-native";

import { ExtractionError } from "@/services/extractor/extractor";

import { createOpenBilling, createPlanAccount } from "../account-factories";
import {
    addExternalFile,
    createExtractedDocument,
    createIntakePhone,
    MEGABYTE,
    pressButton,
    readSavedDocuments,
    selectLanguage,
    submitPassword,
    waitForDocumentScreen,
    waitForRelease,
} from "../intake-phone";
import { renderApp } from "../render-app";
import { createTestNetwork } from "../test-services";

async function pickFile(phone, { name = "Lease.pdf", content = "original" } = {}) {
    phone.services.filePicker.pickDocuments.mockResolvedValue([{ uri: addExternalFile(phone, content), name }]);
    renderApp(phone);
    await pressButton("Add");
    await pressButton(/File/);
}

/** Makes the extractor hand over page 2 for recognition, and use or skip it as the real one does. */
function stubPicturePage({ services }) {
    services.extractor.extractFile.mockImplementation(async (_source, { recognizePage }) => {
        const image = { base64: Buffer.from("Recognized text").toString("base64"), width: 10, height: 10 };
        const page = await recognizePage({ image, pageNumber: 2, index: 0, count: 1 });
        return page === "skip_remaining"
            ? createExtractedDocument({ unreadablePages: [2] })
            : createExtractedDocument({ sections: [{ kind: "paragraph", text: page.lines[0].text, page: 2 }] });
    });
}

describe("Add file", () => {
    it("saves the file offline under its name and opens the Document", async () => {
        const phone = await createIntakePhone({ network: createTestNetwork(false) });

        await pickFile(phone);

        await waitForDocumentScreen();
        expect(await readSavedDocuments(phone)).toMatchObject([{ title: "Lease", status: "ready", fileSizeBytes: 8 }]);
    });

    it("adds a file when the quota is used up", async () => {
        await pickFile(await createIntakePhone({ account: createPlanAccount({ used: 2 }) }));

        expect(await waitForDocumentScreen()).toBeOnTheScreen();
    });

    it("deletes the picker's copy", async () => {
        const phone = await createIntakePhone();

        await pickFile(phone);

        await waitForDocumentScreen();
        await waitForRelease(phone);
    });

    it("refuses a guest's file over 5 MB before extraction", async () => {
        const phone = await createIntakePhone({ account: null });

        await pickFile(phone, { content: Buffer.alloc(7 * MEGABYTE) });

        expect(await screen.findByText("This file is 7 MB. Your plan takes files up to 5 MB.")).toBeOnTheScreen();
        expect(phone.services.extractor.extractFile).not.toHaveBeenCalled();
    });

    it("adds a refused file as soon as the plan is upgraded", async () => {
        const account = createPlanAccount();
        const phone = await createIntakePhone({ account, billing: createOpenBilling() });
        phone.server.handlers["POST /purchases"] = () => createPlanAccount({ id: account.id, plan: "pro" });
        await pickFile(phone, { content: Buffer.alloc(7 * MEGABYTE) });
        await pressButton("See plans");

        await pressButton("Upgrade to Pro");

        expect(await waitForDocumentScreen()).toBeOnTheScreen();
    });

    it("shows the page count while reading", async () => {
        const phone = await createIntakePhone();
        let finishExtraction;
        phone.services.extractor.extractFile.mockImplementation((_source, { onProgress }) => {
            onProgress({ stage: "reading", fraction: 0.5, pageCount: 14 });
            return new Promise((resolve) => (finishExtraction = resolve));
        });

        await pickFile(phone);

        expect(await screen.findByText("Reading page 8 of 14")).toBeOnTheScreen();
        finishExtraction(createExtractedDocument());
        await waitForDocumentScreen();
    });

    it("leaves no file behind after Cancel", async () => {
        const phone = await createIntakePhone();
        phone.services.extractor.extractFile.mockImplementation(
            (_source, { signal }) =>
                new Promise((_resolve, reject) =>
                    signal.addEventListener("abort", () => reject(new ExtractionError("cancelled", "Aborted"))),
                ),
        );
        await pickFile(phone);
        await waitFor(() => expect(phone.services.extractor.extractFile).toHaveBeenCalled());

        await pressButton("Cancel");

        await waitFor(() => expect(phone.services.files.listPaths()).toEqual([]));
        await waitForRelease(phone);
    });

    it("passes a password on exactly as typed", async () => {
        const phone = await createIntakePhone();
        const { extractFile } = phone.services.extractor;
        extractFile.mockRejectedValueOnce(new ExtractionError("password_required", "Encrypted"));
        await pickFile(phone);

        await submitPassword(" two words ");

        await waitForDocumentScreen();
        expect(extractFile.mock.lastCall[1].password).toBe(" two words ");
    });

    it("recognizes a picture page in the script of the chosen language", async () => {
        const phone = await createIntakePhone();
        stubPicturePage(phone);
        await pickFile(phone);

        await pressButton("Read this page");
        await selectLanguage("Korean");

        expect(await screen.findByText("Recognized text")).toBeOnTheScreen();
        expect(phone.services.textRecognizer.recognizeText).toHaveBeenCalledWith(expect.anything(), "Korean");
    });

    it("records a picture page that is skipped for its unreadable script", async () => {
        const phone = await createIntakePhone({ scanLanguage: "ar" });
        stubPicturePage(phone);
        await pickFile(phone);
        expect(await screen.findByRole("button", { name: "Read this page" })).toBeDisabled();

        await pressButton("Skip this page");

        await waitForDocumentScreen();
        expect(await readSavedDocuments(phone)).toMatchObject([{ unreadablePages: [2] }]);
    });

    it("saves a file without text as a failed Document", async () => {
        const phone = await createIntakePhone();
        const summary = { sourceType: "docx", pageCount: 3 };
        phone.services.extractor.extractFile.mockRejectedValue(new ExtractionError("blank_document", "Blank", summary));

        await pickFile(phone);

        await screen.findByRole("button", { name: "Try Scan" });
        expect(await readSavedDocuments(phone)).toMatchObject([{ ...summary, status: "failed" }]);
    });

    it("adds the file on retry after space has been freed", async () => {
        const phone = await createIntakePhone();
        phone.services.files.isFull = true;
        await pickFile(phone);
        await screen.findByText("Your phone is out of space");
        phone.services.files.isFull = false;

        await pressButton("Try again");

        expect(await waitForDocumentScreen()).toBeOnTheScreen();
    });

    it("imports nothing from a link to the Add route", async () => {
        const phone = await createIntakePhone();
        const uri = encodeURIComponent(addExternalFile(phone, "private"));

        renderApp(phone, `/add?fileKey=${uri}&uri=${uri}`);

        await screen.findByRole("button", { name: "Add" });
        expect(phone.services.filePicker.getSizeBytes).not.toHaveBeenCalled();
    });
});
