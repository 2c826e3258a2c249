import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import SelectRow from "@/components/controls/SelectRow";
import EntryTextField from "@/components/editor/EntryTextField";
import FormFooter from "@/components/ui/FormFooter";
import FormScrollView from "@/components/ui/FormScrollView";
import RowGroup from "@/components/ui/RowGroup";
import { createFormValues, type EntryDraft, entryFormSchema, LIST_FIELDS } from "@/domain/editor/entry-form";
import { detectLanguage } from "@/domain/lookup/ranking";
import { normalizeText } from "@/domain/text/search-key";
import { useRemoveEntry, useSaveEntry } from "@/hooks/dictionary/use-user-entries";
import { useLeaveConfirmation } from "@/hooks/use-leave-confirmation";
import { getOtherLanguage, type Language, LANGUAGES } from "@/models/language";
import { PARTS_OF_SPEECH } from "@/models/part-of-speech";
import { toWordKey, type WordKey } from "@/models/word";
import type { Entry } from "@/models/word-detail";

type EntryFormProps = {
    word: WordKey;
    /** The entry to edit; undefined for a new one. */
    entry: Entry | undefined;
    onSaved: (word: WordKey) => void;
    onRemoved: () => void;
};

/** The form of the word editor. */
export default function EntryForm({ word, entry, onSaved, onRemoved }: EntryFormProps): ReactNode {
    const { t } = useTranslation(["editor", "common", "word"]);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(entryFormSchema),
        defaultValues: createFormValues(word, entry),
    });
    const { field: langField, fieldState: langState } = useController({ control, name: "lang" });
    const { field: posField } = useController({ control, name: "pos" });
    const skipLeaveConfirmation = useLeaveConfirmation(useFormState({ control }).isDirty, "discardChanges");

    const editedKey = entry ? { ...word, pos: entry.pos } : null;
    const removal = editedKey && entry && entry.source !== "bundled" ? { key: editedKey, source: entry.source } : null;
    const saveMutation = useSaveEntry(editedKey);
    const removeMutation = useRemoveEntry();
    const meaningsHint = t(`meaningsHint.${getOtherLanguage(langField.value)}`);

    function handleHeadwordChange(headword: string): void {
        if (entry === undefined && !langState.isTouched) {
            langField.onChange(detectLanguage(normalizeText(headword), []) ?? word.lang);
        }
    }

    function handleLanguageSelect(lang: Language): void {
        langField.onChange(lang);
        langField.onBlur();
    }

    function leaveIfConfirmed(isConfirmed: boolean, leaveScreen: () => void): void {
        if (isConfirmed) {
            skipLeaveConfirmation();
            leaveScreen();
        }
    }

    function handleSave(draft: EntryDraft): void {
        saveMutation.mutate(draft, {
            onSuccess: (isSaved) => leaveIfConfirmed(isSaved, () => onSaved(toWordKey(draft))),
        });
    }

    return (
        <>
            <FormScrollView>
                <EntryTextField control={control} name="headword" onChangeText={handleHeadwordChange} />
                <RowGroup>
                    <SelectRow
                        icon="language-outline"
                        label={t("fields.lang")}
                        options={LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
                        value={langField.value}
                        onChange={handleLanguageSelect}
                    />
                    <SelectRow
                        icon="pricetag-outline"
                        label={t("fields.pos")}
                        options={PARTS_OF_SPEECH.map((value) => ({ value, label: t(`word:partsOfSpeech.${value}`) }))}
                        value={posField.value}
                        onChange={posField.onChange}
                    />
                </RowGroup>
                {LIST_FIELDS.map((name) => (
                    <EntryTextField
                        key={name}
                        control={control}
                        name={name}
                        hint={name === "meanings" ? meaningsHint : t("listHint")}
                    />
                ))}
                {removal && (
                    <Button
                        variant="destructive"
                        label={t(`removeButton.${removal.source}`)}
                        onPress={() =>
                            removeMutation.mutate(removal, {
                                onSuccess: (isRemoved) => leaveIfConfirmed(isRemoved, onRemoved),
                            })
                        }
                    />
                )}
            </FormScrollView>
            <FormFooter isSaving={saveMutation.isPending} onSave={handleSubmit(handleSave)} />
        </>
    );
}
