import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/controls/IconButton";
import OptionSheet from "@/components/controls/OptionSheet";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { toWordKey } from "@/models/word";
import type { WordDetail } from "@/models/word-detail";
import { useRootNavigation } from "@/navigation/use-root-navigation";

type EditWordButtonProps = { word: WordDetail };

/** Opens the editor, after asking which entry to edit if the word has several. */
export default function EditWordButton({ word }: EditWordButtonProps): ReactNode {
    const { t } = useTranslation(["word", "common"]);
    const navigation = useRootNavigation();
    const [isChoosing, setIsChoosing] = useState(false);

    function handleSelect(pos: PartOfSpeech): void {
        navigation.navigate("WordEditor", { ...toWordKey(word), pos });
    }

    function handlePress(): void {
        if (word.entries.length === 1) {
            handleSelect(word.entries[0].pos);
        } else {
            setIsChoosing(true);
        }
    }

    return (
        <>
            <IconButton icon="create-outline" label={t("common:actions.edit")} onPress={handlePress} />
            {isChoosing && (
                <OptionSheet
                    title={t("chooseEntry")}
                    options={word.entries.map(({ pos }) => ({ value: pos, label: t(`partsOfSpeech.${pos}`) }))}
                    onSelect={handleSelect}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}
