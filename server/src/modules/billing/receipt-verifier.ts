export type Store = "apple" | "google";

/** A subscription's current status according to its store. */
export interface VerifiedReceipt {
    /** Identifies the subscription across renewals. */
    transactionId: string;
    productId: string;
    expiresAt: Date;
    isRefunded: boolean;
}

/** Resolves to null if the store rejects the receipt, and rejects if the store cannot be reached. */
export type ReceiptVerifier = (store: Store, receipt: string) => Promise<VerifiedReceipt | null>;

/** The production verifier while Pro and Max are not on sale. */
export const rejectEveryReceipt: ReceiptVerifier = () => Promise.resolve(null);
