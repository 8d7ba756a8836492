import type { paths } from "@/api/schema";
import type { Plan } from "@/models/api";

export type Receipt = paths["/purchases"]["post"]["requestBody"]["content"]["application/json"];
export type PaidPlan = Exclude<Plan, "free">;

export interface Product {
    id: string;
    plan: PaidPlan;
    /** The store's formatted monthly price, or null while the product is not on sale. */
    price: string | null;
}

export interface Billing {
    listProducts(): Promise<Product[]>;
    /** Resolves to null when the user cancels. */
    purchase(productId: string): Promise<Receipt | null>;
    restore(): Promise<Receipt[]>;
}

/** Lists Pro and Max as not on sale. */
export const comingSoonBilling: Billing = {
    listProducts: async () => [
        { id: "clearleaf.pro.monthly", plan: "pro", price: null },
        { id: "clearleaf.max.monthly", plan: "max", price: null },
    ],
    purchase: async (productId) => {
        throw new Error(`Product is not on sale: productId=${productId}`);
    },
    restore: async () => [],
};
