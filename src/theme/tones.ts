import type { ColorName } from "@/theme/colors";

/** Pairs of a text colour and the tinted background that it stands on. */
export const TONES = {
    neutral: { foreground: "foregroundSecondary", background: "surface" },
    primary: { foreground: "primary", background: "primaryContainer" },
    warning: { foreground: "warning", background: "warningContainer" },
    danger: { foreground: "danger", background: "dangerContainer" },
    word: { foreground: "word", background: "wordContainer" },
    scan: { foreground: "scan", background: "scanContainer" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
