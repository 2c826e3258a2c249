import type { ReactNode } from "react";
import { type Control, type FieldError, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import TextField from "@/components/controls/TextField";
import type { EntryDraft, EntryFormValues } from "@/domain/editor/entry-form";
import { MAX_HEADWORD_LENGTH, MAX_LIST_ITEM_LENGTH, type UserEntryErrorCode } from "@/models/user-entry";

const LIMITS = { maxHeadwordLength: MAX_HEADWORD_LENGTH, maxItemLength: MAX_LIST_ITEM_LENGTH };

type EntryTextFieldProps = {
    control: Control<EntryFormValues, unknown, EntryDraft>;
    name: Exclude<keyof EntryFormValues, "lang" | "pos">;
    hint?: string;
    onChangeText?: (text: string) => void;
};

/** A text field of the word editor, with its translated validation error. */
export default function EntryTextField({ control, name, hint, onChangeText }: EntryTextFieldProps): ReactNode {
    const { t } = useTranslation("editor");
    const {
        field: { ref, value, onChange },
        fieldState,
    } = useController({ control, name });
    // The errors of list items arrive as a sparse array.
    const error: FieldError | undefined = [fieldState.error].flat().find(Boolean);

    function handleChangeText(text: string): void {
        onChange(text);
        onChangeText?.(text);
    }

    return (
        <TextField
            ref={ref}
            label={t(`fields.${name}`)}
            hint={hint}
            error={error && t(`errors.${error.message as UserEntryErrorCode}`, LIMITS)}
            multiline={name !== "headword"}
            autoCapitalize={name === "examples" ? "sentences" : "none"}
            value={value}
            onChangeText={handleChangeText}
        />
    );
}
