import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import InstantContent from "@/components/instant-window/InstantContent";
import InstantSkeleton from "@/components/instant-window/InstantSkeleton";
import OverlaySheet from "@/components/instant-window/OverlaySheet";
import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import { createWordUrl, type WordLinkTarget } from "@/domain/links/deep-link";
import { extractSharedText } from "@/domain/reading/shared-text";
import type { WordKey } from "@/models/word";
import type { InstantRequest } from "@/services/instant-window";

/** The Instant Window over another app. Each request replaces its content. */
export default function InstantOverlay(): ReactNode {
    const { t } = useTranslation("reading");
    const { instantWindow, appInfo } = useServices();
    const showToast = useShowToast();
    const [request, setRequest] = useState<InstantRequest | null>(null);

    useEffect(() => instantWindow.subscribeToRequests(setRequest), [instantWindow]);

    function handleOpenInApp(target: WordLinkTarget, word: WordKey): void {
        instantWindow
            .openMainApp(createWordUrl(appInfo.scheme, target, word))
            .catch(() => showToast({ message: t("openFailed") }));
    }

    return (
        <OverlaySheet onClose={() => void instantWindow.finish()}>
            {request === null ? (
                <InstantSkeleton />
            ) : (
                <InstantContent
                    key={request.id}
                    initialSelection={{ text: extractSharedText(request.text) }}
                    onOpenInApp={handleOpenInApp}
                />
            )}
        </OverlaySheet>
    );
}
