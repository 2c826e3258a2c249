import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ButtonPair from "@/components/controls/ButtonPair";
import AlternativeWords from "@/components/instant-window/AlternativeWords";
import CompactEntryCard from "@/components/instant-window/CompactEntryCard";
import InstantBody from "@/components/instant-window/InstantBody";
import type { OpenInAppHandler } from "@/components/instant-window/open-in-app-handler";
import ScreenFooter from "@/components/ui/ScreenFooter";
import FalseFriendCard from "@/components/word/FalseFriendCard";
import WordHeading from "@/components/word/WordHeading";
import { prioritizeEntry } from "@/domain/reading/entry-order";
import { useFavoriteToggle } from "@/hooks/dictionary/use-favorites";
import { useRecordWordView } from "@/hooks/dictionary/use-history";
import type { LookupResult } from "@/models/lookup";
import { serializeWordKey, toWordKey } from "@/models/word";
import type { InstantLookup } from "@/storage/reading/instant-lookup-storage";

type InstantResultProps = NonNullable<InstantLookup["match"]> & {
    context: InstantLookup["context"];
    onSelectLemma: (word: LookupResult) => void;
    onOpenInApp: OpenInAppHandler;
};

/** The compact entry of a word, with its two actions. Showing it adds the word to the history. */
export default function InstantResult({
    word,
    detail,
    alternatives,
    context,
    onSelectLemma,
    onOpenInApp,
}: InstantResultProps): ReactNode {
    const { t } = useTranslation("reading");
    const wordKey = toWordKey(word);
    const { isFavorite, toggleFavorite } = useFavoriteToggle(wordKey, context?.sentence);
    useRecordWordView(wordKey);

    // The alternatives to a phrase are its own words, which matter less than its meaning.
    const isPhrase = word.headword.includes(" ");
    const alternativeWords = <AlternativeWords words={alternatives} onSelect={onSelectLemma} />;

    return (
        <View className="shrink">
            <InstantBody key={serializeWordKey(word)} fixedHeight={context ? "entry" : undefined}>
                <WordHeading isCompact word={detail} form={word.form} />
                {!isPhrase && alternativeWords}
                {prioritizeEntry(detail.entries, word.meanings[0]).map((entry) => (
                    <CompactEntryCard key={entry.pos} entry={entry} />
                ))}
                {detail.falseFriend && <FalseFriendCard falseFriend={detail.falseFriend} />}
                {isPhrase && alternativeWords}
            </InstantBody>
            <ScreenFooter>
                <ButtonPair
                    secondary={{
                        icon: isFavorite ? "star" : "star-outline",
                        label: t(isFavorite ? "saved" : "favorite"),
                        onPress: toggleFavorite,
                    }}
                    primary={{ label: t("openInApp"), onPress: () => onOpenInApp("word", wordKey) }}
                />
            </ScreenFooter>
        </View>
    );
}
