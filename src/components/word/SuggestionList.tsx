import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import RowGroup from "@/components/ui/RowGroup";
import { describeForm } from "@/components/word/describe-form";
import WordRow from "@/components/word/WordRow";
import { formatGloss } from "@/domain/glossing/gloss-format";
import type { LookupResult } from "@/models/lookup";

type SuggestionListProps = { results: LookupResult[]; onSelect: (result: LookupResult) => void };

/** Lookup results, each with its matched form, its language, and meanings that show a negation. */
export default function SuggestionList({ results, onSelect }: SuggestionListProps): ReactNode {
    const { t } = useTranslation("word");

    return (
        <RowGroup testID="suggestions">
            {results.map((result, index) => (
                <WordRow
                    // With the index as its key, a keystroke updates the row instead of remounting it.
                    key={index}
                    word={{ ...result, meanings: [formatGloss(result, result.meanings.length).meaning] }}
                    note={result.form && describeForm(t, result.form, result.headword)}
                    badge={<Badge label={result.lang.toUpperCase()} />}
                    onPress={() => onSelect(result)}
                />
            ))}
        </RowGroup>
    );
}
