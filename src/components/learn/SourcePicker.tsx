import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import PressableRow from "@/components/controls/PressableRow";
import Icon from "@/components/ui/Icon";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useSourceWordCounts } from "@/hooks/learn/use-source-word-counts";
import type { TestSource } from "@/models/question";

const ICONS = {
    history: "time-outline",
    favorites: "star-outline",
    important: "school-outline",
    all: "library-outline",
} as const;

type SourcePickerProps<Source> = { sources: readonly Source[]; value: Source; onChange: (source: Source) => void };

/** Selects the list that a test or a round of flash cards takes its words from. */
export default function SourcePicker<Source extends TestSource>({
    sources,
    value,
    onChange,
}: SourcePickerProps<Source>): ReactNode {
    const { t } = useTranslation("learn");
    const wordCounts = useSourceWordCounts();

    function describeSource(source: TestSource): { label: string; value: string | undefined } {
        const count = wordCounts[source];
        return {
            label: t(`sources.options.${source}`),
            value: count === undefined ? undefined : t("sources.wordCount", { count }),
        };
    }

    return (
        <Section title={t("sources.label")}>
            <RowGroup>
                {sources.map((source) => (
                    <PressableRow
                        key={source}
                        role="radio"
                        aria-checked={source === value}
                        icon={ICONS[source]}
                        {...describeSource(source)}
                        onPress={() => onChange(source)}
                    >
                        {source === value ? (
                            <Icon name="radio-button-on" color="accent" size={22} />
                        ) : (
                            <Icon name="radio-button-off" size={22} />
                        )}
                    </PressableRow>
                ))}
            </RowGroup>
        </Section>
    );
}
