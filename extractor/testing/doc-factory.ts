import CFB from "cfb";
import { createView, FIB, writePieceTable } from "../word/doc/word-binary";

const PAGE_SIZE = 512;
const FORMATTING_PAGE_NUMBER = 2;
const TEXT_OFFSET = 3 * PAGE_SIZE;
const PIECE_TABLE_OFFSET = 128;
const DOCUMENT_PROPERTIES_OFFSET = 16;

interface DocOptions {
    /** A part of the text that is a tracked deletion. */
    deletedText?: string;
    textBoxText?: string;
    pageCount?: number;
    identifier?: number;
    flags?: number;
}

export function createOleFile(streamByName: Record<string, Uint8Array>) {
    const container = CFB.utils.cfb_new();
    Object.entries(streamByName).forEach(([name, stream]) => CFB.utils.cfb_add(container, `/${name}`, stream));
    return Uint8Array.from(CFB.write(container));
}

/** Creates a minimal Word 97 file; "\r" ends a paragraph. */
export function createDoc(text: string, options: DocOptions = {}) {
    const { deletedText = "", textBoxText = "", pageCount = 0, identifier = 0xa5ec, flags = 0 } = options;
    const allText = text + textBoxText;
    const mainBytes = Buffer.concat([Buffer.alloc(TEXT_OFFSET), Buffer.from(allText, "utf16le")]);
    const pieceTable = writePieceTable([
        { offset: TEXT_OFFSET, characterCount: allText.length, bytesPerCharacter: 2, propertyModifier: 0 },
    ]);
    const tableBytes = Buffer.concat([Buffer.alloc(PIECE_TABLE_OFFSET), pieceTable]);
    const main = createView(mainBytes);
    const setLocation = (field: number, offset: number, size: number) => {
        main.setUint32(field, offset, true);
        main.setUint32(field + 4, size, true);
    };
    main.setUint16(0, identifier, true);
    main.setUint16(FIB.flags, flags, true);
    main.setUint32(FIB.mainLength, text.length, true);
    main.setUint32(FIB.textBoxLength, textBoxText.length, true);
    setLocation(FIB.pieceTable, PIECE_TABLE_OFFSET, pieceTable.length);
    setLocation(FIB.documentProperties, DOCUMENT_PROPERTIES_OFFSET, 84);
    tableBytes.writeUInt16LE(pageCount, DOCUMENT_PROPERTIES_OFFSET + 46);

    // One formatting page with one range, whose only property is sprmCFRMarkDel.
    const page = FORMATTING_PAGE_NUMBER * PAGE_SIZE;
    const deletionStart = TEXT_OFFSET + text.indexOf(deletedText) * 2;
    setLocation(FIB.characterFormatting, 0, 12);
    tableBytes.writeUInt32LE(FORMATTING_PAGE_NUMBER, 8);
    setLocation(page, deletionStart, deletionStart + deletedText.length * 2);
    mainBytes.set([5, 0, 3, 0x00, 0x08, 1], page + 8);
    main.setUint8(page + PAGE_SIZE - 1, 1);
    return createOleFile({ WordDocument: mainBytes, "0Table": tableBytes });
}
