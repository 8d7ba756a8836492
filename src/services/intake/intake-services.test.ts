import TextRecognition from "@react-native-ml-kit/text-recognition";
import { getDocumentAsync } from "expo-document-picker";
import * as FileSystem from "expo-file-system/legacy";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { createDeviceIntakeServices } from "@/services/intake/intake-services";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system/legacy", () => ({ getInfoAsync: jest.fn(), deleteAsync: jest.fn(async () => undefined) }));
jest.mock("expo-image-manipulator", () => ({ ImageManipulator: {}, SaveFormat: { JPEG: "jpeg" } }));
jest.mock("expo-image-picker", () => ({
    getPendingResultAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));

const { camera, filePicker, imageConverter, textRecognizer } = createDeviceIntakeServices();
const CANCELLED = { canceled: true, assets: null };

beforeEach(() => jest.clearAllMocks());

describe("filePicker", () => {
    it("offers PDF, DOC, DOCX and TXT", async () => {
        getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///cache/1.pdf", name: "Lease.pdf" }] });

        expect(await filePicker.pickDocuments()).toEqual([{ uri: "file:///cache/1.pdf", name: "Lease.pdf" }]);
        expect(getDocumentAsync.mock.lastCall[0].type).toEqual([
            "application/pdf",
            "application/msword",
            "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
            "text/plain",
        ]);
    });

    it("returns no files when cancelled", async () => {
        getDocumentAsync.mockResolvedValue(CANCELLED);

        expect(await filePicker.pickDocuments()).toEqual([]);
    });

    it.each([{ exists: false }, { exists: true, isDirectory: true, size: 9 }])("has no size for %o", async (info) => {
        FileSystem.getInfoAsync.mockResolvedValue(info);

        await expect(filePicker.getSizeBytes("file:///cache/1")).rejects.toThrow("Not a readable file");
    });

    it("deletes a copy, and never another app's file", async () => {
        await filePicker.releaseFile("content://com.android.externalstorage.documents/document/Lease.pdf");
        await filePicker.releaseFile("file:///cache/1.pdf");

        expect(FileSystem.deleteAsync.mock.calls).toEqual([["file:///cache/1.pdf", { idempotent: true }]]);
    });
});

describe("camera", () => {
    it("reports a denied permission", async () => {
        ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

        expect(await camera.requestPermission()).toBe(false);
    });

    it("returns no photo when cancelled", async () => {
        ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);

        expect(await camera.takePhoto()).toEqual([]);
    });

    it("picks up to maxCount photos in the order of selection", async () => {
        ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "b" }, { uri: "a" }] });

        expect(await camera.pickPhotos(4)).toEqual(["b", "a"]);
        expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
            selectionLimit: 4,
            orderedSelection: true,
        });
    });

    it.each([
        [{ assets: [{ uri: "a" }] }, ["a"]],
        [null, []],
    ])("converts the pending result %j", async (result, expectedUris) => {
        ImagePicker.getPendingResultAsync.mockResolvedValue(result);

        expect(await camera.getPendingPhotos()).toEqual(expectedUris);
    });

    it("rejects a pending error", async () => {
        ImagePicker.getPendingResultAsync.mockResolvedValue({ code: "ERR_WRITE", message: "No space" });

        await expect(camera.getPendingPhotos()).rejects.toThrow("ERR_WRITE");
    });
});

describe("imageConverter", () => {
    /** Stubs the manipulator with an image of `initialSize`, and returns the native objects that are not released. */
    function stubImage(initialSize) {
        const liveObjects = new Set();
        const retain = (object) => {
            liveObjects.add(object);
            return Object.assign(object, { release: () => liveObjects.delete(object) });
        };
        let size = initialSize;
        ImageManipulator.manipulate = () =>
            retain({
                resize: (newSize) => (size = newSize),
                rotate: () => (size = { width: size.height, height: size.width }),
                renderAsync: async () => retain({ ...size, saveAsync: async () => ({ uri: "page.jpg", ...size }) }),
            });
        return liveObjects;
    }

    it.each([
        [
            { width: 3024, height: 4032 },
            { width: 1650, height: 2200 },
        ],
        [
            { width: 8064, height: 6048 },
            { width: 2200, height: 1650 },
        ],
        [
            { width: 800, height: 600 },
            { width: 800, height: 600 },
        ],
    ])("converts %o to %o", async (size, expectedSize) => {
        stubImage(size);

        expect(await imageConverter.convertToPage("photo.heic")).toMatchObject(expectedSize);
    });

    it("rotates", async () => {
        stubImage({ width: 800, height: 600 });

        expect(await imageConverter.convertToPage("photo.jpg", 90)).toMatchObject({ width: 600, height: 800 });
    });

    it("releases every decoded image", async () => {
        const liveObjects = stubImage({ width: 3024, height: 4032 });

        await imageConverter.convertToPage("photo.jpg");

        expect(liveObjects.size).toBe(0);
    });
});

describe("textRecognizer", () => {
    it("returns ML Kit's positioned lines and words in the requested script", async () => {
        const frame = { left: 1, top: 2, width: 30, height: 4 };
        const lines = [
            { text: "契約", frame, elements: [{ text: "契約", frame, cornerPoints: [] }] },
            { text: "No frame", elements: [] },
        ];
        const recognize = jest.spyOn(TextRecognition, "recognize").mockResolvedValue({ blocks: [{ lines }] });

        const page = await textRecognizer.recognizeText({ uri: "file:///1.jpg", width: 50, height: 70 }, "Japanese");

        expect(recognize).toHaveBeenCalledWith("file:///1.jpg", "Japanese");
        expect(page).toEqual({
            width: 50,
            height: 70,
            lines: [{ text: "契約", frame, words: [{ text: "契約", frame }] }],
        });
    });
});
