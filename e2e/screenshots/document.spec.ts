import {
    addFile,
    createTextFile,
    expect,
    getButton,
    getSamplePath,
    getText,
    goBack,
    signIn,
    startSummary,
    startTranslation,
    test,
} from "../support/app";
import { API_URL } from "../support/config";
import { captureScreen } from "./capture";

const ARABIC_TEXT =
    "عقد إيجار\n\nيلتزم المستأجر بدفع الإيجار الشهري في اليوم الثالث من كل شهر، وقدره 940 يورو.\n\n1. تُعاد الوديعة خلال ستة أشهر من انتهاء العقد.\n2. لا يجوز التأجير من الباطن دون موافقة خطية.";
const WIDE_TABLE_TEXT = [
    "Quarterly figures by region.\n",
    "Region\tFirst quarter\tSecond quarter\tThird quarter\tFourth quarter\tComment",
    ...["North", "South", "East", "West"].map(
        (region) => `${region}\t1,204,300\t1,310,950\t1,187,400\t1,402,775\tAudited in January`,
    ),
].join("\n");

/** Rewrites each poll's response, to hold a Result in a state that passes too quickly to capture. */
function rewritePolls(page, getChanges) {
    return page.route(`${API_URL}/results/*`, async (route) => {
        const changes = await (await route.fetch()).json();
        await route.fulfill({
            json: changes.result.status === "done" ? getChanges(changes) : { ...changes, sections: [] },
        });
    });
}

test("Document", async ({ page }) => {
    await signIn(page);
    await addFile(page, getSamplePath("residential-lease.pdf"));
    await getButton(page, "Summarize").click();
    await captureScreen(page, "summarize", { isMain: true });
    await getButton(page, "Start").click();
    await expect(getText(page, /^Key points$/)).toBeVisible();
    await captureScreen(page, "summary", { isMain: true });
    await page
        .getByRole("button", { name: /Open the passage/ })
        .last()
        .click();
    await expect(page.getByRole("heading", { name: "Residential lease", exact: true })).toBeVisible();
    await captureScreen(page, "document-passage");
    await goBack(page, 2);
    await captureScreen(page, "document", { isMain: true });

    await getButton(page, "Outline").click();
    await captureScreen(page, "document-outline");
    await getButton(page, "Close").click();
    await getButton(page, "More").click();
    await captureScreen(page, "document-menu");
    await getButton(page, "Text size").click();
    await captureScreen(page, "document-text-size");
    await getButton(page, "Close").click();
    await page.getByRole("button", { name: /Rename$/ }).click();
    await captureScreen(page, "document-rename");
    await getButton(page, "Close").click();
    await getButton(page, "Find").click();
    await page.getByRole("textbox", { name: "Find in text" }).fill("deposit");
    await captureScreen(page, "document-find");
});

test("right-to-left text and a wide table", async ({ page }) => {
    await signIn(page);
    await addFile(page, createTextFile("عقد إيجار", ARABIC_TEXT));
    await captureScreen(page, "document-right-to-left");
    await goBack(page);
    await addFile(page, createTextFile("Quarterly figures", WIDE_TABLE_TEXT));
    await captureScreen(page, "document-wide-table");
});

test("finished translation", async ({ page }) => {
    await signIn(page, { plan: "pro" });
    await addFile(page, getSamplePath("residential-lease.pdf"));
    await getButton(page, "Translate").click();
    await page.getByRole("radio", { name: "Afrikaans" }).click();
    await captureScreen(page, "translate", { isMain: true });
    await page.getByRole("button", { name: /^From/ }).click();
    await captureScreen(page, "translate-source-language");
    await getButton(page, "Close").click();
    await goBack(page);

    await startTranslation(page, "German");
    await expect(getButton(page, "Export PDF")).toBeEnabled();
    await captureScreen(page, "translation", { isMain: true });
    await page.getByRole("radio", { name: "Both" }).click();
    await getButton(page, "More").click();
    await getButton(page, "Outline").click();
    await page.getByRole("button", { name: /Rent/ }).first().click();
    await captureScreen(page, "translation-both");
    await getButton(page, "Export PDF").click();
    await captureScreen(page, "translation-export");
    await getButton(page, "Close").click();
    await getButton(page, "Terms").click();
    await captureScreen(page, "terms");
    await page
        .getByRole("button", { name: /lease agreement/i })
        .first()
        .click();
    await captureScreen(page, "terms-edit");
});

test("running and interrupted translation", async ({ page, context }) => {
    await signIn(page);
    await addFile(page, getSamplePath("mietvertrag.docx"));
    const warnings = [{ code: "number_mismatch", values: ["2.820"] }];
    await rewritePolls(page, ({ result, sections, glossary }) => ({
        result: { ...result, status: "running", completedCount: 3 },
        sections: sections
            .filter(({ order }) => order < 3)
            .map((section) => (section.order === 2 ? { ...section, warnings } : section)),
        glossary,
    }));
    await startTranslation(page, "English");
    await expect(getText(page, "Check this")).toBeVisible();
    await captureScreen(page, "translation-running");

    await page.unrouteAll({ behavior: "ignoreErrors" });
    await context.setOffline(true);
    await expect(getButton(page, "Retry")).toBeVisible();
    await captureScreen(page, "translation-interrupted", { isMain: true });
});

test("running and failed summary", async ({ page }) => {
    await signIn(page);
    await addFile(page, getSamplePath("mietvertrag.docx"));
    let state = { status: "running", completedCount: 0 };
    await rewritePolls(page, ({ result }) => ({ result: { ...result, ...state }, sections: [], glossary: null }));
    await startSummary(page);
    await expect(getText(page, "Reading the document")).toBeVisible();
    await captureScreen(page, "summary-running");

    state = { status: "failed", errorCode: "ai_unavailable", revision: 1000 };
    await expect(getButton(page, "Retry")).toBeVisible();
    await captureScreen(page, "summary-failed");
});
