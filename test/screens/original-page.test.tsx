import { screen } from "@testing-library/react-native";

import { ExtractionError } from "@/services/extractor/extractor";
import { getOriginalPath } from "@/storage/document-storage";

import { addUploadedDocument } from "../factories";
import { createIntakePhone, pressButton, submitPassword } from "../intake-phone";
import { renderApp } from "../render-app";
import { createErrorResponse } from "../stub-server";

async function createDocumentPhone({ isDownloaded = true, ...overrides } = {}) {
    const phone = await createIntakePhone();
    const { id } = await addUploadedDocument(phone.store, { pageCount: 3, ...overrides });
    if (!isDownloaded) {
        await phone.store.files.remove(getOriginalPath(phone.store, id));
    }
    return { ...phone, openPage: (page) => renderApp(phone, `/documents/${id}/pages/${page}`) };
}

describe("Original page", () => {
    it("turns to the last page without opening the file again", async () => {
        const { services, openPage } = await createDocumentPhone();
        openPage(2);
        await screen.findByLabelText("Original page 2");

        await pressButton("Next");

        expect(await screen.findByLabelText("Original page 3")).toHaveProp("source", {
            uri: "data:image/jpeg;base64,page3",
        });
        expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
        expect(new Set(services.extractor.renderPage.mock.calls.map(([source]) => source)).size).toBe(1);
    });

    it("starts the next page unzoomed", async () => {
        (await createDocumentPhone()).openPage(1);
        await pressButton("Zoom in");
        await screen.findByRole("button", { name: "Zoom out", disabled: false });

        await pressButton("Next");

        await screen.findByLabelText("Original page 2");
        expect(screen.getByRole("button", { name: "Zoom out" })).toBeDisabled();
    });

    it("downloads a missing original on Retry after being offline", async () => {
        const { server, openPage } = await createDocumentPhone({ isDownloaded: false });
        openPage(1);
        await screen.findByText("Connect to the internet to download it.");
        server.handlers["GET /documents/:id/file"] = () => new Response("original");

        await pressButton("Retry");

        expect(await screen.findByLabelText("Original page 1")).toBeOnTheScreen();
    });

    it("says when another phone has not uploaded the original", async () => {
        const { server, openPage } = await createDocumentPhone({ isDownloaded: false });
        server.handlers["GET /documents/:id/file"] = () => createErrorResponse(404, "not_found");

        openPage(1);

        expect(await screen.findByText("Original not uploaded yet")).toBeOnTheScreen();
    });

    it("keeps the password for the following pages", async () => {
        const { services, openPage } = await createDocumentPhone();
        services.extractor.renderPage.mockRejectedValueOnce(new ExtractionError("password_required", "Encrypted"));
        openPage(1);
        await submitPassword("secret");

        await pressButton("Next");

        await screen.findByLabelText("Original page 2");
        expect(services.extractor.renderPage.mock.lastCall[2].password).toBe("secret");
    });

    it("goes on past a page that cannot be drawn", async () => {
        const { services, openPage } = await createDocumentPhone();
        services.extractor.renderPage.mockRejectedValueOnce(new ExtractionError("malformed_file", "Damaged"));
        openPage(1);
        await screen.findByText("This page can’t be shown");

        await pressButton("Next");

        expect(await screen.findByLabelText("Original page 2")).toBeOnTheScreen();
    });

    it.each([
        ["4", "pdf"],
        ["first", "pdf"],
        ["1", "docx"],
    ])("has no page %s of a 3-page %s", async (page, sourceType) => {
        (await createDocumentPhone({ sourceType })).openPage(page);

        expect(await screen.findByText("This page doesn’t exist")).toBeOnTheScreen();
    });
});
