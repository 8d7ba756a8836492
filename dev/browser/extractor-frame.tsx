import { Asset } from "expo-asset";
import type { HostedExtractor } from "../../src/services/extractor/extractor";
import { ExtractorClient } from "../../src/services/extractor/extractor-client";
import type { PageHandle, PageListener } from "../../src/services/extractor/page-connection";

/** Gives the page the bridge object that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT = `<script>
    window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };
</script>`;

/** Creates the browser preview's Extractor, which runs the phone's extractor page in a hidden, sandboxed iframe. */
export function createFrameExtractor(): HostedExtractor {
    // Fetched at start-up and kept, so that extraction works after the preview goes offline.
    const pageHtml = fetchPageHtml();
    return {
        extractor: new ExtractorClient((listener) => openFrame(pageHtml, listener)),
        ExtractorHost: () => null,
    };
}

async function fetchPageHtml(): Promise<string> {
    const { uri } = Asset.fromModule(require("../../assets/extractor.html"));
    const response = await fetch(uri);
    if (!response.ok) {
        throw new Error(`Cannot fetch the extractor page: uri=${uri}, status=${response.status}`);
    }
    return (await response.text()).replace("<body>", `<body>${BRIDGE_SCRIPT}`);
}

function openFrame(pageHtml: Promise<string>, listener: PageListener): PageHandle {
    const frame = document.createElement("iframe");
    frame.title = "Extractor";
    frame.hidden = true;
    frame.sandbox.add("allow-scripts");
    document.body.append(frame);

    const handleMessage = (event: MessageEvent<string>): void => {
        if (event.source === frame.contentWindow) {
            listener.onMessage(event.data);
        }
    };
    window.addEventListener("message", handleMessage);
    pageHtml.then(
        (html) => frame.setAttribute("srcdoc", html),
        (error: unknown) => listener.onTerminated(String(error)),
    );
    return {
        postMessage: (message) => frame.contentWindow?.postMessage(message, "*"),
        close: () => {
            window.removeEventListener("message", handleMessage);
            frame.remove();
        },
    };
}
