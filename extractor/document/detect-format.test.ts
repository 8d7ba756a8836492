import { expect, it } from "vitest";
import { detectFormat } from "./detect-format";

it.each([
    ["%PDF-1.7\n", "pdf"],
    ["HTTP/1.1 200 OK\r\n\r\n%PDF-1.4\n1 0 obj", "pdf"],
    ["PK\x03\x04", "docx"],
    ["\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "doc"],
    ["{\\rtf1\\ansi", "rtf"],
    ["A PDF starts with %PDF-1.7 and a comment.", "txt"],
    ["PK is short for primary key.", "txt"],
])("detects %j as %s", (header, format) => {
    expect(detectFormat(Buffer.from(header, "latin1"))).toBe(format);
});

it.each([
    ["", "empty_file"],
    ["\xff\xd8\xff\xe0", "image_file"],
    ["\0\0\0\x18ftypheic", "image_file"],
    ["<!DOCTYPE html><title>Sign in</title>", "markup_file"],
])("refuses %j as %s", (header, reason) => {
    expect(() => detectFormat(Buffer.from(header, "latin1"))).toThrow(expect.objectContaining({ reason }));
});
