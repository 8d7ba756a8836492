import { Asset } from "expo-asset";
import { createRef, type ReactElement, type RefObject, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import type { HostedExtractor } from "./extractor";
import { ExtractorClient } from "./extractor-client";
import type { PageHandle, PageListener } from "./page-connection";

interface LoadedPage {
    /** A new key mounts a new WebView, which is the only way to recover from a killed one. */
    key: number;
    uri: string;
    listener: PageListener;
    webViewRef: RefObject<WebView | null>;
}

/** Creates the phone's Extractor, whose page runs in a hidden WebView that is mounted only while it is needed. */
export function createWebViewExtractor(): HostedExtractor {
    const subscribers = new Set<() => void>();
    let loadedPage: LoadedPage | null = null;
    let currentKey = 0;

    function setLoadedPage(page: LoadedPage | null): void {
        loadedPage = page;
        subscribers.forEach((notify) => notify());
    }

    function subscribe(notify: () => void): () => void {
        subscribers.add(notify);
        return () => subscribers.delete(notify);
    }

    function openPage(listener: PageListener): PageHandle {
        const key = ++currentKey;
        const webViewRef = createRef<WebView>();
        getPageUri().then(
            (uri) => key === currentKey && setLoadedPage({ key, uri, listener, webViewRef }),
            (error: unknown) => listener.onTerminated(String(error)),
        );
        return {
            postMessage: (message) => webViewRef.current?.postMessage(message),
            close: () => {
                currentKey += 1;
                setLoadedPage(null);
            },
        };
    }

    function ExtractorHost(): ReactElement | null {
        const page = useSyncExternalStore(subscribe, () => loadedPage);
        return page && <HiddenWebView key={page.key} uri={page.uri} listener={page.listener} ref={page.webViewRef} />;
    }

    return { extractor: new ExtractorClient(openPage), ExtractorHost };
}

async function getPageUri(): Promise<string> {
    const { localUri } = await Asset.fromModule(require("../../../assets/extractor.html")).downloadAsync();
    if (!localUri) {
        throw new Error("The extractor page asset has no localUri");
    }
    return localUri;
}

interface HiddenWebViewProps {
    uri: string;
    listener: PageListener;
    ref: RefObject<WebView | null>;
}

function HiddenWebView({ uri, listener, ref }: HiddenWebViewProps): ReactElement {
    return (
        <View style={styles.container} aria-hidden>
            <WebView
                ref={ref}
                source={{ uri }}
                originWhitelist={["file://*"]}
                allowFileAccess
                onMessage={(event) => listener.onMessage(event.nativeEvent.data)}
                onError={(event) => listener.onTerminated(event.nativeEvent.description)}
                onRenderProcessGone={() => listener.onTerminated("The WebView's render process is gone")}
                onContentProcessDidTerminate={() => listener.onTerminated("The WebView's content process terminated")}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // iOS suspends a WebView that is outside the view hierarchy, so it stays in it, transparent.
    container: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
