import CFB from "cfb";
import { ExtractionError } from "../../errors";
import {
    createView,
    FIB,
    intersectPieces,
    type Piece,
    readFormattedRanges,
    readPieceTable,
    slicePieces,
    type WordStreams,
    writePieceTable,
} from "./word-binary";

export const OLE_SECTOR_SIZE = 512;
const FAT_SECTOR_COUNT_OFFSET = 44;
const WORD_97_IDENTIFIER = 0xa5ec;
const ENCRYPTED_FLAG = 0x0100;
const SECOND_TABLE_STREAM_FLAG = 0x0200;
const PAGE_COUNT_OFFSET = 46;
/** The character properties sprmCFRMarkDel and sprmCFVanish. */
const INVISIBLE_PROPERTIES = [0x0800, 0x083c];
/** The size of a property's operand, by the property's top three bits; 0 means that a size byte precedes it. */
const OPERAND_SIZES = [1, 1, 2, 4, 2, 2, 0, 3];
/** The marks that end a cell and delimit a field, without which anydoc would misread what follows. */
const STRUCTURAL_CHARACTERS = [0x07, 0x13, 0x14, 0x15];
/** The built-in headings have the style indexes 1 to 9. */
const MAX_HEADING_STYLE_INDEX = 9;

export interface PreparedFile {
    bytes: Uint8Array;
    declaredPageCount?: number;
    /** The level of each paragraph with a heading style, by `getHeadingKey`; anydoc omits those inside tables. */
    headingLevels?: Map<string, number>;
}

/** Rewrites a Word 97-2003 file for anydoc, which would keep deleted and hidden text and skip text boxes. */
export function prepareDoc(bytes: Uint8Array): PreparedFile {
    const container = CFB.parse(bytes);
    const mainBytes = readMainStream(container);
    const main = createView(mainBytes);
    if (main.getUint32(FIB.pieceTable + 4, true) === 0) {
        // Word always writes a piece table; the simple generators that omit it write no revisions or text boxes.
        return { bytes };
    }
    const tablePath = main.getUint16(FIB.flags, true) & SECOND_TABLE_STREAM_FLAG ? "/1Table" : "/0Table";
    const tableBytes = Uint8Array.from(CFB.find(container, tablePath)?.content ?? []);
    const streams = { main, table: createView(tableBytes) };
    const { pieces, propertyLists } = readPieceTable(streams);

    eraseInvisibleText(streams, pieces);
    const headingLevels = readHeadingLevels(streams, pieces);
    const pieceTable = writePieceTable(appendTextBoxes(main, pieces));
    const newTableBytes = new Uint8Array(tableBytes.length + propertyLists.length + pieceTable.length);
    newTableBytes.set(tableBytes);
    newTableBytes.set(propertyLists, tableBytes.length);
    newTableBytes.set(pieceTable, tableBytes.length + propertyLists.length);
    main.setUint32(FIB.pieceTable, tableBytes.length, true);
    main.setUint32(FIB.pieceTable + 4, newTableBytes.length - tableBytes.length, true);

    // The other streams hold only pictures and embedded objects.
    const output = writeContainer({ "/WordDocument": mainBytes, [tablePath]: newTableBytes });
    return { bytes: output, declaredPageCount: readPageCount(streams), headingLevels };
}

/** Returns the key under which `headingLevels` holds a paragraph's text. */
export function getHeadingKey(text: string): string {
    return text.replace(/[^\p{L}\p{N}]/gu, "");
}

function readMainStream(container: CFB.CFB$Container): Uint8Array {
    if (CFB.find(container, "/EncryptedPackage")) {
        throw new ExtractionError("encrypted_word_file", "The OLE file holds an EncryptedPackage stream");
    }
    const stream = CFB.find(container, "/WordDocument");
    if (!stream) {
        throw new ExtractionError("unknown_format", "The OLE file has no WordDocument stream");
    }
    const bytes = Uint8Array.from(stream.content);
    const view = createView(bytes);
    const identifier = view.getUint16(0, true);
    if (identifier !== WORD_97_IDENTIFIER) {
        throw new ExtractionError("word_95", `The file predates Word 97: identifier=0x${identifier.toString(16)}`);
    }
    if (view.getUint16(FIB.flags, true) & ENCRYPTED_FLAG) {
        throw new ExtractionError("encrypted_word_file", "The WordDocument stream is encrypted");
    }
    return bytes;
}

function writeContainer(streamByPath: Record<string, Uint8Array>): Uint8Array {
    const container = CFB.utils.cfb_new();
    Object.entries(streamByPath).forEach(([path, stream]) => CFB.utils.cfb_add(container, path, stream));
    const written = Uint8Array.from(CFB.write(container));
    // cfb marks every entry of its allocation table as used, and anydoc requires a sector for each.
    const entryCount = (createView(written).getUint32(FAT_SECTOR_COUNT_OFFSET, true) * OLE_SECTOR_SIZE) / 4;
    const padded = new Uint8Array((1 + entryCount) * OLE_SECTOR_SIZE);
    padded.set(written);
    return padded;
}

/** Overwrites the characters with NUL, which anydoc skips, so that no position changes. */
function eraseInvisibleText(streams: WordStreams, pieces: Piece[]): void {
    const { main } = streams;
    const invisiblePieces = readFormattedRanges(streams, "character")
        .filter((range) => isInvisible(main, range.propertiesOffset))
        .flatMap((range) => intersectPieces(pieces, range));
    for (const { offset, characterCount, bytesPerCharacter } of invisiblePieces) {
        for (let index = 0; index < characterCount; index++) {
            const position = offset + index * bytesPerCharacter;
            const code = bytesPerCharacter === 1 ? main.getUint8(position) : main.getUint16(position, true);
            if (!STRUCTURAL_CHARACTERS.includes(code)) {
                main.setUint8(position, 0);
                main.setUint8(position + bytesPerCharacter - 1, 0);
            }
        }
    }
}

function isInvisible(main: DataView, propertiesOffset: number): boolean {
    const end = propertiesOffset + 1 + main.getUint8(propertiesOffset);
    for (let position = propertiesOffset + 1; position + 2 < end;) {
        const property = main.getUint16(position, true);
        const firstOperandByte = main.getUint8(position + 2);
        // 0x01 is on, and 0x81 is the opposite of the style, which is nearly always off.
        if (INVISIBLE_PROPERTIES.includes(property) && firstOperandByte & 1) {
            return true;
        }
        position += 2 + (OPERAND_SIZES[property >> 13] || firstOperandByte + 1);
    }
    return false;
}

function readHeadingLevels(streams: WordStreams, pieces: Piece[]): Map<string, number> {
    const { main } = streams;
    const decoders = { 1: new TextDecoder("windows-1252"), 2: new TextDecoder("utf-16le") };
    const decodePiece = ({ offset, characterCount, bytesPerCharacter }: Piece): string =>
        decoders[bytesPerCharacter].decode(new Uint8Array(main.buffer, offset, characterCount * bytesPerCharacter));
    const levels = new Map<string, number>();
    for (const range of readFormattedRanges(streams, "paragraph")) {
        // The style index follows a size of one byte, or of two if the first is 0.
        const sizeLength = main.getUint8(range.propertiesOffset) === 0 ? 2 : 1;
        const styleIndex = main.getUint16(range.propertiesOffset + sizeLength, true);
        if (styleIndex >= 1 && styleIndex <= MAX_HEADING_STYLE_INDEX) {
            levels.set(getHeadingKey(intersectPieces(pieces, range).map(decodePiece).join("")), styleIndex);
        }
    }
    levels.delete("");
    return levels;
}

/** Makes the text boxes' story the end of the main story, after every note reference, whose positions so stay valid. */
function appendTextBoxes(main: DataView, pieces: Piece[]): Piece[] {
    const mainLength = main.getUint32(FIB.mainLength, true);
    const textBoxLength = main.getUint32(FIB.textBoxLength, true);
    let textBoxStart = 0;
    for (let field = FIB.mainLength; field < FIB.textBoxLength; field += 4) {
        textBoxStart += main.getUint32(field, true);
    }
    main.setUint32(FIB.mainLength, mainLength + textBoxLength, true);
    main.setUint32(FIB.textBoxLength, 0, true);
    return [
        ...slicePieces(pieces, 0, mainLength),
        ...slicePieces(pieces, textBoxStart, textBoxStart + textBoxLength),
        ...slicePieces(pieces, mainLength, textBoxStart),
    ];
}

function readPageCount({ main, table }: WordStreams): number | undefined {
    const hasPageCount = main.getUint32(FIB.documentProperties + 4, true) >= PAGE_COUNT_OFFSET + 2;
    return hasPageCount
        ? table.getUint16(main.getUint32(FIB.documentProperties, true) + PAGE_COUNT_OFFSET, true)
        : undefined;
}
