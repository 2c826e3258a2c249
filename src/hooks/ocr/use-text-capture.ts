import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import { createFullBox } from "@/domain/ocr/crop-box";
import { listTextRegions } from "@/domain/ocr/text-regions";
import { useSetting } from "@/hooks/use-settings";
import type { Box } from "@/models/geometry";
import type { ImageFile, RecognizedBlock } from "@/models/recognized-text";

type Photo = { image: ImageFile; cropBox: Box };
type Scan = { image: ImageFile; blocks: RecognizedBlock[]; wordCount: number };

type TextCapture = {
    photo: Photo | null;
    /** The cropped photo with its text, once it is recognized. */
    scan: Scan | undefined;
    isRecognizing: boolean;
    hasFailed: boolean;
    selectImage: (image: ImageFile) => void;
    recognizeCrop: (photo: Photo) => void;
    returnToCrop: () => void;
    returnToCamera: () => void;
};

/** The steps from a photo through its crop to recognized text. Back returns to the previous step. */
export function useTextCapture(): TextCapture {
    const { t } = useTranslation("ocr");
    const navigation = useNavigation();
    const { camera, ocr } = useServices();
    const showToast = useShowToast();
    const isToastEnabled = useSetting("ocrToast");
    const [photo, setPhoto] = useState<Photo | null>(null);

    const recognition = useMutation({
        mutationFn: async ({ image, cropBox }: Photo): Promise<Scan> => {
            const croppedImage = await camera.cropImage(image, cropBox);
            const blocks = await ocr.recognizeText(croppedImage);
            return { image: croppedImage, blocks, wordCount: listTextRegions(blocks, "word").length };
        },
    });

    function confirmScan({ wordCount }: Scan): void {
        if (isToastEnabled && wordCount > 0) {
            showToast({ message: t("result.toast", { count: wordCount }) });
        }
    }

    function recognizeCrop(croppedPhoto: Photo): void {
        setPhoto(croppedPhoto);
        recognition.mutate(croppedPhoto, { onSuccess: confirmScan });
    }

    function returnToCamera(): void {
        recognition.reset();
        setPhoto(null);
    }

    usePreventRemove(photo !== null, ({ data: { action } }) => {
        if (action.type !== "GO_BACK") {
            navigation.dispatch(action);
        } else if (recognition.isSuccess) {
            recognition.reset();
        } else {
            returnToCamera();
        }
    });

    return {
        photo,
        scan: recognition.data,
        isRecognizing: recognition.isPending,
        hasFailed: recognition.isError,
        selectImage: (image) => setPhoto({ image, cropBox: createFullBox(image) }),
        recognizeCrop,
        returnToCrop: recognition.reset,
        returnToCamera,
    };
}
