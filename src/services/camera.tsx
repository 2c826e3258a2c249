import type { CameraView } from "expo-camera";
import type { ImageManipulatorContext } from "expo-image-manipulator";
import { type ComponentType, createRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Box } from "@/models/geometry";
import type { ImageFile } from "@/models/recognized-text";
import { nativePackages } from "@/services/native-packages";
import { type PermissionState, toPermissionState } from "@/services/permission";
import { toPixelBox } from "@/services/pixel-box";

export type CameraPreviewProps = { isTorchOn?: boolean; onReady(): void; onError(): void };

export type Camera = {
    getPermission(): Promise<PermissionState>;
    requestPermission(): Promise<PermissionState>;
    /** The viewfinder, which fills its parent. Mount one at a time, and only with the permission. */
    Preview: ComponentType<CameraPreviewProps>;
    /** Rejects unless a mounted `Preview` has called `onReady`. */
    takePhoto(): Promise<ImageFile>;
    /** Opens the gallery, which needs no permission. Resolves to null when the user cancels. */
    pickImage(): Promise<ImageFile | null>;
    /** Creates a new image from `box`, which is rounded to pixels and clamped to `image`. */
    cropImage(image: ImageFile, box: Box): Promise<ImageFile>;
};

const JPEG_QUALITY = 0.9;

async function saveImage(context: ImageManipulatorContext): Promise<ImageFile> {
    const bitmap = await context.renderAsync();
    try {
        return await bitmap.saveAsync({ compress: JPEG_QUALITY });
    } finally {
        bitmap.release();
        context.release();
    }
}

/** Creates the service that supplies images for text recognition. */
export function createCamera(): Camera {
    const camera = nativePackages.loadCamera();
    const { ImageManipulator } = nativePackages.loadImageManipulator();
    const { getDocumentAsync } = nativePackages.loadDocumentPicker();
    const viewRef = createRef<CameraView>();

    function Preview({ isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
        return (
            <camera.CameraView
                ref={viewRef}
                style={StyleSheet.absoluteFill}
                enableTorch={isTorchOn}
                onCameraReady={onReady}
                onMountError={onError}
            />
        );
    }

    return {
        getPermission: async () => toPermissionState(await camera.Camera.getCameraPermissionsAsync()),
        requestPermission: async () => toPermissionState(await camera.Camera.requestCameraPermissionsAsync()),
        Preview,
        async takePhoto() {
            if (!viewRef.current) {
                throw new Error("takePhoto requires a mounted Preview");
            }
            return viewRef.current.takePictureAsync({ quality: JPEG_QUALITY, shutterSound: false });
        },
        async pickImage() {
            // expo-image-picker loses its launcher when the first of two activities is destroyed.
            const result = await getDocumentAsync({ type: "image/*" });
            // Re-encoding applies the EXIF rotation, so that the displayed and the recognized pixels agree.
            return result.canceled ? null : saveImage(ImageManipulator.manipulate(result.assets[0].uri));
        },
        cropImage(image, box) {
            const { x, y, width, height } = toPixelBox(box, image);
            return saveImage(ImageManipulator.manipulate(image.uri).crop({ originX: x, originY: y, width, height }));
        },
    };
}
