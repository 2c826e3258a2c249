import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import TextButton from "@/components/controls/TextButton";
import Card from "@/components/ui/Card";
import PartOfSpeechLabel from "@/components/word/PartOfSpeechLabel";
import SenseItem from "@/components/word/SenseItem";
import { hasSeveralPronunciations, joinPronunciations } from "@/domain/text/pronunciation";
import type { Entry } from "@/models/word-detail";

const COLLAPSED_SENSE_COUNT = 2;

type CompactEntryCardProps = { entry: Entry };

/** The first senses of one part of speech, without examples or links. The rest appear on request. */
export default function CompactEntryCard({ entry }: CompactEntryCardProps): ReactNode {
    const { t } = useTranslation("reading");
    const [isExpanded, setIsExpanded] = useState(false);
    const senses = isExpanded ? entry.senses : entry.senses.slice(0, COLLAPSED_SENSE_COUNT);
    const hiddenSenseCount = entry.senses.length - senses.length;

    return (
        <Card className="gap-2">
            <PartOfSpeechLabel pos={entry.pos} ipa={joinPronunciations(senses)} />
            {senses.map((sense, index) => (
                <SenseItem
                    key={index}
                    sense={{ ...sense, examples: [] }}
                    number={index + 1}
                    showsPronunciation={hasSeveralPronunciations(senses)}
                />
            ))}
            {hiddenSenseCount > 0 && (
                <TextButton
                    label={t("moreSenses", { count: hiddenSenseCount })}
                    onPress={() => setIsExpanded(true)}
                    className="-my-3"
                />
            )}
        </Card>
    );
}
