import { keepPreviousData, useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import { useDeviceState } from "@/hooks/settings/use-device-state";
import { useSetting } from "@/hooks/use-settings";
import { listWallpaperWords, type WallpaperWords } from "@/storage/words/wallpaper-word-storage";
import { syncWallpaper } from "@/tasks/sync-wallpaper";

type WallpaperActivation = { isActive: boolean; isPending: boolean; activateWallpaper: () => void };

/** Lists the words that the wallpaper shows with the current settings. */
export function useWallpaperWords(): UseQueryResult<WallpaperWords> {
    const { databases, services } = useRuntime();
    const { sourceList } = useSetting("wallpaper");
    return useQuery({
        queryKey: ["wallpaper-words", sourceList],
        queryFn: () => listWallpaperWords(databases, sourceList, services.clock.getNow()),
        meta: { tables: ["favorites", "history", "user_entries"] },
        placeholderData: keepPreviousData,
    });
}

/** Reports whether the wallpaper is in use, and opens the system screen that sets it. */
export function useWallpaperActivation(): WallpaperActivation {
    const { t } = useTranslation("settings");
    const runtime = useRuntime();
    const { wallpaper } = runtime.services;
    const showToast = useShowToast();
    const activeQuery = useDeviceState("wallpaper-active", () => wallpaper.isActive());

    const { mutate, isPending } = useMutation({
        mutationFn: async () => {
            await syncWallpaper(runtime);
            if (!(await wallpaper.openPicker())) {
                showToast({ message: t("wallpaper.unsupported") });
            }
            await activeQuery.refetch();
        },
        onError: () => showToast({ message: t("wallpaper.failed") }),
    });

    return { isActive: activeQuery.data === true, isPending, activateWallpaper: mutate };
}
