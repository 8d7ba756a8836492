import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import { comingSoonBilling, type Billing, type PaidPlan, type Receipt } from "@/services/billing";

const RECEIPTS_KEY = "fake-store/receipts";
/** While this key exists, the store lists its products as the release does: not on sale. */
const CLOSED_KEY = "fake-store/closed";
const SAMPLE_PRICES: Record<PaidPlan, string> = { pro: "$7.99", max: "$19.99" };

async function readReceipts(): Promise<Receipt[]> {
    return JSON.parse((await AsyncStorage.getItem(RECEIPTS_KEY)) ?? "[]") as Receipt[];
}

/** A store that charges nothing and issues receipts that the dev server accepts. */
export const fakeBilling: Billing = {
    async listProducts() {
        const products = await comingSoonBilling.listProducts();
        const isClosed = (await AsyncStorage.getItem(CLOSED_KEY)) !== null;
        return isClosed ? products : products.map((product) => ({ ...product, price: SAMPLE_PRICES[product.plan] }));
    },
    async purchase(productId) {
        const receipt: Receipt = {
            store: Platform.OS === "ios" ? "apple" : "google",
            receipt: `fake:${productId}:${randomUUID()}`,
        };
        await AsyncStorage.setItem(RECEIPTS_KEY, JSON.stringify([...(await readReceipts()), receipt]));
        return receipt;
    },
    restore: readReceipts,
};
