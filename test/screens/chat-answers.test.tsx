import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { deleteDocument } from "@/storage/document-storage";

import { addTestChannel, addTurn, createCitation, createStatementFields, createTurn } from "../chat-factories";
import { createPhone, renderApp } from "../render-app";

jest.mock("expo-clipboard");

const NOT_FOUND_FIELDS = { text: "These documents do not say.", statements: [], isNotFound: true };

let phone;
let channel;
let parkalleeId;
let hafenwegId;

beforeEach(async () => {
    phone = await createPhone();
    channel = await addTestChannel(phone.store, { titles: ["Parkallee", "Hafenweg", "Lindenstraße"] });
    [parkalleeId, hafenwegId] = channel.documentIds;
});

async function showAnswer(citationOverrides = {}, answerOverrides = {}) {
    const fields = createStatementFields(createCitation(parkalleeId, citationOverrides));
    await addTurn(phone.store, channel.id, { ...fields, ...answerOverrides });
    const app = renderApp(phone, `/threads/${channel.id}`);
    await screen.findByText("When is the rent due?");
    return app;
}

it("opens the cited passage with its quote", async () => {
    const app = await showAnswer();

    fireEvent.press(screen.getByRole("link", { name: "Open the passage in Parkallee, § 4.2 · p. 3" }));

    expect(app.getSearchParams()).toEqual({ id: parkalleeId, order: "0", quote: "due monthly" });
});

it("marks a citation whose quote was not found", async () => {
    await showAnswer({ isVerified: false });

    expect(screen.getByRole("link", { name: /unverified passage/ })).toHaveTextContent(/Unverified/);
});

it("says that a cited Document was deleted", async () => {
    await deleteDocument(phone.store, parkalleeId);

    await showAnswer();

    expect(screen.getByText("Deleted document · § 4.2 · p. 3")).toBeOnTheScreen();
    expect(screen.queryByRole("link")).toBeNull();
});

it("names the members that had nothing", async () => {
    await showAnswer({}, { silentDocumentIds: channel.documentIds.slice(1) });

    expect(screen.getByText("Nothing on this in “Hafenweg”, “Lindenstraße”")).toBeOnTheScreen();
});

it("names the members that were searched only in part", async () => {
    await showAnswer({}, { partlySearchedDocumentIds: [hafenwegId] });

    expect(screen.getByText("Only the most relevant passages were searched in “Hafenweg”.")).toBeOnTheScreen();
});

it("shows a not-found answer with no citation and no list of members", async () => {
    await showAnswer({}, { ...NOT_FOUND_FIELDS, silentDocumentIds: channel.documentIds });

    expect(screen.getByText("These documents do not say.")).toBeOnTheScreen();
    expect([screen.queryByRole("link"), screen.queryByText(/Nothing on this/)]).toEqual([null, null]);
});

it("copies an answer with its source", async () => {
    await showAnswer();

    fireEvent.press(screen.getByRole("button", { name: "Copy answer" }));

    await screen.findByText("Copied");
    expect(setStringAsync).toHaveBeenCalledWith("It is due monthly. (Parkallee · § 4.2 · p. 3)");
});

it("replaces the input with a warning when the Channel has one Document left", async () => {
    await deleteDocument(phone.store, hafenwegId);
    await deleteDocument(phone.store, channel.documentIds[2]);

    await showAnswer();

    expect(screen.getByText("A channel needs at least 2 documents to chat.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Send" })).toBeNull();
});

it("renders only the end of a thread of 500 Messages", async () => {
    const messages = Array.from({ length: 250 }, (_, index) =>
        createTurn(channel.id, {}, { text: `Question ${index}`, createdAt: new Date(index * 1_000).toISOString() }),
    );
    await phone.store.messages.putAll(() => messages.flat());

    renderApp(phone, `/threads/${channel.id}`);

    await screen.findByText("Question 249");
    expect(screen.getAllByText(/^Question \d+$/).length).toBeLessThan(30);
});
