import { getQuota, isUpgrade } from "@/models/plan";

import { createAccount } from "../../test/factories";

const RESETS_AT = "2027-02-04T00:00:00.000Z";
const NOW = new Date("2027-01-20T00:00:00.000Z");

function createAccountWithUsage(used, limit) {
    return createAccount({ quota: { used, limit, resetsAt: RESETS_AT } });
}

describe("getQuota", () => {
    it("returns the remaining Documents of the current period", () => {
        expect(getQuota(createAccountWithUsage(1, 2), NOW)).toEqual({
            usedCount: 1,
            remainingCount: 1,
            limit: 2,
            resetsAt: RESETS_AT,
        });
    });

    it("returns null for an unlimited plan", () => {
        expect(getQuota(createAccountWithUsage(70, null), NOW)).toBeNull();
    });

    it("caps the usage of a paid plan that has expired", () => {
        expect(getQuota(createAccountWithUsage(7, 2), NOW)).toMatchObject({ usedCount: 2, remainingCount: 0 });
    });

    it("restores the whole quota once the stored period has ended", () => {
        expect(getQuota(createAccountWithUsage(2, 2), new Date(RESETS_AT))).toMatchObject({
            remainingCount: 2,
            resetsAt: null,
        });
    });
});

describe("isUpgrade", () => {
    it.each([
        ["pro", "free", true],
        ["max", "pro", true],
        ["pro", "pro", false],
        ["pro", "max", false],
    ])("for %s from %s is %s", (plan, currentPlan, expected) => {
        expect(isUpgrade(plan, currentPlan)).toBe(expected);
    });
});
