import type { TFunction } from "i18next";

import type { MatchedForm } from "@/models/lookup";

/** Names a matched form, as in "went · past tense of go". A negation is always part of the name. */
export function describeForm(t: TFunction<"word">, form: MatchedForm, headword: string): string {
    return `${form.text} · ${t(`forms.${form.isNegated ? "negated" : form.kind}`, { headword })}`;
}
