import { describe, expect, it } from "vitest";
import { isLine } from "../blocks";
import type { TextSpan } from "../layout-page";
import { createColumn, createFragments, createRows, createSpan, FULL_LINE } from "../testing/factories";
import { splitIntoRegions } from "./columns";

const createProse = (label: string, left: number, baseline = 200) =>
    createColumn(Array(10).fill(`${label} ${FULL_LINE}`), left, baseline);

/** Returns the distinct first words of each region's fragments. */
function getRegionLabels(spans: TextSpan[]) {
    return splitIntoRegions(createFragments(spans)).map((region) =>
        [...new Set(region.filter(isLine).map((line) => line.text.split(" ")[0]))].join(),
    );
}

describe("splitIntoRegions", () => {
    it("reads the left column first even when the source starts with the right", () => {
        expect(getRegionLabels([...createProse("B", 300), ...createProse("A", 50)])).toEqual(["A", "B"]);
    });

    it("separates columns that the source interleaves line by line", () => {
        const right = createProse("B", 300);
        expect(getRegionLabels(createProse("A", 50).flatMap((span, index) => [span, right[index]]))).toEqual([
            "A",
            "B",
        ]);
    });

    it("finishes the columns above a full-width band before those below it", () => {
        const band = createSpan(`C ${FULL_LINE} ${FULL_LINE}`, 50, 340);
        const spans = [
            ...createProse("A", 50),
            ...createProse("B", 300),
            band,
            ...createProse("D", 50, 370),
            ...createProse("E", 300, 370),
        ];
        expect(getRegionLabels(spans)).toEqual(["A", "B", "C", "D", "E"]);
    });

    it("keeps the rows of a table together", () => {
        expect(
            getRegionLabels(
                createRows([
                    ["Rent", "900"],
                    ["Deposit", "1800"],
                    ["Parking", "85"],
                ]),
            ),
        ).toHaveLength(1);
    });

    it("keeps separately drawn markers with their text", () => {
        expect(getRegionLabels([...createColumn(["(a)", "(b)", "(c)"], 20), ...createProse("A", 50)])).toHaveLength(1);
    });
});
