import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";

/** The system camera and photo picker. Photos are returned as URIs, and none means that the user cancelled. */
export interface Camera {
    /** Prompts if the system still allows it, and tells whether the camera may be used. */
    requestPermission(): Promise<boolean>;
    openSettings(): Promise<void>;
    takePhoto(): Promise<string[]>;
    /** Needs no permission, because the system picker runs outside the app. */
    pickPhotos(maxCount: number): Promise<string[]>;
    /** Returns the result of a camera or picker during which Android destroyed the app's activity. */
    getPendingPhotos(): Promise<string[]>;
}

// Quality 1 skips the picker's own compression; the image is compressed once, after it is downscaled.
const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

function getUris(result: ImagePicker.ImagePickerResult): string[] {
    return result.assets?.map((asset) => asset.uri) ?? [];
}

async function pickPhotos(maxCount: number): Promise<string[]> {
    const selection = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: maxCount };
    return getUris(await ImagePicker.launchImageLibraryAsync({ ...PHOTO_OPTIONS, ...selection }));
}

async function getPendingPhotos(): Promise<string[]> {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && "code" in result) {
        throw new Error(`Pending camera result failed: code=${result.code}, message=${result.message}`);
    }
    return result ? getUris(result) : [];
}

/** Uses expo-image-picker. */
export const deviceCamera: Camera = {
    requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
    openSettings,
    takePhoto: async () => getUris(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS)),
    pickPhotos,
    getPendingPhotos,
};
