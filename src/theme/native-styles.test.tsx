import { execFileSync } from "node:child_process";

import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { compile } from "react-native-css/compiler";
import { Text } from "react-native-css/components/Text";
import { View } from "react-native-css/components/View";
import { StyleCollection } from "react-native-css/native";

import { ThemeProvider } from "@/context/theme-context";
import { COLORS } from "@/theme/colors";

// The browser preview applies class names as CSS. These tests apply them through the phone's runtime.
const css = execFileSync(process.execPath, [require.resolve("../../test/build-css.mjs")], { encoding: "utf8" });
const compiled = compile(css, {});
StyleCollection.inject(compiled.stylesheet());

function getNativeStyle(element, appearance = "light") {
    render(<ThemeProvider appearance={appearance}>{element}</ThemeProvider>);
    return StyleSheet.flatten(screen.getByTestId("subject").props.style);
}

it.each(["light", "dark"])("resolves a colour token in the %s appearance", (appearance) => {
    const style = getNativeStyle(<View testID="subject" className="bg-primary-container" />, appearance);

    expect(style).toEqual({ backgroundColor: COLORS[appearance].primaryContainer });
});

it("gives the spacing unit 4 points", () => {
    expect(getNativeStyle(<View testID="subject" className="min-h-11" />)).toEqual({ minHeight: 44 });
});

it("merges a class name with a style array", () => {
    const style = getNativeStyle(
        <Text testID="subject" className="shrink" style={[{ fontSize: 15 }, { color: "red" }, undefined]} />,
    );

    expect(style).toEqual({ flexShrink: 1, fontSize: 15, color: "red" });
});

it("keeps a class name beside an undefined style", () => {
    expect(getNativeStyle(<View testID="subject" className="grow" style={undefined} />)).toEqual({ flexGrow: 1 });
});
