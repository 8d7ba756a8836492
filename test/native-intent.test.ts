import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";

import { redirectSystemPath } from "@/app/+native-intent";
import { APPLICATION_ID_PREFIX } from "@/services/intake/incoming-url";
import { getIncomingFile, setIncomingFile } from "@/storage/picked-file-storage";

import appConfig from "../app.config";

jest.mock("expo-sharing", () => ({ getSharedPayloads: jest.fn(() => []), clearSharedPayloads: jest.fn() }));
jest.mock("expo-file-system/legacy", () => ({ documentDirectory: "file:///var/app/Documents/" }));

function openUrl(platform, path) {
    jest.replaceProperty(Platform, "OS", platform);
    redirectSystemPath({ path, initial: false });
    return getIncomingFile();
}

beforeEach(() => setIncomingFile(null));

describe("routing", () => {
    it.each(["clearleaf://auth?code=1&state=2", "clearleaf-dev:///auth", "file:///Inbox/a.pdf", "content://mail/7"])(
        "keeps %s from the router",
        (path) => {
            expect(redirectSystemPath({ path, initial: false })).toBeNull();
            expect(redirectSystemPath({ path, initial: true })).toBe("/");
        },
    );

    it.each(["clearleaf:///", "clearleaf://documents/1", "clearleaf://authors"])("passes %s on", (path) => {
        expect(redirectSystemPath({ path, initial: false })).toBe(path);
    });
});

describe("a file on iOS", () => {
    it("is taken from the Inbox", () => {
        expect(openUrl("ios", "file:///private/var/app/Documents/Inbox/K%C3%BCndigung%20%232.pdf")).toEqual({
            uri: "file:///var/app/Documents/Inbox/K%C3%BCndigung%20%232.pdf",
            name: "Kündigung #2.pdf",
        });
    });

    it.each(["clearleaf/stores/1/original", "Inbox/../clearleaf/original", "Inbox/..%2Fclearleaf%2Foriginal"])(
        "stays inside the Inbox for Documents/%s",
        (path) => {
            const file = openUrl("ios", `file:///var/app/Documents/${path}`);

            expect(file.uri).toBe("file:///var/app/Documents/Inbox/original");
        },
    );

    it.each(["Inbox/..", "Inbox/%2e%2e", "Inbox/", "Inbox/..%00"])("is refused for the directory %s", (path) => {
        expect(openUrl("ios", `file:///var/app/Documents/${path}`)).toBeNull();
    });
});

describe("a file on Android", () => {
    it.each([
        ["content://com.android.externalstorage.documents/document/primary%3ADownload%2FLease.pdf", "Lease.pdf"],
        ["content://com.android.externalstorage.documents/document/primary%3ALease.pdf", "Lease.pdf"],
        ["content://10@media/external/file/1042", null],
    ])("is read from %s with the name %s", (uri, name) => {
        expect(openUrl("android", uri)).toEqual({ uri, name });
    });

    it.each([
        "file:///data/user/0/app.clearleaf/files/clearleaf/original",
        "content://app.clearleaf.SharingFileProvider/expo_files/clearleaf/original",
        "content://0@app.clearleaf.dev.FileSystemFileProvider/expo_files/clearleaf/original",
        "content://app%2Eclearleaf.SharingFileProvider/expo_files/clearleaf/original",
    ])("is refused for the app's own %s", (uri) => {
        expect(openUrl("android", uri)).toBeNull();
    });

    it("is taken once from the share sheet", () => {
        getSharedPayloads.mockReturnValueOnce([{ value: "content://mail/Lease.docx" }]);

        expect(openUrl("android", "clearleaf://expo-sharing").name).toBe("Lease.docx");
        expect(clearSharedPayloads).toHaveBeenCalled();
    });

    it("is refused when the share sheet names a private file", () => {
        getSharedPayloads.mockReturnValueOnce([{ value: "file:///data/user/0/app.clearleaf/files/original" }]);

        expect(openUrl("android", "clearleaf://expo-sharing")).toBeNull();
    });

    it("is checked against the configured application ID", () => {
        expect(appConfig.android.package).toBe(APPLICATION_ID_PREFIX);
    });
});
