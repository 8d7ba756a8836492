import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { addTestDocument, addTestResult } from "../factories";
import { createPhone, renderApp } from "../render-app";
import { createTestNetwork } from "../test-services";

async function renderLibrary(overrides = {}) {
    const phone = await createPhone({ account: null, ...overrides });
    await addTestDocument(phone.store, { title: "Résumé annuel", sourceType: "docx" });
    await addTestDocument(phone.store, { title: "Lease", sourceType: "pdf" });
    renderApp(phone);
    await screen.findByText("Lease");
}

it("searches titles, ignoring case and accents", async () => {
    await renderLibrary();

    fireEvent.changeText(screen.getByLabelText("Search documents"), "RESUME");

    expect(await screen.findByText("Résumé annuel")).toBeOnTheScreen();
    expect(screen.queryByText("Lease")).toBeNull();
});

it("filters by file type", async () => {
    await renderLibrary();

    await userEvent.press(screen.getByRole("radio", { name: "PDF" }));

    expect(screen.queryByText("Résumé annuel")).toBeNull();
});

it("offers Delete to a screen reader without a swipe", async () => {
    await renderLibrary();

    fireEvent(screen.getByRole("button", { name: /Lease/ }), "accessibilityAction", {
        nativeEvent: { actionName: "delete" },
    });

    expect(await screen.findByText("Delete “Lease”?")).toBeOnTheScreen();
});

it("shows a banner while offline", async () => {
    await renderLibrary({ network: createTestNetwork(false) });

    expect(await screen.findByText("You’re offline. AI features need internet.")).toBeOnTheScreen();
});

it("shows the progress of a running translation on its row", async () => {
    const phone = await createPhone();
    const { id } = await addTestDocument(phone.store);
    const result = await addTestResult(phone.store, {
        documentId: id,
        status: "running",
        completedCount: 29,
        totalCount: 50,
    });
    phone.server.handlers["GET /results/:id"] = () => ({ result, sections: [], glossary: null });

    renderApp(phone);

    expect(await screen.findByText("Translating into German · 58%")).toBeOnTheScreen();
});

it("says that an empty Library could not be fetched", async () => {
    renderApp(await createPhone());

    expect(await screen.findByText(/can’t reach its server/)).toBeOnTheScreen();
});

it("announces going offline to a screen reader", async () => {
    await renderLibrary({ network: createTestNetwork(false) });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        "You’re offline. AI features need internet.",
    );
});

it("offers a way back from an unknown link", async () => {
    renderApp(await createPhone(), "/no-such-page");

    await userEvent.press(await screen.findByRole("button", { name: "Go to Library" }));

    expect(await screen.findByRole("button", { name: "Add" })).toBeOnTheScreen();
});
