import type { ReactNode } from "react";

import AppProviders from "@/components/app/AppProviders";
import BackupSync from "@/components/sync/BackupSync";
import BubbleSync from "@/components/sync/BubbleSync";
import NotificationSync from "@/components/sync/NotificationSync";
import WallpaperSync from "@/components/sync/WallpaperSync";
import AppNavigation from "@/navigation/AppNavigation";
import type { Services } from "@/services/services";

type AppProps = { services: Services };

/** The root of the main activity. */
export default function App({ services }: AppProps): ReactNode {
    return (
        <AppProviders services={services}>
            <AppNavigation />
            <BackupSync />
            <BubbleSync />
            <NotificationSync />
            <WallpaperSync />
        </AppProviders>
    );
}
