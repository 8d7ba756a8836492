import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { VariableContextProvider } from "nativewind";
import { createContext, use, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { COLORS, type Colors, type ColorScheme } from "@/theme/colors";

const ColorsContext = createContext<Colors>(COLORS.light);

function getCssVariables(colors: Colors): Record<`--${string}`, string> {
    return Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));
}

/** Applies the light or dark colours to class names, to `useColors`, to the navigator and to the status bar. */
export function ThemeProvider({
    appearance,
    children,
}: PropsWithChildren<{ appearance: ColorScheme | "system" }>): ReactNode {
    const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
    const scheme = appearance === "system" ? systemScheme : appearance;
    const colors = COLORS[scheme];
    const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
    const navigationColors = {
        ...baseTheme.colors,
        background: colors.canvas,
        card: colors.canvas,
        border: colors.divider,
        primary: colors.primary,
        text: colors.foreground,
    };
    return (
        <ColorsContext value={colors}>
            <VariableContextProvider value={getCssVariables(colors)}>
                <NavigationThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
                    {children}
                </NavigationThemeProvider>
            </VariableContextProvider>
            <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        </ColorsContext>
    );
}

/** Returns the current colours, for props that take no class name. */
export function useColors(): Colors {
    return use(ColorsContext);
}
