import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createOpenBilling, createPlanAccount, RECEIPT } from "../account-factories";
import { createPhone, renderApp } from "../render-app";
import { createErrorResponse } from "../stub-server";
import { createTestNetwork } from "../test-services";

async function openPlanScreen({ account = createPlanAccount(), handlers = {}, ...services } = {}) {
    const phone = await createPhone({ account, ...services });
    Object.assign(phone.server.handlers, handlers);
    renderApp(phone, "/settings/plan");
    await screen.findByRole("button", { name: "Restore purchases" });
    return phone;
}

/** Opens the screen for a Free account that becomes Pro on RECEIPT; any other receipt is refused. */
function openWithVerifier(billing) {
    const account = createPlanAccount();
    const verifyReceipt = ({ body }) =>
        body.receipt === RECEIPT.receipt
            ? createPlanAccount({ id: account.id, plan: "pro" })
            : createErrorResponse(400, "invalid_receipt");
    return openPlanScreen({ account, billing, handlers: { "POST /purchases": verifyReceipt } });
}

async function pressButton(name) {
    fireEvent.press(await screen.findByRole("button", { name }));
}

describe("Plan & Usage", () => {
    it("shows the usage, reset date and expiry", async () => {
        await openPlanScreen({
            account: createPlanAccount({ plan: "pro", used: 12, planExpiresAt: "2099-03-09T12:00:00.000Z" }),
        });

        expect(screen.getByText("12 of 50 documents used")).toBeOnTheScreen();
        expect(screen.getByText("Resets February 4")).toBeOnTheScreen();
        expect(screen.getByText("Active until March 9, 2099")).toBeOnTheScreen();
    });

    it("lists Pro and Max as coming soon with the release's billing", async () => {
        await openPlanScreen();

        expect(await screen.findAllByText("Coming soon")).toHaveLength(2);
        expect(screen.queryByRole("button", { name: /Upgrade/ })).toBeNull();
    });

    it("offers only the plans above the current one", async () => {
        await openPlanScreen({ account: createPlanAccount({ plan: "pro" }), billing: createOpenBilling() });

        expect(await screen.findByRole("button", { name: "Upgrade to Max" })).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "Upgrade to Pro" })).toBeNull();
    });

    it("disables purchase and restore while offline", async () => {
        await openPlanScreen({ billing: createOpenBilling(), network: createTestNetwork(false) });

        expect(await screen.findByRole("button", { name: "Upgrade to Pro" })).toBeDisabled();
        expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled();
    });

    it("loads the plans again on Retry after the store fails", async () => {
        const listProducts = jest.fn(createOpenBilling().listProducts).mockRejectedValueOnce(new Error("No store"));
        await openPlanScreen({ billing: createOpenBilling({ listProducts }) });

        await pressButton("Retry");

        expect(await screen.findByRole("button", { name: "Upgrade to Pro" })).toBeOnTheScreen();
    });
});

describe("Purchase", () => {
    it("applies the plan that the server confirms", async () => {
        await openWithVerifier(createOpenBilling());

        await pressButton("Upgrade to Pro");

        expect(await screen.findByText("0 of 50 documents used")).toBeOnTheScreen();
    });

    it("keeps the plan when the server refuses the receipt", async () => {
        await openWithVerifier(createOpenBilling({ purchase: async () => ({ ...RECEIPT, receipt: "other" }) }));

        await pressButton("Upgrade to Pro");

        expect(await screen.findByText("The store couldn’t confirm this purchase.")).toBeOnTheScreen();
        expect(screen.getByText("0 of 2 documents used")).toBeOnTheScreen();
    });

    it("sends nothing when the user cancels", async () => {
        const billing = createOpenBilling({ purchase: jest.fn(async () => null) });
        const { server } = await openWithVerifier(billing);

        await pressButton("Upgrade to Pro");

        await waitFor(() => expect(billing.purchase).toHaveBeenCalled());
        await waitFor(() => expect(screen.getByRole("button", { name: "Upgrade to Pro" })).toBeEnabled());
        expect(server.getRequests("POST /purchases")).toEqual([]);
    });

    it("offers Restore in place of a second purchase when the receipt does not reach the server", async () => {
        await openPlanScreen({ billing: createOpenBilling() });

        await pressButton("Upgrade to Pro");

        expect(await screen.findByText(/Your purchase went through.*Restore purchases/)).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: /Upgrade/ })).toBeNull();
    });
});

describe("Restore", () => {
    it("skips a receipt of another account and applies the next", async () => {
        const restore = async () => [{ ...RECEIPT, receipt: "other" }, RECEIPT];
        await openWithVerifier(createOpenBilling({ restore }));

        await pressButton("Restore purchases");

        expect(await screen.findByText("Your purchases are restored.")).toBeOnTheScreen();
        expect(screen.getByText("0 of 50 documents used")).toBeOnTheScreen();
    });

    it("reports that the store has no purchase", async () => {
        await openPlanScreen();

        await pressButton("Restore purchases");

        expect(await screen.findByText("No active purchase was found for this account.")).toBeOnTheScreen();
    });
});
