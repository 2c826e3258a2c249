import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import Button from "@/components/controls/Button";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import { splitPhrase } from "@/domain/lookup/phrase-pattern";
import { type Language, languageSchema } from "@/models/language";
import { MAX_HEADWORD_LENGTH } from "@/models/user-entry";
import { useRootNavigation } from "@/navigation/use-root-navigation";
import type { OnlineDetection } from "@/services/online-detection";

const MIN_SENTENCE_WORD_COUNT = 3;

type NoMatchCardProps = { query: string; lang: Language | null; onlineDetection: OnlineDetection | null };

/** Says that the dictionary lacks `query`, and offers to add it or, for a sentence, to gloss it. */
export default function NoMatchCard({ query, lang, onlineDetection }: NoMatchCardProps): ReactNode {
    const { t } = useTranslation(["dictionary", "common", "word"]);
    const navigation = useRootNavigation();

    function handleAddWord(): void {
        navigation.navigate("WordEditor", {
            headword: query,
            lang: lang ?? languageSchema.safeParse(onlineDetection).data,
        });
    }

    const glossAction = {
        label: t("noMatch.gloss"),
        onPress: () => {
            Keyboard.dismiss();
            navigation.navigate("FileTranslator", { text: query, title: t("noMatch.documentTitle") });
        },
    };

    if (query.length > MAX_HEADWORD_LENGTH) {
        return <Banner tone="info" message={t("noMatch.tooLong")} action={glossAction} />;
    }
    return (
        <Card className="gap-2.5">
            <AppText variant="bodyStrong" numberOfLines={2}>
                {t("noMatch.title", { query })}
            </AppText>
            {onlineDetection !== null && (
                <AppText variant="detail" color="muted" accessibilityLiveRegion="polite">
                    {onlineDetection === "offline" ? t("common:offline") : t(`noMatch.detected.${onlineDetection}`)}
                </AppText>
            )}
            {splitPhrase(query).length >= MIN_SENTENCE_WORD_COUNT && <Button {...glossAction} />}
            <Button variant="secondary" icon="add" label={t("word:addWord")} onPress={handleAddWord} />
        </Card>
    );
}
