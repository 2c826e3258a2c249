import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import TranslationSheet from "@/components/word/TranslationSheet";
import type { Language } from "@/models/language";
import type { WordKey } from "@/models/word";
import type { Translation } from "@/models/word-detail";

type SenseLinkProps = {
    translations: Translation[];
    /** The language of `translations`. */
    lang: Language;
    onOpenWord: (word: WordKey) => void;
    children: ReactNode;
};

/**
 * Makes a whole sense the link to its translations, because one line of text is too small for a touch target.
 * It opens the only translation that has an entry, or asks which of several to open.
 */
export default function SenseLink({ translations, lang, onOpenWord, children }: SenseLinkProps): ReactNode {
    const [isChoosing, setIsChoosing] = useState(false);
    const headwords = [...new Set(translations.filter(({ hasEntry }) => hasEntry).map(({ text }) => text))];
    const wordKeys = headwords.map((headword) => ({ lang, headword }));

    function handlePress(): void {
        if (wordKeys.length === 1) {
            onOpenWord(wordKeys[0]);
        } else {
            setIsChoosing(true);
        }
    }

    return (
        <View className="min-h-12 justify-center px-3.5 py-1.5">
            {children}
            {/* As a parent, the link would hide the definition and the examples from screen readers. */}
            {headwords.length > 0 && (
                <Pressable
                    role="link"
                    aria-label={headwords.join(", ")}
                    onPress={handlePress}
                    className="absolute inset-0 opacity-10 active:bg-foreground"
                />
            )}
            {isChoosing && (
                <TranslationSheet wordKeys={wordKeys} onSelect={onOpenWord} onClose={() => setIsChoosing(false)} />
            )}
        </View>
    );
}
