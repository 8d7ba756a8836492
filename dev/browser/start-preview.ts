import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import { Asset } from "expo-asset";
import { maybeCompleteAuthSession } from "expo-web-browser";

import { registerApp } from "@/register-app";
import { SIGN_IN_REDIRECT_PATH } from "@/sync/sign-in";

import { createBrowserServices } from "./browser-services";

const ROBOTO_BY_WEIGHT = { 400: Roboto_400Regular, 500: Roboto_500Medium, 700: Roboto_700Bold };

// react-native-web lists Roboto in its system font stack, so the preview looks like Android.
function loadRoboto(): void {
    for (const [weight, module] of Object.entries(ROBOTO_BY_WEIGHT)) {
        const font = new FontFace("Roboto", `url(${JSON.stringify(Asset.fromModule(module).uri)})`, { weight });
        document.fonts.add(font);
        void font.load();
    }
}

/** Starts the app with the browser's stand-ins or, in the sign-in popup, hands the redirect to the opener. */
export function startBrowserPreview(apiUrl: string): void {
    if (window.location.pathname === `/${SIGN_IN_REDIRECT_PATH}`) {
        maybeCompleteAuthSession();
        return;
    }
    loadRoboto();
    // A multiline input grows with its text on a phone.
    document.head.insertAdjacentHTML("beforeend", "<style>textarea { field-sizing: content }</style>");
    registerApp(createBrowserServices(apiUrl));
}
