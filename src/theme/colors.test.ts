import { COLORS } from "@/theme/colors";
import { TONES } from "@/theme/tones";

const TEXT_PAIRS = [
    ...["foreground", "foregroundSecondary", "primary", "warning", "danger"].flatMap((text) =>
        ["canvas", "surface"].map((background) => [text, background]),
    ),
    ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
    ["foreground", "activeHighlight"],
    ["foregroundSecondary", "highlight"],
    ["onPrimary", "primary"],
    ["canvas", "danger"],
];

function getLuminance(color) {
    const [red, green, blue] = [1, 3, 5]
        .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
        .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(["light", "dark"])("%s", (scheme) => {
    it.each(TEXT_PAIRS)("%s on %s has a contrast of at least 4.5", (text, background) => {
        const luminances = [text, background].map((name) => getLuminance(COLORS[scheme][name]) + 0.05);

        expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
    });
});
