import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";

/** An image file and its size in pixels. */
export interface ImageFile {
    uri: string;
    width: number;
    height: number;
}

export interface ImageConverter {
    /** Writes a temporary, downscaled JPEG of the image, with its EXIF orientation and `rotationDegrees` applied. */
    convertToPage(uri: string, rotationDegrees?: number): Promise<ImageFile>;
}

/** About 190 dpi for an A4 page; 8-point text is then 21 pixels high, and ML Kit needs 16. */
const MAX_SIDE_PIXELS = 2200;
const JPEG_QUALITY = 0.6;

async function limitSize(context: ImageManipulatorContext): Promise<void> {
    const image = await context.renderAsync();
    const { width, height } = image;
    image.release();
    const scale = MAX_SIDE_PIXELS / Math.max(width, height);
    if (scale < 1) {
        context.resize({ width: Math.round(width * scale), height: Math.round(height * scale) });
    }
}

// A decoded photo takes about 50 MB of native memory, so it is released without waiting for garbage collection.
async function convertToPage(uri: string, rotationDegrees = 0): Promise<ImageFile> {
    const context = ImageManipulator.manipulate(uri);
    try {
        await limitSize(context);
        if (rotationDegrees !== 0) {
            context.rotate(rotationDegrees);
        }
        const image = await context.renderAsync();
        return await image
            .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
            .finally(() => image.release());
    } finally {
        context.release();
    }
}

/** Uses expo-image-manipulator, which applies the EXIF orientation as it decodes and writes no metadata. */
export const deviceImageConverter: ImageConverter = { convertToPage };
