import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ActionRow from "@/components/backup/ActionRow";
import { useRequestConfirmation } from "@/context/confirm-context";
import { useRuntime } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import { useWriteMutation } from "@/hooks/use-write-mutation";
import { USER_TABLES } from "@/models/user-table";
import { deleteAllUserData } from "@/storage/backup/deletion-storage";

/** Deletes the user's words and progress after a confirmation. */
export default function DeleteDataRow(): ReactNode {
    const { t } = useTranslation("backup");
    const { services, databases } = useRuntime();
    const requestConfirmation = useRequestConfirmation();
    const showToast = useShowToast();
    const deletion = useWriteMutation(USER_TABLES, () => deleteAllUserData(databases.user, services.keyValueStore));

    async function handlePress(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t("deletion.title"),
            message: t("deletion.message"),
            confirmLabel: t("deletion.confirmLabel"),
            isDestructive: true,
        });
        if (isConfirmed) {
            deletion.mutate(undefined, { onSuccess: () => showToast({ message: t("deletion.done") }) });
        }
    }

    return (
        <ActionRow
            isDestructive
            icon="trash-outline"
            label={t("deletion.label")}
            isBusy={deletion.isPending}
            onPress={handlePress}
        />
    );
}
