import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { readPreferences } from "@/storage/preference-storage";
import { getScanPagePath, readScanDraft, updateScanDraft } from "@/storage/scan-draft-storage";

import {
    addExternalFile,
    createIntakePhone,
    MEGABYTE,
    pressButton,
    readSavedDocuments,
    selectLanguage,
    waitForDocumentScreen,
    waitForRelease,
} from "../intake-phone";
import { renderApp } from "../render-app";

/** Creates a phone whose draft has one page for each of `texts`. */
async function createScanPhone(texts, { pageSizeBytes = 10, ...options } = {}) {
    const phone = await createIntakePhone({ scanLanguage: "de", ...options });
    const pages = texts.map((_, index) => ({ id: `page-${index}`, width: 1, height: 1, sizeBytes: pageSizeBytes }));
    for (const [index, { id }] of pages.entries()) {
        await phone.store.files.writeText(getScanPagePath(phone.store, id), texts[index]);
    }
    await updateScanDraft(phone.store, () => ({ pages }));
    return phone;
}

async function openScan(texts = [], options = {}) {
    const phone = await createScanPhone(texts, options);
    renderApp(phone, "/scan");
    return phone;
}

function waitForDraft({ store }, expectedTexts) {
    return waitFor(async () => {
        const { pages } = await readScanDraft(store);
        const texts = await Promise.all(pages.map(({ id }) => store.files.readText(getScanPagePath(store, id))));
        expect(texts).toEqual(expectedTexts);
    });
}

describe("Scan", () => {
    it("adds a photo to the draft and deletes the temporary files", async () => {
        const phone = await openScan();
        phone.services.camera.takePhoto.mockResolvedValue([addExternalFile(phone, "One")]);

        await pressButton("Take photo");

        await screen.findByText("1 of 50 pages");
        await waitForDraft(phone, ["One"]);
        await waitForRelease(phone);
    });

    it("leads to the system settings when the camera is denied", async () => {
        const { services } = await openScan();
        services.camera.requestPermission.mockResolvedValue(false);
        await pressButton("Take photo");

        await pressButton("Open Settings");

        await waitFor(() => expect(services.camera.openSettings).toHaveBeenCalled());
        expect(services.camera.takePhoto).not.toHaveBeenCalled();
    });

    it("keeps the other photos when one cannot be decoded", async () => {
        const phone = await openScan();
        const uris = ["Damaged", "Two"].map((text) => addExternalFile(phone, text));
        phone.services.camera.pickPhotos.mockResolvedValue(uris);
        phone.services.imageConverter.convertToPage.mockRejectedValueOnce(new Error("Decoding failed"));
        jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);

        await pressButton("Choose from photos");

        await screen.findByText("1 photo couldn’t be opened and was left out.");
        await waitForDraft(phone, ["Two"]);
    });

    it("retakes the selected page in its position", async () => {
        const phone = await openScan(["One", "Two"]);
        phone.services.camera.takePhoto.mockResolvedValue([addExternalFile(phone, "New")]);
        fireEvent.press(await screen.findByRole("radio", { name: "Page 1" }));

        await pressButton("Retake");

        await waitForDraft(phone, ["New", "Two"]);
    });

    it("rotates a page", async () => {
        const phone = await openScan(["One"]);

        await pressButton("Rotate");

        await waitForDraft(phone, ["One90"]);
    });

    it("keeps a page selected as it moves", async () => {
        const phone = await openScan(["One", "Two", "Three"]);

        await pressButton("Move left");
        await screen.findByRole("radio", { name: "Page 2", checked: true });
        await pressButton("Move left");

        await waitForDraft(phone, ["Three", "One", "Two"]);
    });

    it("deletes a page and its photo after confirmation", async () => {
        const phone = await openScan(["One", "Two"]);
        await pressButton("Delete");
        await screen.findByText("Delete page 2?");

        await pressButton("Delete");

        await waitForDraft(phone, ["One"]);
        expect(await phone.store.files.exists(getScanPagePath(phone.store, "page-1"))).toBe(false);
    });

    it("discards the scan after confirmation", async () => {
        const phone = await openScan(["One"]);
        await pressButton("More");
        await pressButton(/Discard scan/);

        await pressButton("Discard scan");

        await screen.findByText("Scan printed pages");
        expect(phone.services.files.listPaths()).toEqual([]);
    });

    it("reopens at launch with the photo that Android delivered after ending the app", async () => {
        const phone = await createScanPhone(["One", "Two"]);
        await updateScanDraft(phone.store, () => ({ capture: { replacedPageId: "page-0" } }));
        phone.services.camera.getPendingPhotos.mockResolvedValue([addExternalFile(phone, "New")]);

        renderApp(phone);

        await screen.findByText("2 of 50 pages");
        await waitForDraft(phone, ["New", "Two"]);
        expect((await readScanDraft(phone.store)).capture).toBeNull();
    });
});

describe("Scan limits", () => {
    it("warns before the plan's size is reached", async () => {
        await openScan(["One", "Two"], { pageSizeBytes: MEGABYTE });

        expect(await screen.findByText("About 2 more pages fit in your plan’s 5 MB.")).toBeOnTheScreen();
    });

    it("cannot be finished over the plan's size", async () => {
        await openScan(["One", "Two"], { pageSizeBytes: 3 * MEGABYTE });

        await screen.findByText(/This scan is over your plan’s 5 MB/);
        expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
    });

    it("stops at 50 pages when a picker returns too many", async () => {
        const phone = await openScan(Array(49).fill("Page"));
        phone.services.camera.pickPhotos.mockResolvedValue(["A", "B"].map((text) => addExternalFile(phone, text)));
        await screen.findByText("This scan has room for 1 more page.");

        await pressButton("Photos");

        await screen.findByText("A scan holds 50 pages, so 1 photo was left out.");
        expect(screen.getByRole("button", { name: "Camera" })).toBeDisabled();
    });
});

describe("Finishing a scan", () => {
    it("saves a Document in the chosen language and removes the draft", async () => {
        const phone = await openScan(["One", "Two"]);

        await pressButton("Done");

        await waitForDocumentScreen();
        expect(await readSavedDocuments(phone)).toMatchObject([
            { sourceType: "scan", pageCount: 2, detectedLanguage: "de" },
        ]);
        await waitForDraft(phone, []);
    });

    it("asks for the language the first time, and remembers it", async () => {
        const { services } = await openScan(["One"], { scanLanguage: null });

        await pressButton("Done");
        await selectLanguage("Hindi");

        await waitForDocumentScreen();
        expect(services.textRecognizer.recognizeText).toHaveBeenCalledWith(expect.anything(), "Devanagari");
        expect((await readPreferences()).scanLanguage).toBe("hi");
    });

    it("refuses a script that cannot be read", async () => {
        const { services } = await openScan(["One"], { scanLanguage: null });

        await pressButton("Done");
        await selectLanguage("Russian");

        await screen.findByText(/Russian can’t be scanned/);
        expect(services.textRecognizer.recognizeText).not.toHaveBeenCalled();
    });

    it("returns to the pages on Cancel", async () => {
        const { services } = await openScan(["One", "Two"]);
        services.textRecognizer.recognizeText.mockReturnValue(new Promise(() => undefined));
        await pressButton("Done");
        await screen.findByText("Reading page 1 of 2");

        await pressButton("Cancel");

        expect(await screen.findByText("2 of 50 pages")).toBeOnTheScreen();
    });

    it("keeps the pages when the disk is full", async () => {
        const phone = await openScan(["One"]);
        phone.services.files.isFull = true;

        await pressButton("Done");

        await screen.findByText("Your phone is out of space");
        await waitForDraft(phone, ["One"]);
    });

    it("keeps the pages for a retake when they hold no text", async () => {
        const phone = await openScan([""]);
        await pressButton("Done");

        await pressButton("Try Scan");

        expect(await screen.findByText("1 of 50 pages")).toBeOnTheScreen();
        expect(await readSavedDocuments(phone)).toMatchObject([{ status: "failed" }]);
    });
});
