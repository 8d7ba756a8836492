import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getData } from "@/api/client";
import { useOverlays } from "@/context/overlay-context";
import { useServices } from "@/context/services-context";
import { useSession } from "@/context/session-context";
import type { Account } from "@/models/api";
import { isPermanentRefusal } from "@/models/errors";
import type { Product, Receipt } from "@/services/billing";
import type { Connection } from "@/sync/connection";

type PurchaseOutcome = "purchased" | "cancelled" | "unconfirmed";

async function submitReceipt({ api, store }: Connection, receipt: Receipt): Promise<Account> {
    const account = await getData(api.POST("/purchases", { body: receipt }));
    await store.accounts.put(account);
    return account;
}

/** Returns the account after the last accepted receipt, or null if the server refused them all. */
async function submitReceipts(connection: Connection, receipts: Receipt[]): Promise<Account | null> {
    let account: Account | null = null;
    for (const receipt of receipts) {
        try {
            account = await submitReceipt(connection, receipt);
        } catch (error) {
            // The store also returns receipts that belong to other accounts on this phone.
            if (!isPermanentRefusal(error)) {
                throw error;
            }
        }
    }
    return account;
}

/** Loads the paid plans from the store. */
export function useProducts(): UseQueryResult<Product[]> {
    const { billing } = useServices();
    const { store } = useSession();
    return useQuery({
        queryKey: [store.ownerId, "products"],
        queryFn: () => billing.listProducts(),
        refetchOnReconnect: true,
    });
}

/** Buys a product and applies its plan. The outcome is "unconfirmed" if the server did not receive the receipt. */
export function usePurchase(): UseMutationResult<PurchaseOutcome, Error, Product> {
    const { t } = useTranslation();
    const { billing } = useServices();
    const { showToast } = useOverlays();
    const session = useSession();
    return useMutation({
        async mutationFn(product): Promise<PurchaseOutcome> {
            const receipt = await billing.purchase(product.id);
            if (!receipt) {
                return "cancelled";
            }
            try {
                await submitReceipt(session, receipt);
                return "purchased";
            } catch (error) {
                if (isPermanentRefusal(error)) {
                    throw error;
                }
                console.warn(`Receipt submission failed: productId=${product.id}`, error);
                return "unconfirmed";
            }
        },
        onSuccess(outcome, { plan }) {
            if (outcome === "purchased") {
                showToast(t("plan.purchased", { plan: t(`plan.names.${plan}`) }));
            } else if (outcome === "unconfirmed") {
                showToast(t("plan.pending"), "error");
            }
        },
    });
}

/** Submits the store's earlier receipts again. Resolves to whether a paid plan was restored. */
export function useRestorePurchases(): UseMutationResult<boolean, Error, void> {
    const { t } = useTranslation();
    const { billing } = useServices();
    const { showToast } = useOverlays();
    const session = useSession();
    return useMutation({
        async mutationFn() {
            const account = await submitReceipts(session, await billing.restore());
            return account !== null && account.plan !== "free";
        },
        onSuccess: (isRestored) =>
            isRestored ? showToast(t("plan.restored")) : showToast(t("plan.nothingToRestore"), "error"),
    });
}
