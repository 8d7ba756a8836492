import { formatCitationLocation } from "@/components/chat/citation-label";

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
