import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import Chip from "@/components/controls/Chip";
import AppText from "@/components/ui/AppText";
import { formatGloss } from "@/domain/glossing/gloss-format";
import type { LookupResult } from "@/models/lookup";
import { serializeWordKey } from "@/models/word";

type AlternativeWordsProps = { words: LookupResult[]; onSelect: (word: LookupResult) => void };

function formatLabel(word: LookupResult): string {
    const { label, meaning } = formatGloss(word, 1);
    return `${label} (${word.lang.toUpperCase()}) · ${meaning}`;
}

/** The other words that the same spelling can be; nothing when there are none. */
export default function AlternativeWords({ words, onSelect }: AlternativeWordsProps): ReactNode {
    const { t } = useTranslation("reading");

    if (words.length === 0) {
        return null;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            className="-mx-4 -my-2 grow-0"
            contentContainerClassName="items-center gap-2 px-4"
        >
            <AppText variant="detail" color="muted">
                {t("alternatives")}
            </AppText>
            {words.map((word) => (
                <Chip key={serializeWordKey(word)} label={formatLabel(word)} onPress={() => onSelect(word)} />
            ))}
        </ScrollView>
    );
}
