import * as FileSystem from "expo-file-system/legacy";

import { NetworkError, StorageError } from "@/models/errors";
import { deviceFileStore } from "@/services/file-store";

jest.mock("expo-file-system/legacy", () => jest.requireActual("../../test/mock-file-system"));

beforeEach(() => jest.clearAllMocks());

it("writes to a temporary file and then moves it into the document directory", async () => {
    await deviceFileStore.writeText("stores/guest/sections.json", "[]");

    const [[temporaryUri]] = FileSystem.writeAsStringAsync.mock.calls;
    expect(FileSystem.moveAsync).toHaveBeenCalledWith({
        from: temporaryUri,
        to: "file:///documents/clearleaf/stores/guest/sections.json",
    });
});

it("leaves the target untouched when the disk is full", async () => {
    FileSystem.writeAsStringAsync.mockRejectedValueOnce(new Error("ENOSPC"));

    await expect(deviceFileStore.writeText("sections.json", "[]")).rejects.toThrow(StorageError);

    expect(FileSystem.moveAsync).not.toHaveBeenCalled();
});

it("reads only the requested range of a file", async () => {
    FileSystem.getInfoAsync.mockResolvedValueOnce({ exists: true, size: 900 });

    await (await deviceFileStore.open("original")).readBase64(300, 600);

    expect(FileSystem.readAsStringAsync).toHaveBeenCalledWith("file:///documents/clearleaf/original", {
        encoding: "base64",
        position: 300,
        length: 600,
    });
});

it("reports an upload without a response as a network error", async () => {
    FileSystem.uploadAsync.mockRejectedValueOnce(new Error("Connection reset"));

    await expect(deviceFileStore.upload("original", "https://api.clearleaf.example/file", {})).rejects.toThrow(
        NetworkError,
    );
});
