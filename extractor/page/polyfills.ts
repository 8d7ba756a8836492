// Safari cannot iterate a ReadableStream asynchronously, which pdf.js does to read text and to decompress streams.
if (!(Symbol.asyncIterator in ReadableStream.prototype)) {
    Object.defineProperty(ReadableStream.prototype, Symbol.asyncIterator, { value: iterateStream });
}

async function* iterateStream(this: ReadableStream): AsyncGenerator<unknown> {
    const reader = this.getReader();
    try {
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
            yield chunk.value;
        }
    } finally {
        reader.releaseLock();
    }
}

export {};
