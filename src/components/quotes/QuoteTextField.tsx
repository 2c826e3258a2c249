import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import TextField from "@/components/controls/TextField";
import type { QuoteDraft, QuoteErrorCode, QuoteFormValues } from "@/domain/quotes/quote-form";
import { QUOTE_LIMITS } from "@/models/quote";

type QuoteTextFieldProps = {
    control: Control<QuoteFormValues, unknown, QuoteDraft>;
    name: keyof QuoteFormValues;
    /** Called by the enter key of a single-line field. */
    onSubmit?: () => void;
};

/** A field of the quote editor, with its translated validation error. */
export default function QuoteTextField({ control, name, onSubmit }: QuoteTextFieldProps): ReactNode {
    const { t } = useTranslation("quotes");
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name });

    return (
        <TextField
            ref={ref}
            label={t(`fields.${name}`)}
            error={error && t(`errors.${error.message as QuoteErrorCode}`, QUOTE_LIMITS)}
            multiline={name === "text"}
            autoCapitalize={name === "text" ? "sentences" : "words"}
            value={value ?? ""}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
        />
    );
}
