import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import { useDeviceState } from "@/hooks/settings/use-device-state";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";

type BubbleSwitch = { isOn: boolean; isPermissionRefused: boolean; setOn: (isOn: boolean) => void };

/** The state of the bubble's switch, which is on while the permission is requested and goes back off on a refusal. */
export function useBubbleSwitch(): BubbleSwitch {
    const { t } = useTranslation("settings");
    const { bubble } = useServices();
    const isEnabled = useSetting("bubble");
    const updateSettings = useUpdateSettings();
    const showToast = useShowToast();
    const permissionQuery = useDeviceState("overlay-permission", () => bubble.hasPermission());

    async function enableBubble(): Promise<void> {
        const isPermitted = await bubble.requestPermission();
        await permissionQuery.refetch();
        if (!isPermitted) {
            return;
        }
        // The bubble comes first, because `BubbleSync` treats a setting without a bubble as a dismissal.
        await bubble.enable();
        if (!(await updateSettings({ bubble: true }))) {
            await bubble.disable();
        }
    }

    async function disableBubble(): Promise<void> {
        // `BubbleSync` hides the bubble before the write ends, so a rollback has to show it again.
        if (!(await updateSettings({ bubble: false }))) {
            await bubble.enable();
        }
    }

    const mutation = useMutation({
        mutationFn: (isOn: boolean) => (isOn ? enableBubble() : disableBubble()),
        onError: () => showToast({ message: t("display.bubble.failed") }),
    });

    return {
        isOn: mutation.isPending ? mutation.variables : isEnabled,
        isPermissionRefused: mutation.isSuccess && mutation.variables && permissionQuery.data === false,
        setOn: mutation.mutate,
    };
}
