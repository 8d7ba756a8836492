import { comingSoonBilling } from "@/services/billing";

it("lists Pro and Max without a price", async () => {
    expect(await comingSoonBilling.listProducts()).toMatchObject([
        { plan: "pro", price: null },
        { plan: "max", price: null },
    ]);
});

it("refuses a purchase", async () => {
    await expect(comingSoonBilling.purchase("clearleaf.pro.monthly")).rejects.toThrow("not on sale");
});
