import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useRequestConfirmation } from "@/context/confirm-context";
import { useDatabases, useRuntime } from "@/context/runtime-context";
import { type EntryDraft, mergeEntryDraft } from "@/domain/editor/entry-form";
import { useWriteMutation } from "@/hooks/use-write-mutation";
import type { UserEntryKey } from "@/models/user-entry";
import { deleteUserEntry, saveUserEntry } from "@/storage/user/user-entry-storage";
import { type CustomEntry, listCustomEntries } from "@/storage/words/custom-entry-storage";
import { replaceUserEntry, WORD_REFERENCE_TABLES } from "@/storage/words/entry-replacement-storage";
import { getWordDetail } from "@/storage/words/word-detail-storage";

type EntryRemoval = { key: UserEntryKey; source: "user" | "override" };

function isSameEntry(first: UserEntryKey, second: UserEntryKey | null): boolean {
    return first.headword === second?.headword && first.lang === second.lang && first.pos === second.pos;
}

/** Lists the user's own and overridden entries. */
export function useUserEntries(): UseQueryResult<CustomEntry[]> {
    const databases = useDatabases();
    return useQuery({
        queryKey: ["user-entries"],
        queryFn: () => listCustomEntries(databases),
        meta: { tables: ["user_entries"] },
    });
}

/** Saves a draft in place of `editedKey`. A duplicate asks whether to merge; the result is false if the user declines. */
export function useSaveEntry(editedKey: UserEntryKey | null): UseMutationResult<boolean, Error, EntryDraft> {
    const { databases, services } = useRuntime();
    const requestConfirmation = useRequestConfirmation();
    const { t } = useTranslation("editor");

    return useWriteMutation(["user_entries", ...WORD_REFERENCE_TABLES], async (draft: EntryDraft) => {
        const existingWord = isSameEntry(draft, editedKey) ? null : await getWordDetail(databases, draft);
        const duplicate = existingWord?.entries.find((entry) => entry.pos === draft.pos);
        if (duplicate && !(await requestConfirmation(t("merge", { returnObjects: true, headword: draft.headword })))) {
            return false;
        }
        const savedDraft = duplicate ? mergeEntryDraft(duplicate, draft) : draft;
        const entry = { ...savedDraft, updatedAt: services.clock.getNow().toISOString() };
        await (editedKey ? replaceUserEntry(databases, editedKey, entry) : saveUserEntry(databases.user, entry));
        return true;
    });
}

/** Deletes a user entry, or resets an override, after asking. The result is false if the user declines. */
export function useRemoveEntry(): UseMutationResult<boolean, Error, EntryRemoval> {
    const { user } = useDatabases();
    const requestConfirmation = useRequestConfirmation();
    const { t } = useTranslation("editor");

    return useWriteMutation(["user_entries"], async ({ key, source }: EntryRemoval) => {
        const confirmation = t(`remove.${source}`, { returnObjects: true, headword: key.headword });
        if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) {
            return false;
        }
        await deleteUserEntry(user, key);
        return true;
    });
}
