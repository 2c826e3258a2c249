import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import CaptureStep from "@/components/ocr/CaptureStep";
import CropStep from "@/components/ocr/CropStep";
import ScanResult from "@/components/ocr/ScanResult";
import EmptyState from "@/components/ui/EmptyState";
import Screen from "@/components/ui/Screen";
import { useTextCapture } from "@/hooks/ocr/use-text-capture";

/** Takes or picks a photo, crops it, and makes its text tappable. */
export default function OcrScreen(): ReactNode {
    const { t } = useTranslation("ocr");
    const { photo, scan, ...capture } = useTextCapture();

    function renderStep(): ReactNode {
        if (photo === null) {
            return <CaptureStep onImage={capture.selectImage} />;
        }
        if (scan === undefined) {
            return (
                <CropStep
                    image={photo.image}
                    initialBox={photo.cropBox}
                    isBusy={capture.isRecognizing}
                    hasFailed={capture.hasFailed}
                    onConfirm={(cropBox) => capture.recognizeCrop({ ...photo, cropBox })}
                    onRetake={capture.returnToCamera}
                />
            );
        }
        if (scan.wordCount === 0) {
            return (
                <EmptyState
                    icon="scan-outline"
                    title={t("noText.title")}
                    message={t("noText.message")}
                    action={{ label: t("newPhoto"), onPress: capture.returnToCamera }}
                >
                    <Button variant="text" label={t("noText.changeCrop")} onPress={capture.returnToCrop} />
                </EmptyState>
            );
        }
        return <ScanResult image={scan.image} blocks={scan.blocks} onRetake={capture.returnToCamera} />;
    }

    return <Screen title={t("title")}>{renderStep()}</Screen>;
}
