import AsyncStorage from "@react-native-async-storage/async-storage";

import { StorageError } from "@/models/errors";
import { readSections } from "@/storage/document-storage";
import { SessionManager } from "@/sync/session-manager";

import { addTestDocument, createAccount } from "../../test/factories";
import { createErrorResponse, stubServer } from "../../test/stub-server";
import { createTestServices } from "../../test/test-services";

async function signInWithDocument() {
    const services = createTestServices();
    const account = createAccount();
    const manager = await SessionManager.restore(services);
    await manager.signIn("token", account);
    const document = await addTestDocument(manager.getSession().store);
    return { services, account, manager, document };
}

async function receiveUnauthorized(manager, code) {
    stubServer({ "GET /me": () => createErrorResponse(401, code) });
    const sessionChange = new Promise((resolve) => manager.subscribe(resolve));
    await expect(manager.getSession().api.GET("/me")).rejects.toMatchObject({ code });
    await sessionChange;
}

it("clears a token that an earlier installation left in the Keychain", async () => {
    const services = createTestServices();
    await services.tokenStore.write("leftover");

    await SessionManager.restore(services);

    expect(await services.tokenStore.read()).toBeNull();
});

it("resumes the signed-in session after a restart", async () => {
    const { services, document } = await signInWithDocument();

    const { status, store } = (await SessionManager.restore(services)).getSession();

    expect([status, store.documents.getAll()]).toEqual(["signedIn", [document]]);
});

it("moves the guest's Documents into the account at sign-in", async () => {
    const manager = await SessionManager.restore(createTestServices());
    await manager.continueAsGuest();
    const { id } = await addTestDocument(manager.getSession().store);

    await manager.signIn("token", createAccount());

    expect(await readSections(manager.getSession().store, id)).toHaveLength(1);
});

it("completes at the next launch an adoption that a full disk interrupted", async () => {
    const services = createTestServices();
    const manager = await SessionManager.restore(services);
    const { id } = await addTestDocument(manager.getSession().store);
    jest.spyOn(services.files, "move").mockRejectedValueOnce(new StorageError("No space left"));
    await manager.signIn("token", createAccount());

    const { store } = (await SessionManager.restore(services)).getSession();

    expect(await readSections(store, id)).toHaveLength(1);
});

it("keeps the store for the next sign-in after a 401", async () => {
    const { manager, account, document } = await signInWithDocument();
    await receiveUnauthorized(manager, "unauthorized");

    await manager.signIn("new-token", account);

    expect(manager.getSession().store.documents.getAll()).toEqual([document]);
});

it("does not show an expired account's Documents to the next account", async () => {
    const { manager } = await signInWithDocument();
    await receiveUnauthorized(manager, "unauthorized");

    await manager.signIn("other-token", createAccount());

    expect(manager.getSession().store.documents.getAll()).toEqual([]);
});

it("erases the store when the server says that the account is deleted", async () => {
    const { services, manager, account } = await signInWithDocument();

    await receiveUnauthorized(manager, "account_deleted");

    const remainingKeys = [...(await AsyncStorage.getAllKeys()), ...services.files.listPaths()];
    expect(remainingKeys.filter((key) => key.includes(account.id))).toEqual([]);
});
