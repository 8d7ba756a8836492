import { unzipSync } from "fflate";
import JSZip from "jszip";
import { ExtractionError } from "../../errors";
import { assertWithinLimit } from "../../limits";
import { streamElements, type XmlElement } from "./xml";

/** JSZip documents `internalStream` but leaves it out of its types. */
type StreamableEntry = JSZip.JSZipObject & { internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array> };

export interface Relationship {
    id: string;
    /** The last segment of the type's URI, such as "styles". */
    type: string;
    path: string;
}

/** A DOCX file's ZIP container. Parts are streamed, so memory does not grow with their unpacked size. */
export class DocxPackage {
    private constructor(
        private readonly zip: JSZip,
        private readonly declaredSizes: Map<string, number>,
    ) {}

    /** Opens a ZIP file, and refuses it before unpacking anything if its entries exceed the size limit. */
    static async open(bytes: Uint8Array): Promise<DocxPackage> {
        const declaredSizes = readDeclaredSizes(bytes);
        assertWithinLimit(
            "unpacked_size",
            [...declaredSizes.values()].reduce((sum, size) => sum + size, 0),
        );
        return new DocxPackage(await JSZip.loadAsync(bytes), declaredSizes);
    }

    /** Returns the references from the part `sourcePath` ("" for the package) to other parts. */
    async readRelationships(sourcePath: string): Promise<Relationship[]> {
        const elements = await this.readElements(sourcePath.replace(/[^/]*$/, "_rels/$&.rels"), ["Relationship"]);
        return elements
            .map((element) => element.attributes)
            .filter(
                ({ Target: target = "", TargetMode: mode }) => mode !== "External" && !/^[a-z]+:|^\/\//i.test(target),
            )
            .map(({ Id: id, Type: type = "", Target: target = "" }) => ({
                id,
                type: type.replace(/.*\//, ""),
                path: new URL(target, `file:///${sourcePath}`).pathname.slice(1),
            }));
    }

    /** Returns the outermost elements named in `names`; a missing part has none. */
    async readElements(path: string | undefined, names: string[]): Promise<XmlElement[]> {
        const elements: XmlElement[] = [];
        for await (const element of streamElements(this.streamPart(path), names)) {
            elements.push(element);
        }
        return elements;
    }

    hasPart(path: string | undefined): boolean {
        return this.findEntry(path) !== undefined;
    }

    /** Yields a part's bytes as they are unpacked, and reports the unpacked fraction. */
    async *streamPart(path: string | undefined, onProgress?: (fraction: number) => void): AsyncGenerator<Uint8Array> {
        const entry = this.findEntry(path);
        if (!entry) {
            return;
        }
        const declaredSize = this.declaredSizes.get(entry.unsafeOriginalName ?? entry.name) ?? 0;
        const reader = createEntryStream(entry).getReader();
        let unpackedSize = 0;
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
            unpackedSize += chunk.value.length;
            if (unpackedSize > declaredSize) {
                throw new ExtractionError("malformed_file", `${path} unpacks past its declared size=${declaredSize}`);
            }
            onProgress?.(unpackedSize / declaredSize);
            yield chunk.value;
        }
    }

    /** Part names are case-insensitive, and some ZIP tools on Windows write backslashes. */
    private findEntry(path: string | undefined): StreamableEntry | undefined {
        const [entry] = this.zip.filter((name) => name.replaceAll("\\", "/").toLowerCase() === path?.toLowerCase());
        return entry as StreamableEntry | undefined;
    }
}

/** Reads the ZIP directory with fflate, because JSZip does not expose the sizes in it. */
function readDeclaredSizes(bytes: Uint8Array): Map<string, number> {
    const sizes = new Map<string, number>();
    try {
        unzipSync(bytes, {
            filter: ({ name, originalSize }) => {
                sizes.set(name, originalSize);
                return false;
            },
        });
    } catch (error) {
        // The directory is at the end of the file, so an interrupted download lacks it.
        throw new ExtractionError("truncated_file", `Cannot read the ZIP directory: ${String(error)}`);
    }
    return sizes;
}

function createEntryStream(entry: StreamableEntry): ReadableStream<Uint8Array> {
    const source = entry.internalStream("uint8array");
    return new ReadableStream({
        start: (controller) => {
            source.on("data", (chunk) => {
                source.pause();
                controller.enqueue(chunk);
            });
            source.on("end", () => controller.close());
            source.on("error", (error) => controller.error(error));
        },
        pull: () => {
            source.resume();
        },
    });
}
