import { ExtractionError } from "@/services/extractor/extractor";
import { PlanLimitError } from "@/services/intake/intake-job";
import { describeFailure } from "@/utils/intake-failure";

const MEGABYTE = 1024 * 1024;

it.each([
    ["page_count", "3,000 pages", "pickAnother"],
    ["character_count", "6,000,000 characters", "pickAnother"],
    ["section_count", "100,000 paragraphs", "pickAnother"],
    ["unpacked_size", "200 MB", "pickAnother"],
    ["word_95", "save it as DOCX", "pickAnother"],
    ["image_file", "Scan reads the text in pictures", "scan"],
    ["page_terminated", "low on memory", "retry"],
])("explains %s with %j and offers %s", (reason, expectedText, action) => {
    const failure = describeFailure(new ExtractionError(reason, "For logs"));

    expect(failure).toMatchObject({ message: expect.stringContaining(expectedText), action });
});

it.each([
    [25, "upgrade"],
    [26, "pickAnother"],
])("answers a Free user's file of %i MB with %s", (sizeMegabytes, expectedAction) => {
    expect(describeFailure(new PlanLimitError(sizeMegabytes * MEGABYTE, 5 * MEGABYTE)).action).toBe(expectedAction);
});
