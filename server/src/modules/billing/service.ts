import { subDays } from "date-fns/subDays";
import { Op } from "sequelize";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import type { User } from "../account/model.js";
import { lockUser } from "../account/service.js";
import { PLAN_BY_PRODUCT_ID, recomputeExpiredPlans, recomputePlan } from "./entitlements.js";
import { Purchase } from "./model.js";
import type { Store, VerifiedReceipt } from "./receipt-verifier.js";

/** Stores retry a failed renewal payment for up to this long. */
const RENEWAL_RETRY_DAYS = 60;

interface SubmittedReceipt {
    store: Store;
    receipt: string;
}

function getPurchaseState({ isRefunded, expiresAt }: VerifiedReceipt): Purchase["state"] {
    if (isRefunded) {
        return "refunded";
    }
    return expiresAt > new Date() ? "active" : "expired";
}

async function verifyReceipt(context: AppContext, { store, receipt }: SubmittedReceipt): Promise<VerifiedReceipt> {
    const verifiedReceipt = await context.receiptVerifier(store, receipt).catch((cause: unknown) => {
        throw new ApiError("service_unavailable", `The ${store} store could not be reached.`, { cause });
    });
    if (!verifiedReceipt || !PLAN_BY_PRODUCT_ID.has(verifiedReceipt.productId)) {
        throw new ApiError("invalid_receipt", `The ${store} store did not confirm the receipt.`);
    }
    return verifiedReceipt;
}

/** Verifies a receipt, creates or updates its Purchase, and returns the user with the resulting plan. */
export async function recordPurchase(
    context: AppContext,
    userId: string,
    { store, receipt }: SubmittedReceipt,
): Promise<User> {
    const verifiedReceipt = await verifyReceipt(context, { store, receipt });
    const { transactionId, productId, expiresAt } = verifiedReceipt;
    const values = { userId, store, transactionId, productId, receipt, expiresAt };
    return context.database.transaction(async (transaction) => {
        const user = await lockUser(userId, transaction);
        const purchase = (await Purchase.findOne({ where: { store, transactionId }, transaction })) ?? new Purchase();
        if (!purchase.isNewRecord && purchase.userId !== userId) {
            throw new ApiError("invalid_receipt", "The receipt belongs to another account.");
        }
        await purchase.set({ ...values, state: getPurchaseState(verifiedReceipt) }).save({ transaction });
        return recomputePlan(user, transaction);
    });
}

/** Asks the stores about every Purchase that can still change, which applies renewals, expiry and refunds. */
export async function refreshPurchases(context: AppContext): Promise<void> {
    const now = new Date();
    const purchases = await Purchase.findAll({
        where: { state: { [Op.ne]: "refunded" }, expiresAt: { [Op.gt]: subDays(now, RENEWAL_RETRY_DAYS) } },
    });
    for (const purchase of purchases) {
        await recordPurchase(context, purchase.userId, purchase).catch((error: unknown) => {
            context.logger.warn({ err: error, purchaseId: purchase.id }, "Purchase refresh failed");
        });
    }
    await Purchase.update({ state: "expired" }, { where: { state: "active", expiresAt: { [Op.lte]: now } } });
    await recomputeExpiredPlans(context.database);
}
