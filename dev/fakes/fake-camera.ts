import { useEffect, useEffectEvent } from "react";

import type { Box } from "@/models/geometry";
import type { ImageFile } from "@/models/recognized-text";
import type { Camera, CameraPreviewProps } from "@/services/camera";
import { toPixelBox } from "@/services/pixel-box";

import { answerPermissionPrompt, type PermissionControls } from "./fake-permission";
import { SAMPLE_PAGE_SIZE } from "./sample-page";
import { simulateFailure } from "./simulate-failure";

export type FakeCamera = Camera &
    PermissionControls & {
        photo: ImageFile;
        /** The image that the user picks, or null to cancel. */
        galleryImage: ImageFile | null;
        /** Makes `Preview` report an error and `takePhoto` reject. */
        shouldFail: boolean;
        cropBoxes: Box[];
    };

/** Creates a camera whose preview renders nothing and is ready at once. */
export function createFakeCamera(): FakeCamera {
    function Preview({ onReady, onError }: CameraPreviewProps): null {
        const reportState = useEffectEvent(() => (fake.shouldFail ? onError() : onReady()));
        useEffect(() => {
            reportState();
        }, []);
        return null;
    }

    const fake: FakeCamera = {
        permission: "undetermined",
        permissionResponse: "granted",
        photo: { uri: "file:///photo.jpg", ...SAMPLE_PAGE_SIZE },
        galleryImage: { uri: "file:///gallery.jpg", ...SAMPLE_PAGE_SIZE },
        shouldFail: false,
        cropBoxes: [],
        getPermission: async () => fake.permission,
        requestPermission: async () => answerPermissionPrompt(fake),
        Preview,
        async takePhoto() {
            simulateFailure(fake.shouldFail || fake.permission !== "granted", "camera.takePhoto");
            return fake.photo;
        },
        pickImage: async () => fake.galleryImage,
        async cropImage(image, box) {
            const pixelBox = toPixelBox(box, image);
            fake.cropBoxes.push(pixelBox);
            return { uri: `file:///crop-${fake.cropBoxes.length}.jpg`, width: pixelBox.width, height: pixelBox.height };
        },
    };
    return fake;
}
