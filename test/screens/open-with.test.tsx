import { act, screen } from "@testing-library/react-native";

import { ExtractionError } from "@/services/extractor/extractor";
import { writeActiveOwnerId } from "@/storage/active-owner-storage";
import { setIncomingFile } from "@/storage/picked-file-storage";

import {
    addExternalFile,
    createIntakePhone,
    pressButton,
    readSavedDocuments,
    waitForDocumentScreen,
} from "../intake-phone";
import { renderApp } from "../render-app";

function receiveFile(phone, name = "Lease.pdf") {
    act(() => setIncomingFile({ uri: addExternalFile(phone, "original"), name }));
}

describe("Open with Clearleaf", () => {
    it("adds a file that starts the app, above the Library", async () => {
        const phone = await createIntakePhone();
        receiveFile(phone);

        renderApp(phone);

        await waitForDocumentScreen();
        await pressButton("Back");
        expect(await screen.findByRole("button", { name: "Add" })).toBeOnTheScreen();
    });

    it("closes an open sheet for a file that arrives while the app runs", async () => {
        const phone = await createIntakePhone();
        renderApp(phone);
        await pressButton("Add");

        receiveFile(phone);

        await waitForDocumentScreen();
        expect(screen.queryByText("Add a document")).toBeNull();
    });

    it("keeps a file until the user has left Welcome", async () => {
        const phone = await createIntakePhone({ account: null });
        await writeActiveOwnerId(null);
        receiveFile(phone);
        renderApp(phone);
        await screen.findByText(/Your file will be added/);

        await pressButton("Continue as guest");

        expect(await waitForDocumentScreen()).toBeOnTheScreen();
    });

    it("drops a file that waits for its password when another arrives", async () => {
        const phone = await createIntakePhone();
        phone.services.extractor.extractFile.mockRejectedValueOnce(new ExtractionError("password_required", ""));
        receiveFile(phone, "First.pdf");
        renderApp(phone);
        await screen.findByLabelText("Password");

        receiveFile(phone, "Second.pdf");

        await waitForDocumentScreen();
        expect(await readSavedDocuments(phone)).toMatchObject([{ title: "Second" }]);
    });
});
