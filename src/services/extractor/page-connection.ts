import { deserializeError, ExtractionError } from "../../../extractor/errors";
import type {
    PageMessage,
    PageMethod,
    PageParams,
    PageRequest,
    PageResult,
    ReadingProgress,
} from "../../../extractor/protocol";

/** What a transport reports about the page that it opened. */
export interface PageListener {
    onMessage(message: string): void;
    /** The page could not be loaded, or its process ended. */
    onTerminated(cause: string): void;
}

export interface PageHandle {
    postMessage(message: string): void;
    close(): void;
}

/** A transport: loads a new instance of the extractor page. */
export type OpenPage = (listener: PageListener) => PageHandle;

interface PendingResponse {
    resolve(result: unknown): void;
    reject(error: ExtractionError): void;
    onProgress?(progress: ReadingProgress): void;
    jsonParts: string[];
}

export const INACTIVITY_TIMEOUT_SECONDS = 90;

/** Calls methods on one instance of the extractor page. Once closed, it rejects every call with the cause. */
export class PageConnection {
    private readonly page: PageHandle;
    private readonly ready: Promise<unknown>;
    private pendingResponse?: PendingResponse;
    private closeCause?: ExtractionError;
    private inactiveSeconds = 0;

    constructor(openPage: OpenPage) {
        this.page = openPage({
            onMessage: (message) => this.handleMessage(JSON.parse(message)),
            onTerminated: (cause) => this.close(new ExtractionError("page_terminated", cause)),
        });
        // A failure to start is kept in closeCause, which the first call throws.
        this.ready = this.waitForResponse().catch((error: unknown) => error);
    }

    get isClosed(): boolean {
        return this.closeCause !== undefined;
    }

    /** Calls `method`; the previous call must have settled. */
    async call<Method extends PageMethod>(
        method: Method,
        params: PageParams<Method>,
        onProgress?: (progress: ReadingProgress) => void,
    ): Promise<PageResult<Method>> {
        await this.ready;
        if (this.closeCause) {
            throw this.closeCause;
        }
        const response = this.waitForResponse(onProgress);
        this.page.postMessage(JSON.stringify({ method, params } satisfies PageRequest<Method>));
        return (await response) as PageResult<Method>;
    }

    /** Unloads the page, which stops its workers, and rejects the pending call with `cause`. */
    close(cause: ExtractionError): void {
        if (this.closeCause) {
            return;
        }
        this.closeCause = cause;
        this.pendingResponse?.reject(cause);
        this.page.close();
    }

    private async waitForResponse(onProgress?: (progress: ReadingProgress) => void): Promise<unknown> {
        // Counting ticks, unlike one long timer, leaves out the time for which the system suspends the app.
        this.inactiveSeconds = 0;
        const timer = setInterval(() => this.countInactiveSecond(), 1000);
        try {
            return await new Promise((resolve, reject) => {
                this.pendingResponse = { resolve, reject, onProgress, jsonParts: [] };
            });
        } finally {
            clearInterval(timer);
            this.pendingResponse = undefined;
        }
    }

    private countInactiveSecond(): void {
        this.inactiveSeconds += 1;
        if (this.inactiveSeconds >= INACTIVITY_TIMEOUT_SECONDS) {
            this.close(new ExtractionError("timeout", `The page sent nothing for ${this.inactiveSeconds} seconds`));
        }
    }

    private handleMessage(message: PageMessage): void {
        const response = this.pendingResponse;
        if (!response) {
            return;
        }
        this.inactiveSeconds = 0;
        switch (message.type) {
            case "ready":
                return response.resolve(null);
            case "progress":
                return response.onProgress?.(message.progress);
            case "error":
                return response.reject(deserializeError(message.error));
            case "result":
                response.jsonParts.push(message.jsonPart);
                if (message.isLastPart) {
                    response.resolve(JSON.parse(response.jsonParts.join("")));
                }
        }
    }
}
