import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { addTestResult, addUploadedDocument, createAccount, createResultSection } from "../factories";
import { createPhone, renderApp } from "../render-app";

async function prepareResult(resultOptions = {}, phoneOptions = {}) {
    const phone = await createPhone(phoneOptions);
    const document = await addUploadedDocument(phone.store);
    const result = await addTestResult(phone.store, { documentId: document.id, ...resultOptions });
    return { ...phone, result, render: () => renderApp(phone, `/results/${result.id}`) };
}

async function pressButton(name) {
    await userEvent.press(await screen.findByRole("button", { name }));
}

it("adds polled Sections to those already shown", async () => {
    const { server, result, render } = await prepareResult({ status: "running", totalCount: 2 });
    const sections = [createResultSection({ order: 1, text: "Die Kaution beträgt 2.820 €." })];
    server.handlers["GET /results/:id"] = () => ({
        result: { ...result, status: "done", revision: 2 },
        sections,
        glossary: null,
    });

    render();

    expect(await screen.findByText("Die Kaution beträgt 2.820 €.")).toBeOnTheScreen();
    expect(screen.getByText("Die Miete ist monatlich fällig.")).toBeOnTheScreen();
});

it("shows a Result whose polls fail as failed, with its partial content", async () => {
    const { render } = await prepareResult({ status: "running", totalCount: 2 });

    render();

    expect(await screen.findByText("The connection was lost. Translated so far: 1 of 2 sections.")).toBeOnTheScreen();
    expect(screen.getByText("Die Miete ist monatlich fällig.")).toBeOnTheScreen();
});

it("offers Resume after Stop", async () => {
    const { server, result, render } = await prepareResult({ status: "running", totalCount: 2 });
    let serverResult = result;
    server.handlers["GET /results/:id"] = () => ({ result: serverResult, sections: [], glossary: null });
    server.handlers["POST /results/:id/stop"] = () =>
        (serverResult = { ...result, status: "failed", errorCode: "cancelled", revision: 2 });
    render();

    await pressButton("Stop");

    expect(await screen.findByRole("button", { name: "Resume" })).toBeOnTheScreen();
});

it("shows the original beneath the translation in Both", async () => {
    (await prepareResult()).render();

    await userEvent.press(await screen.findByRole("radio", { name: "Both" }));

    expect(await screen.findByText("The rent is due monthly.")).toBeOnTheScreen();
});

it("names the original's number in a warning", async () => {
    const sections = [createResultSection({ warnings: [{ code: "number_mismatch", values: ["2.820"] }] })];

    (await prepareResult({ sections })).render();

    expect(await screen.findByText("Check this: the original says 2.820")).toBeOnTheScreen();
});

it("says which pages a summary leaves out", async () => {
    const sections = [createResultSection({ warnings: [{ code: "blocked", values: ["12–14", "30"] }] })];

    (await prepareResult({ kind: "summary", summaryLength: "short", sections })).render();

    expect(await screen.findByText(/declined some text on p\. 12–14, 30/)).toBeOnTheScreen();
});

it("exports a summary under the Document's title", async () => {
    const account = createAccount({ plan: "pro", canExport: true });
    const { server, services, render } = await prepareResult({ kind: "summary", summaryLength: "short" }, { account });
    server.handlers["POST /results/:id/export"] = () => new Response("%PDF-1.7");
    render();

    await pressButton("Export PDF");

    await waitFor(() =>
        expect(services.sharing.shareFile).toHaveBeenCalledWith(
            expect.objectContaining({ fileName: "Lease – summary.pdf" }),
        ),
    );
});

it("shares a long translation as a file", async () => {
    const { services, render } = await prepareResult({
        sections: [createResultSection({ text: "Miete ".repeat(40_000) })],
    });
    render();

    await pressButton("Share");

    await waitFor(() =>
        expect(services.sharing.shareFile).toHaveBeenCalledWith(
            expect.objectContaining({ fileName: "Lease – translation.txt" }),
        ),
    );
});

it("returns to the Library after deleting a Result that a link opened", async () => {
    (await prepareResult()).render();

    await pressButton("Delete");
    await screen.findByText("Delete this translation?");
    await pressButton("Delete");

    expect(await screen.findByText("Ready")).toBeOnTheScreen();
});
