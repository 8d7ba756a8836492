/** Offsets in the File Information Block, which starts the WordDocument stream; see [MS-DOC] 2.5. */
export const FIB = {
    flags: 0x0a,
    /** The character counts of the stories, which follow each other in this order. */
    mainLength: 0x4c,
    textBoxLength: 0x64,
    /** Each of these is an offset into the table stream, followed by a size. */
    characterFormatting: 0xfa,
    paragraphFormatting: 0x102,
    documentProperties: 0x192,
    pieceTable: 0x1a2,
} as const;

const FORMATTING_PAGE_SIZE = 512;
const PIECE_DESCRIPTOR_SIZE = 8;
const COMPRESSED_FLAG = 0x40000000;
const PROPERTY_LIST_TAG = 1;
const PIECE_TABLE_TAG = 2;

/** The two streams of a Word 97-2003 file that hold its text and formatting. */
export interface WordStreams {
    main: DataView;
    table: DataView;
}

/** Consecutive characters that are stored together in the main stream. */
export interface Piece {
    offset: number;
    characterCount: number;
    bytesPerCharacter: 1 | 2;
    propertyModifier: number;
}

/** A byte range of the main stream, and the offset in that stream of the properties that apply to it. */
export interface FormattedRange {
    start: number;
    end: number;
    propertiesOffset: number;
}

/** Returns a DataView that shares the memory of `bytes`. */
export function createView(bytes: Uint8Array): DataView {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the pieces in text order, and the property lists that precede the piece table. */
export function readPieceTable({ main, table }: WordStreams): { pieces: Piece[]; propertyLists: Uint8Array } {
    const start = main.getUint32(FIB.pieceTable, true);
    let position = start;
    while (table.getUint8(position) === PROPERTY_LIST_TAG) {
        position += 3 + table.getUint16(position + 1, true);
    }
    const pieceCount = (table.getUint32(position + 1, true) - 4) / (4 + PIECE_DESCRIPTOR_SIZE);
    const getCharacterPosition = (index: number): number => table.getUint32(position + 5 + index * 4, true);
    const pieces = Array.from({ length: pieceCount }, (_, index): Piece => {
        const descriptor = position + 5 + (pieceCount + 1) * 4 + index * PIECE_DESCRIPTOR_SIZE;
        const location = table.getUint32(descriptor + 2, true);
        const isCompressed = (location & COMPRESSED_FLAG) !== 0;
        return {
            offset: isCompressed ? (location - COMPRESSED_FLAG) / 2 : location,
            characterCount: getCharacterPosition(index + 1) - getCharacterPosition(index),
            bytesPerCharacter: isCompressed ? 1 : 2,
            propertyModifier: table.getUint16(descriptor + 6, true),
        };
    });
    return { pieces, propertyLists: new Uint8Array(table.buffer, table.byteOffset + start, position - start) };
}

/** Encodes `pieces` as the piece table that `readPieceTable` reads. */
export function writePieceTable(pieces: Piece[]): Uint8Array {
    const descriptorsStart = 5 + (pieces.length + 1) * 4;
    const bytes = new Uint8Array(descriptorsStart + pieces.length * PIECE_DESCRIPTOR_SIZE);
    const view = createView(bytes);
    view.setUint8(0, PIECE_TABLE_TAG);
    view.setUint32(1, bytes.length - 5, true);
    let characterPosition = 0;
    pieces.forEach(({ offset, characterCount, bytesPerCharacter, propertyModifier }, index) => {
        const descriptor = descriptorsStart + index * PIECE_DESCRIPTOR_SIZE;
        characterPosition += characterCount;
        view.setUint32(5 + (index + 1) * 4, characterPosition, true);
        view.setUint32(descriptor + 2, bytesPerCharacter === 1 ? offset * 2 + COMPRESSED_FLAG : offset, true);
        view.setUint16(descriptor + 6, propertyModifier, true);
    });
    return bytes;
}

/** Returns the pieces that hold the characters from position `start` up to `end`. */
export function slicePieces(pieces: Piece[], start: number, end: number): Piece[] {
    let position = 0;
    return pieces.flatMap((piece) => {
        const skippedCount = Math.max(0, start - position);
        const characterCount = Math.min(piece.characterCount, end - position) - skippedCount;
        position += piece.characterCount;
        const offset = piece.offset + skippedCount * piece.bytesPerCharacter;
        return characterCount > 0 ? [{ ...piece, offset, characterCount }] : [];
    });
}

/** Returns the parts of `pieces` that are stored inside `range`. */
export function intersectPieces(pieces: Piece[], range: FormattedRange): Piece[] {
    return pieces.flatMap((piece) => {
        const offset = Math.max(piece.offset, range.start);
        const end = Math.min(piece.offset + piece.characterCount * piece.bytesPerCharacter, range.end);
        return end > offset ? [{ ...piece, offset, characterCount: (end - offset) / piece.bytesPerCharacter }] : [];
    });
}

/** Returns the ranges that have character or paragraph properties of their own; see [MS-DOC] 2.9.33 and 2.9.174. */
export function readFormattedRanges({ main, table }: WordStreams, kind: "character" | "paragraph"): FormattedRange[] {
    const field = kind === "character" ? FIB.characterFormatting : FIB.paragraphFormatting;
    const entrySize = kind === "character" ? 1 : 13;
    const pageCount = Math.max(0, (main.getUint32(field + 4, true) - 4) / 8);
    const pageNumbersStart = main.getUint32(field, true) + (pageCount + 1) * 4;
    return Array.from({ length: pageCount }, (_, pageIndex) => {
        const page = table.getUint32(pageNumbersStart + pageIndex * 4, true) * FORMATTING_PAGE_SIZE;
        const rangeCount = main.getUint8(page + FORMATTING_PAGE_SIZE - 1);
        return Array.from({ length: rangeCount }, (_, index) => ({
            start: main.getUint32(page + index * 4, true),
            end: main.getUint32(page + index * 4 + 4, true),
            propertiesOffset: page + main.getUint8(page + (rangeCount + 1) * 4 + index * entrySize) * 2,
        })).filter((range) => range.propertiesOffset !== page);
    }).flat();
}
