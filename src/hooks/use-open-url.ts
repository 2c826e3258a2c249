import { useTranslation } from "react-i18next";

import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";

/** Returns a function that opens a URL, and tells the user when no app can. */
export function useOpenUrl(): (url: string) => void {
    const { t } = useTranslation();
    const { linking } = useServices();
    const showToast = useShowToast();

    return (url) => {
        linking.openUrl(url).catch(() => showToast({ message: t("linkFailed") }));
    };
}
