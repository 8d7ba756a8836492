import { renderRouter } from "expo-router/testing-library";

import { ServicesContext } from "@/context/services-context";
import { writeActiveOwnerId } from "@/storage/active-owner-storage";
import { GUEST_OWNER_ID, openStore } from "@/storage/store";

import { createAccount } from "./factories";
import { stubServer } from "./stub-server";
import { createTestServices } from "./test-services";

/**
 * Prepares a phone on which `account` is signed in, or a guest if it is null. Fill `store`, set `server.handlers`,
 * then call `renderApp`.
 */
export async function createPhone({ account = createAccount(), ...serviceOverrides } = {}) {
    const services = createTestServices(serviceOverrides);
    const store = await openStore(account?.id ?? GUEST_OWNER_ID, services.files);
    await writeActiveOwnerId(store.ownerId);
    if (account) {
        await services.tokenStore.write("token");
        await store.accounts.put(account);
    }
    return { services, store, server: stubServer() };
}

/** Renders the whole app at `initialUrl`. */
export function renderApp({ services }, initialUrl = "/") {
    const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
    const rendered = renderRouter("src/app", { initialUrl, wrapper });
    // renderRouter installs fake timers, under which polling would never fire.
    jest.useRealTimers();
    return rendered;
}
