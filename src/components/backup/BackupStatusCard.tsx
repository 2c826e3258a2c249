import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import StatusCard from "@/components/backup/StatusCard";
import Button from "@/components/controls/Button";
import { useRequestConfirmation } from "@/context/confirm-context";
import { getBackupStatus } from "@/domain/backup/backup-schedule";
import { useBackupSettings } from "@/hooks/backup/use-backup-settings";
import { useFormatBackupTime } from "@/hooks/backup/use-format-backup-time";
import { useManualBackup } from "@/hooks/backup/use-manual-backup";

const STATUS_BADGES = {
    pending: { icon: "time-outline", color: "accent" },
    succeeded: { icon: "shield-checkmark", color: "success" },
    noData: { icon: "file-tray-outline", color: "accent" },
    offline: { icon: "cloud-offline-outline", color: "error" },
    conflict: { icon: "alert-circle", color: "error" },
    directoryFailed: { icon: "alert-circle", color: "error" },
    failed: { icon: "alert-circle", color: "error" },
} as const;

/** The time and result of the latest automatic backup, with a button that starts one. */
export default function BackupStatusCard(): ReactNode {
    const { t } = useTranslation("backup");
    const { settings } = useBackupSettings();
    const manualBackup = useManualBackup();
    const formatBackupTime = useFormatBackupTime();
    const requestConfirmation = useRequestConfirmation();
    const status = getBackupStatus(settings);

    async function handleOverwrite(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t("overwrite.title"),
            message: t("overwrite.message"),
            confirmLabel: t("overwrite.confirmLabel"),
            isDestructive: true,
        });
        if (isConfirmed) {
            manualBackup.mutate({ shouldOverwrite: true });
        }
    }

    if (settings.provider === "none") {
        return (
            <StatusCard
                icon="shield-outline"
                color="accent"
                title={t("status.offTitle")}
                message={t("status.offMessage")}
            />
        );
    }
    const statusProps = { ...STATUS_BADGES[status], message: t(`status.messages.${status}`) };
    if (status === "conflict") {
        return (
            <StatusCard {...statusProps} title={t("status.pausedTitle")}>
                <Button
                    variant="secondary"
                    label={t("overwrite.label")}
                    isBusy={manualBackup.isPending}
                    onPress={handleOverwrite}
                />
            </StatusCard>
        );
    }
    const time = settings.lastAt === null ? null : formatBackupTime(new Date(settings.lastAt));

    return (
        <StatusCard {...statusProps} title={time === null ? t("status.noBackup") : t("status.lastBackup", { time })}>
            <Button
                label={t("status.backUpNow")}
                isBusy={manualBackup.isPending}
                onPress={() => manualBackup.mutate({ shouldOverwrite: false })}
            />
        </StatusCard>
    );
}
