import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addQuestion, updateThread } from "@/storage/message-storage";
import { openStore } from "@/storage/store";

import { acceptQuestion, addTurn, createThreadChanges } from "../chat-factories";
import { addTestDocument, addUploadedDocument, createAccount } from "../factories";
import { createPhone, renderApp } from "../render-app";
import { createErrorResponse } from "../stub-server";
import { createTestNetwork } from "../test-services";

const SEND_ROUTE = "POST /threads/:id/messages";
const POLL_ROUTE = "GET /threads/:id/messages";
const INPUT_LABEL = "Ask about this document";

async function createChat(phoneOptions = {}) {
    const account = createAccount();
    const phone = await createPhone({ account, ...phoneOptions });
    const { id } = await addUploadedDocument(phone.store);
    phone.server.handlers = {
        "GET /me": () => account,
        [SEND_ROUTE]: acceptQuestion(),
        [POLL_ROUTE]: () => createThreadChanges(),
    };
    return { ...phone, id };
}

async function openChat(chat) {
    renderApp(chat, `/threads/${chat.id}`);
    await screen.findByLabelText(INPUT_LABEL);
}

const getButton = (name) => screen.getByRole("button", { name });
const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

function askQuestion(text) {
    fireEvent.changeText(screen.getByLabelText(INPUT_LABEL), text);
    fireEvent.press(getButton("Send"));
}

describe("asking", () => {
    it("shows the thinking state, then the answer that polling brings", async () => {
        const chat = await createChat();
        const [, answer] = await addTurn(chat.store, chat.id, { status: "sending" });
        await openChat(chat);
        await screen.findByLabelText("Reading the document…");

        chat.server.handlers[POLL_ROUTE] = () => createThreadChanges([{ ...answer, status: "sent", revision: 2 }]);

        expect(await screen.findByText("It is due monthly.")).toBeOnTheScreen();
    });

    it("empties the input once the question is stored", async () => {
        await openChat(await createChat());

        askQuestion("When is the rent due?");

        await waitFor(() => expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(""));
    });

    it("sends a starter question in one tap", async () => {
        const chat = await createChat();
        chat.server.handlers[SEND_ROUTE] = acceptQuestion({});
        await openChat(chat);

        await pressButton("What are the main points?");

        await screen.findByText("It is due monthly.");
        expect(chat.server.getRequests(SEND_ROUTE)[0].body.text).toBe("What are the main points?");
    });

    it("shows the quota line until the first question has counted the Document", async () => {
        await openChat(await createChat());
        const quotaLine = screen.getByText(/1 of your 2 documents/);

        askQuestion("When is the rent due?");

        await waitFor(() => expect(quotaLine).not.toBeOnTheScreen());
    });

    it("blocks a question over 2,000 characters and names the excess", async () => {
        await openChat(await createChat());

        fireEvent.changeText(screen.getByLabelText(INPUT_LABEL), "a".repeat(2_003));

        expect(screen.getByText("3 characters too long. The limit is 2,000.")).toBeOnTheScreen();
        expect(getButton("Send")).toBeDisabled();
    });

    it("accepts a question of exactly 2,000 characters", async () => {
        await openChat(await createChat());

        fireEvent.changeText(screen.getByLabelText(INPUT_LABEL), "a".repeat(2_000));

        expect(screen.getByText("2,000 / 2,000")).toBeOnTheScreen();
        expect(getButton("Send")).toBeEnabled();
    });

    it("asks a guest to sign in", async () => {
        const phone = await createPhone({ account: null });
        const { id } = await addTestDocument(phone.store);

        renderApp(phone, `/threads/${id}`);

        expect(await screen.findByText("Sign in to chat")).toBeOnTheScreen();
    });
});

describe("the draft", () => {
    it("is stored as it is typed", async () => {
        const chat = await createChat();
        await openChat(chat);

        fireEvent.changeText(screen.getByLabelText(INPUT_LABEL), "Is there a");

        await waitFor(async () => {
            const store = await openStore(chat.store.ownerId, chat.services.files);
            expect(store.threads.get(chat.id)?.draft).toBe("Is there a");
        });
    });

    it("is back after a restart", async () => {
        const chat = await createChat();
        await updateThread(chat.store, chat.id, { draft: "Is there a" });

        await openChat(chat);

        expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue("Is there a");
    });

    it("stays in the input when the disk is too full to store the question", async () => {
        await openChat(await createChat());
        await act(async () => fireEvent.changeText(screen.getByLabelText(INPUT_LABEL), "Are pets allowed?"));
        jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("SQLITE_FULL"));

        await pressButton("Send");

        await screen.findByText(/out of space/);
        expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue("Are pets allowed?");
    });
});

describe("failures", () => {
    it("sends a question again with the same ID after the connection failed", async () => {
        const chat = await createChat();
        chat.server.handlers[SEND_ROUTE] = () => Promise.reject(new TypeError("Network request failed"));
        await openChat(chat);
        askQuestion("When is the rent due?");
        await screen.findByText("Not sent");
        chat.server.handlers[SEND_ROUTE] = acceptQuestion({});

        await pressButton("Retry");

        await screen.findByText("It is due monthly.");
        const [firstRequest, secondRequest] = chat.server.getRequests(SEND_ROUTE);
        expect(secondRequest.body).toEqual(firstRequest.body);
    });

    it("offers Retry for a question that was being sent when the app stopped", async () => {
        const chat = await createChat();
        await addQuestion(chat.store, chat.id, randomUUID(), "Are pets allowed?");

        await openChat(chat);

        expect(await screen.findByRole("button", { name: "Retry" })).toBeEnabled();
    });

    it("deletes an unsent question", async () => {
        const chat = await createChat();
        await addQuestion(chat.store, chat.id, randomUUID(), "Are pets allowed?");
        await openChat(chat);

        await pressButton("Delete");

        expect(await screen.findByText("Ask this document")).toBeOnTheScreen();
    });

    it("restarts a failed answer on Retry", async () => {
        const chat = await createChat();
        const [, answer] = await addTurn(chat.store, chat.id, { status: "failed", errorCode: "timeout" });
        chat.server.handlers[SEND_ROUTE] = acceptQuestion({ id: answer.id, revision: 2 });
        await openChat(chat);
        await screen.findByText("The AI took too long to respond.");

        await pressButton("Retry");

        expect(await screen.findByText("It is due monthly.")).toBeOnTheScreen();
    });

    it("opens the upgrade sheet on a 402 and keeps the question", async () => {
        const chat = await createChat();
        chat.server.handlers[SEND_ROUTE] = () => createErrorResponse(402, "quota_exceeded");
        await openChat(chat);

        askQuestion("Are pets allowed?");
        await screen.findByText("Restore purchases");
        await pressButton("Close");

        expect(await screen.findByText("Are pets allowed?")).toBeOnTheScreen();
        expect(screen.getByText("Not sent. Your plan has too few documents left.")).toBeOnTheScreen();
    });
});

it("says that the Document is gone when polling finds it deleted on another phone", async () => {
    const chat = await createChat();
    await addTurn(chat.store, chat.id, { status: "sending" });
    await openChat(chat);

    chat.server.handlers[POLL_ROUTE] = () => createErrorResponse(410, "gone");
    chat.server.handlers["GET /documents"] = () => ({ documents: [], deletedIds: [chat.id] });

    expect(await screen.findByText("This document is gone")).toBeOnTheScreen();
});

describe("offline", () => {
    it("shows the history under a banner and disables Send", async () => {
        const chat = await createChat({ network: createTestNetwork(false) });
        await addTurn(chat.store, chat.id);
        await updateThread(chat.store, chat.id, { draft: "Are pets allowed?" });

        await openChat(chat);

        expect(await screen.findByText("It is due monthly.")).toBeOnTheScreen();
        expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
        expect(getButton("Send")).toBeDisabled();
    });

    it("fetches a pending answer on reconnect", async () => {
        const chat = await createChat({ network: createTestNetwork(false) });
        const [, answer] = await addTurn(chat.store, chat.id, { status: "sending" });
        chat.server.handlers[POLL_ROUTE] = () => createThreadChanges([{ ...answer, status: "sent", revision: 2 }]);
        await openChat(chat);
        await screen.findByText("The answer will appear when the connection is back.");

        act(() => chat.services.network.setOnline(true));

        expect(await screen.findByText("It is due monthly.")).toBeOnTheScreen();
    });
});

it("clears the history after confirmation", async () => {
    const chat = await createChat();
    await addTurn(chat.store, chat.id);
    chat.server.handlers["DELETE /threads/:id/messages"] = () => undefined;
    await openChat(chat);

    await pressButton("More");
    await pressButton("Clear history");
    await screen.findByText("Clear this chat?");
    await pressButton("Clear history");

    expect(await screen.findByText("Ask this document")).toBeOnTheScreen();
});
