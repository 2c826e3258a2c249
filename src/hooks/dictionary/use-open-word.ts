import { Keyboard } from "react-native";

import type { MatchedForm } from "@/models/lookup";
import type { WordKey } from "@/models/word";
import { useRootNavigation } from "@/navigation/use-root-navigation";

/** Returns a function that opens a word's entry above the current screen. */
export function useOpenWord(): (word: WordKey & { form?: MatchedForm | null }) => void {
    const navigation = useRootNavigation();
    return ({ lang, headword, form }) => {
        Keyboard.dismiss();
        navigation.push("WordDetail", { lang, headword, form });
    };
}
