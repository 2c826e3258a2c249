import { useTranslation } from "react-i18next";

import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";

/** Returns a function that opens the share sheet with a text, and tells the user when that fails. */
export function useShareText(): (text: string) => void {
    const { t } = useTranslation();
    const { sharing } = useServices();
    const showToast = useShowToast();

    return (text) => {
        sharing.shareText(text).catch(() => showToast({ message: t("shareFailed") }));
    };
}
