import "./page/polyfills";
import { serializeError } from "./errors";
import { PageSession } from "./page/page-session";
import type { PageMessage, PageRequest, ReadingProgress } from "./protocol";

declare global {
    interface Window {
        ReactNativeWebView: { postMessage(message: string): void };
    }
}

const RESULT_PART_LENGTH = 256 * 1024;
const PROGRESS_INTERVAL_MS = 100;

let lastProgressTime = -Infinity;
const session = new PageSession(postProgress);

function postToHost(message: PageMessage): void {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function postProgress(progress: ReadingProgress): void {
    if (performance.now() - lastProgressTime >= PROGRESS_INTERVAL_MS) {
        lastProgressTime = performance.now();
        postToHost({ type: "progress", progress });
    }
}

function postResult(result: unknown): void {
    const json = JSON.stringify(result ?? null);
    for (let start = 0; start < json.length; start += RESULT_PART_LENGTH) {
        const end = start + RESULT_PART_LENGTH;
        postToHost({ type: "result", jsonPart: json.slice(start, end), isLastPart: end >= json.length });
    }
}

async function handleRequest(event: MessageEvent<string>): Promise<void> {
    try {
        const { method, params } = JSON.parse(event.data) as PageRequest;
        postResult(await session[method](params as never));
    } catch (error) {
        postToHost({ type: "error", error: serializeError(error, "internal_error") });
    }
}

// react-native-webview dispatches on `window` on iOS and on `document` on Android; capturing receives both.
window.addEventListener("message", handleRequest, { capture: true });
postToHost({ type: "ready" });
