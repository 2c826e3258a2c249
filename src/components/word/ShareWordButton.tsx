import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/controls/IconButton";
import { hasSeveralPronunciations, joinPronunciations } from "@/domain/text/pronunciation";
import { useShareText } from "@/hooks/use-share-text";
import type { WordDetail } from "@/models/word-detail";

type ShareWordButtonProps = { word: WordDetail };

function appendPronunciation(text: string, ipa: string | null): string {
    return ipa === null ? text : `${text} /${ipa}/`;
}

/** Sends a word and its meanings to the system share sheet. */
export default function ShareWordButton({ word }: ShareWordButtonProps): ReactNode {
    const { t } = useTranslation(["word", "common"]);
    const shareText = useShareText();

    function handlePress(): void {
        const isHeteronym = hasSeveralPronunciations(word.entries.flatMap((entry) => entry.senses));
        const heading = appendPronunciation(word.headword, isHeteronym ? null : word.ipa);
        const entryLines = word.entries.map(({ pos, senses }) => {
            const meanings = senses.map((sense) => sense.translations.map(({ text }) => text).join(", "));
            return `${appendPronunciation(t(`partsOfSpeech.${pos}`), joinPronunciations(senses))}: ${meanings.join("; ")}`;
        });
        shareText([heading, ...entryLines].join("\n"));
    }

    return <IconButton icon="share-social-outline" label={t("common:actions.share")} onPress={handlePress} />;
}
