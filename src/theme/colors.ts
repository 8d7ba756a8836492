const lightColors = {
    canvas: "#ffffff",
    surface: "#f3f7f5",
    raised: "#ffffff",
    foreground: "#14201c",
    foregroundSecondary: "#55635e",
    divider: "#dde5e1",
    primary: "#0b6e5a",
    onPrimary: "#ffffff",
    primaryContainer: "#e0f2ec",
    highlight: "#fff1bf",
    activeHighlight: "#ffd75e",
    warning: "#8a5a00",
    warningContainer: "#fdf4e0",
    danger: "#b3261e",
    dangerContainer: "#fbe9e7",
    word: "#1f56a8",
    wordContainer: "#e4edfb",
    scan: "#5d3ea8",
    scanContainer: "#efe9fb",
    scrim: "#00000073",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = "light" | "dark";

const darkColors: Colors = {
    canvas: "#111615",
    surface: "#1b2220",
    raised: "#2b3532",
    foreground: "#e9efec",
    foregroundSecondary: "#9dada7",
    divider: "#2b3532",
    primary: "#5fd4b4",
    onPrimary: "#06261e",
    primaryContainer: "#15332b",
    highlight: "#453a12",
    activeHighlight: "#75600e",
    warning: "#e9bd63",
    warningContainer: "#2e2612",
    danger: "#f2a19b",
    dangerContainer: "#38201e",
    word: "#9dc0f7",
    wordContainer: "#1a2940",
    scan: "#c4b0f5",
    scanContainer: "#2a2340",
    scrim: "#000000a6",
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };
