import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import RowGroup from "@/components/ui/RowGroup";
import { describeForm } from "@/components/word/describe-form";
import WordRow from "@/components/word/WordRow";
import type { LookupResult } from "@/models/lookup";

type SuggestionListProps = { results: LookupResult[]; onSelect: (result: LookupResult) => void };

/** Lookup results, each with its meanings, matched form and language. */
export default function SuggestionList({ results, onSelect }: SuggestionListProps): ReactNode {
    const { t } = useTranslation("word");

    return (
        <RowGroup testID="suggestions">
            {results.map((result, index) => (
                <WordRow
                    // With the index as its key, a keystroke updates the row instead of remounting it.
                    key={index}
                    word={result}
                    note={result.form && describeForm(t, result.form, result.headword)}
                    badge={<Badge label={result.lang.toUpperCase()} />}
                    onPress={() => onSelect(result)}
                />
            ))}
        </RowGroup>
    );
}
