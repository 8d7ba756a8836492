import { deviceCamera, type Camera } from "@/services/intake/camera";
import { deviceFilePicker, type FilePicker } from "@/services/intake/file-picker";
import { deviceImageConverter, type ImageConverter } from "@/services/intake/image-converter";
import { deviceTextRecognizer, type TextRecognizer } from "@/services/intake/text-recognizer";

/** The services through which documents get into the app. */
export interface IntakeServices {
    camera: Camera;
    filePicker: FilePicker;
    imageConverter: ImageConverter;
    textRecognizer: TextRecognizer;
}

/** Creates the phone's intake services. */
export function createDeviceIntakeServices(): IntakeServices {
    return {
        camera: deviceCamera,
        filePicker: deviceFilePicker,
        imageConverter: deviceImageConverter,
        textRecognizer: deviceTextRecognizer,
    };
}
