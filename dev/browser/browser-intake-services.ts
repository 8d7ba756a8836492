import { deviceCamera, type Camera } from "@/services/intake/camera";
import { deviceFilePicker, type FilePicker } from "@/services/intake/file-picker";
import { deviceImageConverter } from "@/services/intake/image-converter";
import type { IntakeServices } from "@/services/intake/intake-services";

import { createTesseractRecognizer } from "./tesseract-recognizer";

// In a browser, Expo's pickers open a file input and return object URLs.
const filePicker: FilePicker = {
    ...deviceFilePicker,
    getSizeBytes: async (uri) => (await (await fetch(uri)).blob()).size,
    releaseFile: async (uri) => URL.revokeObjectURL(uri),
};

const camera: Camera = {
    ...deviceCamera,
    requestPermission: async () => (await navigator.permissions.query({ name: "camera" })).state !== "denied",
    openSettings: async () =>
        window.alert("A phone opens its settings here. In a browser, allow the camera in this site’s settings."),
};

/** Creates the browser's intake services. Blocking the site's camera permission denies Scan the camera. */
export function createBrowserIntakeServices(): IntakeServices {
    return { camera, filePicker, imageConverter: deviceImageConverter, textRecognizer: createTesseractRecognizer() };
}
