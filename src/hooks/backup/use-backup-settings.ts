import { useTranslation } from "react-i18next";

import { useRuntime } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import type { BackupSettings } from "@/domain/backup/backup-schedule";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { BACKUP_PROVIDERS } from "@/models/settings";

type Provider = BackupSettings["provider"];

type BackupSettingsControls = {
    /** `provider` is "none" when the stored one is not among `providers`. */
    settings: BackupSettings;
    providers: readonly Provider[];
    selectProvider: (provider: Provider) => Promise<void>;
    selectSchedule: (schedule: BackupSettings["schedule"]) => Promise<void>;
    pickDirectory: () => Promise<void>;
};

const LOCAL_PROVIDERS: readonly Provider[] = ["none", "directory"];
const INITIAL_STATUS = { lastAt: null, lastStatus: "" };

/** Returns the settings of the automatic backup and their actions. A new destination starts without a last backup. */
export function useBackupSettings(): BackupSettingsControls {
    const { t } = useTranslation("backup");
    const { services, settingsStore } = useRuntime();
    const settings = useSetting("backup");
    const updateSettings = useUpdateSettings();
    const showToast = useShowToast();
    const providers = services.cloudBackup === null ? LOCAL_PROVIDERS : BACKUP_PROVIDERS;

    async function updateBackupSettings(patch: Partial<BackupSettings>): Promise<void> {
        await updateSettings({ backup: { ...settingsStore.getSettings().backup, ...patch } });
    }

    async function pickDirectory(): Promise<void> {
        const directoryUri = await services.backupDirectory.pickDirectory().catch(() => {
            showToast({ message: t("automatic.directoryFailed") });
            return null;
        });
        if (directoryUri !== null) {
            await updateBackupSettings({ provider: "directory", directoryUri, ...INITIAL_STATUS });
        }
    }

    async function selectProvider(provider: Provider): Promise<void> {
        if (provider === settings.provider) {
            return;
        }
        await (provider === "directory" ? pickDirectory() : updateBackupSettings({ provider, ...INITIAL_STATUS }));
    }

    return {
        settings: providers.includes(settings.provider) ? settings : { ...settings, provider: "none" },
        providers,
        selectProvider,
        selectSchedule: (schedule) => updateBackupSettings({ schedule }),
        pickDirectory,
    };
}
