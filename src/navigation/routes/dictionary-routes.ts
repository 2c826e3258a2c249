import type { MatchedForm } from "@/models/lookup";
import type { UserEntryKey } from "@/models/user-entry";
import type { WordKey } from "@/models/word";
import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type DictionaryRoutes = {
    WordDetail: WordKey & { form?: MatchedForm | null };
    WordEditor: Partial<UserEntryKey> | undefined;
};

export const DICTIONARY_SCREENS: ScreenLoaders<DictionaryRoutes> = {
    WordDetail: () => require("@/screens/dictionary/WordDetailScreen").default,
    WordEditor: () => require("@/screens/dictionary/WordEditorScreen").default,
};
