import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import AppText from "@/components/ui/AppText";
import { useServices } from "@/context/runtime-context";
import { useImageSource } from "@/hooks/ocr/use-image-source";
import type { ImageFile } from "@/models/recognized-text";

type ViewfinderProps = { onImage: (image: ImageFile) => void; onOpenGallery: () => void; onError: () => void };

/** The camera preview over its gallery, shutter and flashlight buttons. */
export default function Viewfinder({ onImage, onOpenGallery, onError }: ViewfinderProps): ReactNode {
    const { t } = useTranslation("ocr");
    const { camera } = useServices();
    const isFocused = useIsFocused();
    const shutter = useImageSource("camera", onImage);
    const [isReady, setIsReady] = useState(false);
    const [isTorchOn, setIsTorchOn] = useState(false);
    const isShutterDisabled = !isReady || shutter.isPending;

    return (
        <View className="flex-1 gap-3 p-4">
            <View className="flex-1 overflow-hidden rounded-dialog bg-card">
                {isFocused && (
                    <camera.Preview isTorchOn={isTorchOn} onReady={() => setIsReady(true)} onError={onError} />
                )}
            </View>
            <AppText variant="detail" color="muted" className="text-center">
                {t("viewfinder.hint")}
            </AppText>
            <View className="flex-row items-center justify-evenly">
                <IconButton
                    icon="images-outline"
                    color="foreground"
                    label={t("gallery")}
                    onPress={onOpenGallery}
                    className="bg-card"
                />
                <Pressable
                    role="button"
                    aria-label={t("viewfinder.takePhoto")}
                    disabled={isShutterDisabled}
                    onPress={shutter.requestImage}
                    className={`rounded-full border-[3px] border-accent p-1 active:opacity-70 ${isShutterDisabled ? "opacity-40" : ""}`}
                >
                    <View className="h-14 w-14 rounded-full bg-accent" />
                </Pressable>
                <IconButton
                    icon={isTorchOn ? "flash" : "flash-off-outline"}
                    color={isTorchOn ? "star" : "foreground"}
                    label={t(isTorchOn ? "viewfinder.torchOff" : "viewfinder.torchOn")}
                    onPress={() => setIsTorchOn(!isTorchOn)}
                    className="bg-card"
                />
            </View>
        </View>
    );
}
