import { formatFileSize, formatNumberRanges, formatRecentDate } from "@/utils/format";

it.each([
    [new Date(2027, 2, 1, 0, 5), "Today"],
    [new Date(2027, 1, 28, 23, 55), "Yesterday"],
    [new Date(2027, 0, 8), "Jan 8"],
    [new Date(2026, 11, 24), "Dec 24, 2026"],
])("formats %s as %s", (date, expected) => {
    expect(formatRecentDate(date.toISOString(), new Date(2027, 2, 1, 9))).toBe(expected);
});

it("does not round a file just over 5 MB down to the limit", () => {
    expect(formatFileSize(5 * 1024 * 1024 + 1)).toBe("5.1 MB");
});

it("shortens runs of page numbers", () => {
    expect(formatNumberRanges([2, 5, 6, 7, 9])).toBe("2, 5–7, 9");
});
