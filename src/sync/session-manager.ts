import { Mutex } from "async-mutex";

import type { Account } from "@/models/api";
import { StorageError, type ApiError } from "@/models/errors";
import type { Services } from "@/services/services";
import { readActiveOwnerId, writeActiveOwnerId } from "@/storage/active-owner-storage";
import { adoptDocuments } from "@/storage/document-storage";
import { adoptScanDraft } from "@/storage/scan-draft-storage";
import { closeStore, eraseStore, GUEST_OWNER_ID, openStore, type Store } from "@/storage/store";
import { createConnection, type Connection } from "@/sync/connection";

export type SessionEndReason = "expired" | "deleted" | "signedOut";

export interface Session extends Connection {
    status: "signedOut" | "guest" | "signedIn";
    /** Why the previous session ended, for Welcome to explain. */
    endReason: SessionEndReason | null;
}

type SessionServices = Pick<Services, "apiUrl" | "files" | "sharing" | "tokenStore">;

/** Moves the guest's data into `store`. On a full disk the rest stays where it is until the next launch. */
async function adoptGuestData(store: Store): Promise<void> {
    try {
        const guestStore = await openStore(GUEST_OWNER_ID, store.files);
        await adoptDocuments(store, guestStore);
        await adoptScanDraft(store, guestStore);
    } catch (error) {
        if (!(error instanceof StorageError)) {
            throw error;
        }
        console.warn("Adoption of the guest's data is postponed", error);
    }
}

/** Owns the current session: which store is open, and which token reaches the server. */
export class SessionManager {
    private readonly listeners = new Set<() => void>();
    private readonly transitionLock = new Mutex();
    private session!: Session;

    private constructor(private readonly services: SessionServices) {}

    /** Resumes the session of the previous launch. */
    static async restore(services: SessionServices): Promise<SessionManager> {
        const manager = new SessionManager(services);
        const ownerId = await readActiveOwnerId();
        if (ownerId === null || ownerId === GUEST_OWNER_ID) {
            // The iOS Keychain outlives an uninstall, so a token without an active user is a leftover.
            await services.tokenStore.clear();
            manager.session = await manager.openGuestSession(ownerId === null ? "signedOut" : "guest", null);
            return manager;
        }
        const token = await services.tokenStore.read();
        manager.session = token
            ? await manager.openUserSession(ownerId, token)
            : await manager.openGuestSession("signedOut", "expired");
        return manager;
    }

    readonly getSession = (): Session => this.session;

    readonly subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    continueAsGuest(): Promise<void> {
        return this.transition(async () => {
            await writeActiveOwnerId(GUEST_OWNER_ID);
            return { ...this.session, status: "guest", endReason: null };
        });
    }

    /** Opens the store of `account` and moves the guest's Documents into it. */
    signIn(token: string, account: Account): Promise<void> {
        return this.transition(async () => {
            await this.services.tokenStore.write(token);
            await writeActiveOwnerId(account.id);
            const session = await this.openUserSession(account.id, token);
            await session.store.accounts.put(account);
            return session;
        });
    }

    /** Returns to Welcome. Only an expired session keeps its store, for the next sign-in. */
    endSession(reason: SessionEndReason): Promise<void> {
        const { store } = this.session;
        return this.transition(async () => {
            if (store.isClosed) {
                return this.session;
            }
            await (reason === "expired" ? closeStore(store) : eraseStore(store));
            await this.services.sharing.clearSharedFiles();
            await this.services.tokenStore.clear();
            await writeActiveOwnerId(null);
            return this.openGuestSession("signedOut", reason);
        });
    }

    private transition(getNextSession: () => Promise<Session>): Promise<void> {
        return this.transitionLock.runExclusive(async () => {
            this.session = await getNextSession();
            this.listeners.forEach((listener) => listener());
        });
    }

    private async openGuestSession(status: Session["status"], endReason: Session["endReason"]): Promise<Session> {
        const { apiUrl, files } = this.services;
        const store = await openStore(GUEST_OWNER_ID, files);
        return { ...createConnection({ store, apiUrl, token: null }), status, endReason };
    }

    private async openUserSession(userId: string, token: string): Promise<Session> {
        const { apiUrl, files } = this.services;
        const store = await openStore(userId, files);
        await adoptGuestData(store);
        const onUnauthorized = (error: ApiError): void => {
            if (this.session.store === store) {
                void this.endSession(error.code === "account_deleted" ? "deleted" : "expired");
            }
        };
        return { ...createConnection({ store, apiUrl, token, onUnauthorized }), status: "signedIn", endReason: null };
    }
}
