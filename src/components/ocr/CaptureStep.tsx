import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import Viewfinder from "@/components/ocr/Viewfinder";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import EmptyState from "@/components/ui/EmptyState";
import QueryView from "@/components/ui/QueryView";
import { useServices } from "@/context/runtime-context";
import { useImageSource } from "@/hooks/ocr/use-image-source";
import { useDeviceState } from "@/hooks/settings/use-device-state";
import { useSystemSettingsAction } from "@/hooks/settings/use-system-settings-action";
import type { ImageFile } from "@/models/recognized-text";
import type { PermissionState } from "@/services/permission";

const SKELETON_ROWS = [{ height: 400 }, { height: 72 }];

type CaptureStepProps = { onImage: (image: ImageFile) => void };

/** The viewfinder, or the reason why there is none. The gallery is available either way. */
export default function CaptureStep({ onImage }: CaptureStepProps): ReactNode {
    const { t } = useTranslation(["ocr", "common"]);
    const { camera } = useServices();
    const permissionQuery = useDeviceState("camera-permission", () => camera.getPermission());
    const gallery = useImageSource("gallery", onImage);
    const [hasFailed, setHasFailed] = useState(false);

    function handleRequestPermission(): void {
        camera.requestPermission().then(
            () => permissionQuery.refetch(),
            () => setHasFailed(true),
        );
    }

    const requestAction = { label: t("allowCamera"), onPress: handleRequestPermission };
    const actions = {
        undetermined: requestAction,
        denied: requestAction,
        blocked: useSystemSettingsAction(),
        failed: { label: t("common:actions.retry"), onPress: () => setHasFailed(false) },
    };

    function renderCamera(permission: PermissionState): ReactNode {
        const state = hasFailed ? "failed" : permission;
        if (state === "granted") {
            return (
                <Viewfinder onImage={onImage} onOpenGallery={gallery.requestImage} onError={() => setHasFailed(true)} />
            );
        }
        return (
            <EmptyState
                icon="camera-outline"
                title={t(`cameraStates.${state}.title`)}
                message={t(`cameraStates.${state}.message`)}
                action={actions[state]}
            >
                <Button variant="text" label={t("gallery")} isBusy={gallery.isPending} onPress={gallery.requestImage} />
            </EmptyState>
        );
    }

    return (
        <QueryView query={permissionQuery} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
            {renderCamera}
        </QueryView>
    );
}
