import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import WordRow from "@/components/word/WordRow";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import { useRemoveEntry } from "@/hooks/dictionary/use-user-entries";
import { useSetting } from "@/hooks/use-settings";
import { useRootNavigation } from "@/navigation/use-root-navigation";
import type { CustomEntry } from "@/storage/words/custom-entry-storage";

/** From this effective font size, two buttons side by side leave a long headword too little width. */
const MIN_STACKED_FONT_SIZE = 24;

type CustomEntryRowProps = { entry: CustomEntry };

/** A user entry with its edit button, and a button that deletes it or resets the override. */
export default function CustomEntryRow({ entry }: CustomEntryRowProps): ReactNode {
    const { t } = useTranslation(["settings", "word"]);
    const navigation = useRootNavigation();
    const openWord = useOpenWord();
    const { mutate: removeEntry } = useRemoveEntry();
    const isStacked = useSetting("fontSize") * useWindowDimensions().fontScale >= MIN_STACKED_FONT_SIZE;
    const { lang, headword, pos, meanings, source } = entry;
    const key = { lang, headword, pos };
    const posName = t(`word:partsOfSpeech.${pos}`);

    return (
        <WordRow
            word={{ lang, headword, meanings, partsOfSpeech: [pos], level: null }}
            note={source === "user" ? posName : `${posName} · ${t("word:sources.override")}`}
            onPress={() => openWord(entry)}
            action={
                <View className={`-ml-3 mr-1 ${isStacked ? "flex-col" : "flex-row"}`}>
                    <IconButton
                        icon="create-outline"
                        size={20}
                        label={t("customWords.edit", { headword })}
                        onPress={() => navigation.navigate("WordEditor", key)}
                    />
                    <IconButton
                        icon={source === "user" ? "trash-outline" : "arrow-undo-outline"}
                        size={20}
                        label={t(`customWords.remove.${source}`, { headword })}
                        onPress={() => removeEntry({ key, source })}
                    />
                </View>
            }
        />
    );
}
