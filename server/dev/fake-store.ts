import { addMonths } from "date-fns/addMonths";
import type { ReceiptVerifier } from "../src/modules/billing/receipt-verifier.js";

/** Accepts `fake:<productId>:<transactionId>` as a subscription that runs for a month from now. */
export const verifyFakeReceipt: ReceiptVerifier = (_store, receipt) => {
    const [prefix, productId, transactionId] = receipt.split(":");
    if (prefix !== "fake" || !productId || !transactionId) {
        return Promise.resolve(null);
    }
    return Promise.resolve({ productId, transactionId, expiresAt: addMonths(new Date(), 1), isRefunded: false });
};
