import { expect, it } from "vitest";
import { Result } from "../../src/modules/results/model.js";
import { buildSections } from "../support/factories.js";
import { startResultHarness } from "./harness.js";

const { startTranslation, waitUntilFinished, getChanges } = await startResultHarness();

it("leaves out Sections that are newer than the Result in the same response", async () => {
    const started = await startTranslation(buildSections(["The rent is due."]));
    await waitUntilFinished(started);
    // This is what a poll sees when a chunk is committed between its two queries.
    await Result.update({ status: "running", revision: 1, completedCount: 0 }, { where: { id: started.id } });

    expect((await getChanges(started)).sections).toEqual([]);
});
