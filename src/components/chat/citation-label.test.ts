import { formatAnswerAsText, formatCitationLocation } from "@/components/chat/citation-label";

it.each([
    [null, "p. 3"],
    ["4.2", "§ 4.2 · p. 3"],
    ["7.", "§ 7 · p. 3"],
    ["7. (a)", "§ 7 (a) · p. 3"],
    ["§ 9 (2)", "§ 9 (2) · p. 3"],
    ["(b)", "(b) · p. 3"],
])("formats the marker %p as %p", (marker, expected) => {
    expect(formatCitationLocation({ marker, page: 3 })).toBe(expected);
});

it("copies each statement with its sources", () => {
    const citations = [{ documentId: "lease", marker: "4.2", page: 3, isVerified: true }];

    expect(formatAnswerAsText([{ text: "One month.", citations }], () => "Lease")).toBe(
        "One month. (Lease · § 4.2 · p. 3)",
    );
});
