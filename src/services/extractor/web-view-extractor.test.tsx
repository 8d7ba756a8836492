import { act, render, screen, waitFor } from "@testing-library/react-native";
import { createWebViewExtractor } from "./web-view-extractor";

const mockPostMessage = jest.fn();

jest.mock("expo-asset", () => ({
    Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///extractor.html" }) }) },
}));
jest.mock("react-native-webview", () => {
    const { useImperativeHandle } = jest.requireActual("react");
    const { View } = jest.requireActual("react-native");
    return {
        WebView: ({ ref, ...props }: { ref: unknown }) => {
            useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
            return <View testID="web-view" {...props} />;
        },
    };
});

const QUERY_OPTIONS = { includeHiddenElements: true };

function renderHost() {
    const { extractor, ExtractorHost } = createWebViewExtractor();
    render(<ExtractorHost />);
    return { startScan: () => extractor.extractScan([]).catch((error: unknown) => error) };
}

async function emitEvent(name: string, nativeEvent: object = {}) {
    const webView = await screen.findByTestId("web-view", QUERY_OPTIONS);
    await act(async () => webView.props[name]({ nativeEvent }));
}

function emitMessage(message: object) {
    return emitEvent("onMessage", { data: JSON.stringify(message) });
}

async function completeScan(result: object) {
    await emitMessage({ type: "ready" });
    await waitFor(() => expect(mockPostMessage).toHaveBeenCalled());
    await emitMessage({ type: "result", jsonPart: JSON.stringify(result), isLastPart: true });
}

beforeEach(() => {
    jest.useFakeTimers();
    mockPostMessage.mockClear();
});
afterEach(() => jest.useRealTimers());

it("mounts no WebView before the first operation", () => {
    renderHost();
    expect(screen.queryByTestId("web-view", QUERY_OPTIONS)).toBeNull();
});

it("exchanges a request and its result with the page", async () => {
    const scan = renderHost().startScan();
    await completeScan({ pageCount: 1 });
    expect(JSON.parse(mockPostMessage.mock.calls[0][0])).toEqual({ method: "extractScan", params: { pages: [] } });
    expect(await scan).toEqual({ pageCount: 1 });
});

it.each(["onRenderProcessGone", "onContentProcessDidTerminate", "onError"])(
    "reports %s and runs the next operation in a new WebView",
    async (eventName) => {
        const { startScan } = renderHost();
        const scans = Promise.all([startScan(), startScan()]);
        await emitEvent(eventName);
        await completeScan({ pageCount: 1 });
        expect(await scans).toMatchObject([{ reason: "page_terminated" }, { pageCount: 1 }]);
    },
);
