import type { ReactNode } from "react";

import AppProviders from "@/components/app/AppProviders";
import InstantOverlay from "@/components/instant-window/InstantOverlay";
import NotificationSync from "@/components/sync/NotificationSync";
import { useInstantBackHandler } from "@/hooks/reading/use-instant-back-handler";
import type { Services } from "@/services/services";

type InstantWindowAppProps = { services: Services };

/** The root of the translucent activity that opens over other apps. */
export default function InstantWindowApp({ services }: InstantWindowAppProps): ReactNode {
    // Outside the providers, so that Back also works while they load or show an error.
    useInstantBackHandler(services.instantWindow);

    return (
        <AppProviders services={services}>
            <InstantOverlay />
            <NotificationSync />
        </AppProviders>
    );
}
