import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import type { Settings } from "@/models/settings";

/** Returns one setting, and renders again only when that setting changes. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
    const { settingsStore } = useRuntime();
    return useSyncExternalStore(settingsStore.subscribe, () => settingsStore.getSettings()[key]);
}

/** Returns a function that saves `patch` and resolves to whether it did. A failure is rolled back and shown. */
export function useUpdateSettings(): (patch: Partial<Settings>) => Promise<boolean> {
    const { settingsStore } = useRuntime();
    const showToast = useShowToast();
    const { t } = useTranslation();

    return async (patch) => {
        try {
            await settingsStore.updateSettings(patch);
            return true;
        } catch {
            showToast({ message: t("saveFailed") });
            return false;
        }
    };
}
