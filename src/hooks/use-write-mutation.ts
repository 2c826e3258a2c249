import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { invalidateTables } from "@/context/query-client";
import { useShowToast } from "@/context/toast-context";
import type { UserTable } from "@/models/user-table";

/** Wraps a write to `tables`: success refreshes the queries that read them, and failure is shown to the user. */
export function useWriteMutation<Variables = void, Result = void>(
    tables: readonly UserTable[],
    write: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
    const queryClient = useQueryClient();
    const showToast = useShowToast();
    const { t } = useTranslation();

    return useMutation({
        mutationFn: write,
        onSuccess: () => invalidateTables(queryClient, tables),
        onError: () => showToast({ message: t("saveFailed") }),
    });
}
