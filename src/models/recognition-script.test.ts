import languageNames from "@/locales/language-names.json";
import { getRecognitionScript } from "@/models/recognition-script";

const EXPECTED_SCRIPTS = {
    Latn: "Latin",
    Hans: "Chinese",
    Hant: "Chinese",
    Deva: "Devanagari",
    Jpan: "Japanese",
    Kore: "Korean",
};

it("gives each language the script that Unicode's locale data names, or none if ML Kit cannot read it", () => {
    const mismatches = Object.keys(languageNames).filter((code) => {
        const { script = "Latn" } = new Intl.Locale(code).maximize();
        return getRecognitionScript(code) !== (EXPECTED_SCRIPTS[script] ?? null);
    });

    expect(mismatches).toEqual([]);
});
