import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { QuotaNote } from "@/components/plan/QuotaNote";
import { QuotaNotice } from "@/components/plan/QuotaNotice";
import { UpgradeSheet } from "@/components/plan/UpgradeSheet";
import { AppProviders } from "@/components/shell/AppProviders";
import { OverlayHost } from "@/components/shell/OverlayHost";
import { AppText } from "@/components/ui/AppText";
import { ServicesContext } from "@/context/services-context";

import { createOpenBilling, createPlanAccount } from "../account-factories";
import { addUploadedDocument } from "../factories";
import { createPhone } from "../render-app";
import { createTestNetwork } from "../test-services";

const SAFE_AREA = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

async function renderComponent({ services }, element) {
    render(
        <ServicesContext value={services}>
            <SafeAreaProvider initialMetrics={SAFE_AREA}>
                <AppProviders>
                    <OverlayHost>
                        <AppText>Mounted</AppText>
                        {element}
                    </OverlayHost>
                </AppProviders>
            </SafeAreaProvider>
        </ServicesContext>,
    );
    await screen.findByText("Mounted");
}

async function addDocuments(store, { uncountedCount = 0, countedCount = 0 }) {
    for (let index = 0; index < uncountedCount + countedCount; index++) {
        const { id } = await addUploadedDocument(store);
        await store.documents.update(id, () => ({ countedInQuota: index < countedCount }));
    }
    return store.documents.getAll();
}

describe("QuotaNote", () => {
    async function renderNote({ plan, used, ...counts }) {
        const phone = await createPhone({ account: createPlanAccount({ plan, used }) });
        const documents = await addDocuments(phone.store, counts);
        await renderComponent(phone, <QuotaNote documentIds={documents.map(({ id }) => id)} />);
    }

    it.each([
        [{ used: 1, uncountedCount: 1, countedCount: 1 }, "Uses 1 of your 2 documents this month"],
        [{ used: 2, uncountedCount: 1 }, "No documents left this month. AI resumes on February 4."],
        [{ used: 1, uncountedCount: 2 }, "Needs 2 documents, and you have 1 left until February 4."],
        [{ used: 0, uncountedCount: 3 }, "This counts as 3 documents, and your plan has 2 a month."],
    ])("for %j says %j", async (usage, expectedText) => {
        await renderNote(usage);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        { used: 2, countedCount: 2 },
        { plan: "max", uncountedCount: 1 },
    ])("says nothing for %j", async (usage) => {
        await renderNote(usage);

        expect(screen.queryByText(/document/)).toBeNull();
    });
});

describe("QuotaNotice", () => {
    async function renderNotice({ used, billing = createOpenBilling(), ...counts }) {
        const account = createPlanAccount({ used });
        const phone = await createPhone({ account, billing });
        phone.server.handlers["POST /purchases"] = () => createPlanAccount({ id: account.id, plan: "pro", used });
        const [document] = await addDocuments(phone.store, counts);
        await renderComponent(phone, <QuotaNotice document={document} />);
    }

    it("names the date on which AI resumes", async () => {
        await renderNotice({ used: 2, uncountedCount: 1 });

        expect(screen.getByText(/AI has to wait until February 4/)).toBeOnTheScreen();
    });

    it.each([
        { used: 2, countedCount: 1 },
        { used: 1, uncountedCount: 1 },
    ])("says nothing for %j", async (usage) => {
        await renderNotice(usage);

        expect(screen.queryByText(/AI has to wait/)).toBeNull();
    });

    it("disappears with its sheet after an upgrade", async () => {
        await renderNotice({ used: 2, uncountedCount: 1 });

        fireEvent.press(screen.getByRole("button", { name: "See plans" }));
        fireEvent.press(await screen.findByRole("button", { name: "Upgrade to Pro" }));

        await waitFor(() => expect(screen.queryByLabelText("Dialog")).toBeNull());
        expect(screen.queryByText(/AI has to wait/)).toBeNull();
    });
});

describe("UpgradeSheet", () => {
    it.each([
        ["quota", { used: 2 }, "You’ve used both free documents this month"],
        ["quota", { plan: "pro", used: 50 }, "You’ve used all 50 documents this month"],
        ["quota", { used: 1 }, "This channel needs more documents than you have left"],
        ["fileSize", {}, "File too large for your plan"],
        ["export", {}, "PDF export needs Pro or Max"],
    ])("for the reason %s and %j is titled %j", async (reason, usage, expectedTitle) => {
        await renderComponent(
            await createPhone({ account: createPlanAccount(usage) }),
            <UpgradeSheet reason={reason} />,
        );

        expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    });

    it("shows the usage that another phone has added", async () => {
        const account = createPlanAccount({ used: 1 });
        const phone = await createPhone({ account });
        phone.server.handlers["GET /me"] = () => createPlanAccount({ id: account.id, used: 2 });

        await renderComponent(phone, <UpgradeSheet reason="quota" />);

        expect(await screen.findByText("2 of 2 documents used")).toBeOnTheScreen();
    });

    it("shows an offline guest the limit and the plans, and asks for sign-in before a purchase", async () => {
        const phone = await createPhone({
            account: null,
            billing: createOpenBilling(),
            network: createTestNetwork(false),
        });

        await renderComponent(phone, <UpgradeSheet reason="fileSize" />);

        expect(await screen.findAllByText("$7.99 a month")).toHaveLength(2);
        expect(screen.getByText(/files up to 5 MB/)).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Sign in with email" })).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: /Upgrade/ })).toBeNull();
    });

    it("offers no upgrade for a file that no plan accepts", async () => {
        const phone = await createPhone({ account: createPlanAccount({ plan: "pro" }) });

        await renderComponent(phone, <UpgradeSheet reason="fileSize" />);

        expect(screen.getByText(/Clearleaf takes files up to 25 MB/)).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "Restore purchases" })).toBeNull();
    });
});
