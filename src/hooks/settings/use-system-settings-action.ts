import { useTranslation } from "react-i18next";

import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import type { Action } from "@/models/action";

/** Returns the banner action that opens the app's page in system settings. */
export function useSystemSettingsAction(): Action {
    const { t } = useTranslation();
    const { linking } = useServices();
    const showToast = useShowToast();

    return {
        label: t("actions.openSettings"),
        onPress: () => linking.openAppSettings().catch(() => showToast({ message: t("linkFailed") })),
    };
}
