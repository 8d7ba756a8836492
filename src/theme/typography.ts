import type { TextStyle } from "react-native";

export const SERIF_REGULAR = "Literata_400Regular";
export const SERIF_SEMIBOLD = "Literata_600SemiBold";

export const TYPOGRAPHY = {
    display: { fontFamily: SERIF_SEMIBOLD, fontSize: 30, lineHeight: 37 },
    title: { fontFamily: SERIF_SEMIBOLD, fontSize: 24, lineHeight: 31 },
    subtitle: { fontFamily: SERIF_SEMIBOLD, fontSize: 20, lineHeight: 27 },
    minorHeading: { fontFamily: SERIF_SEMIBOLD, fontSize: 18, lineHeight: 25 },
    rowTitle: { fontFamily: SERIF_SEMIBOLD, fontSize: 16, lineHeight: 22 },
    reading: { fontFamily: SERIF_REGULAR, fontSize: 17, lineHeight: 26 },
    readingSmall: { fontFamily: SERIF_REGULAR, fontSize: 15, lineHeight: 22 },
    tabHeader: { fontSize: 20, lineHeight: 26, fontWeight: "700", fontVariant: ["small-caps"] },
    header: { fontSize: 17, lineHeight: 22, fontWeight: "500" },
    message: { fontSize: 16, lineHeight: 23 },
    button: { fontSize: 16, lineHeight: 21, fontWeight: "500" },
    body: { fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "500" },
    cell: { fontSize: 14, lineHeight: 20 },
    cellStrong: { fontSize: 14, lineHeight: 20, fontWeight: "500" },
    meta: { fontSize: 13, lineHeight: 18 },
    metaStrong: { fontSize: 13, lineHeight: 18, fontWeight: "500" },
    badge: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
    label: { fontSize: 12, lineHeight: 16, fontWeight: "700", letterSpacing: 0.6, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
