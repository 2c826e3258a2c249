import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import type { ImageFile } from "@/models/recognized-text";

/** Gets an image from `source` and passes it to `onImage`. A failure is shown, and a cancellation is ignored. */
export function useImageSource(
    source: "camera" | "gallery",
    onImage: (image: ImageFile) => void,
): { isPending: boolean; requestImage: () => void } {
    const { t } = useTranslation("ocr");
    const { camera } = useServices();
    const showToast = useShowToast();

    const { isPending, mutate } = useMutation<ImageFile | null>({
        mutationFn: () => (source === "camera" ? camera.takePhoto() : camera.pickImage()),
        onSuccess: (image) => image && onImage(image),
        onError: () => showToast({ message: t(`imageFailed.${source}`) }),
    });
    return { isPending, requestImage: () => mutate() };
}
