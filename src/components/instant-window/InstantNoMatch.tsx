import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/controls/Button";
import InstantBody from "@/components/instant-window/InstantBody";
import type { OpenInAppHandler } from "@/components/instant-window/open-in-app-handler";
import AppText from "@/components/ui/AppText";
import ScreenFooter from "@/components/ui/ScreenFooter";
import Section from "@/components/ui/Section";
import SuggestionList from "@/components/word/SuggestionList";
import { useServices } from "@/context/runtime-context";
import { detectLanguageOnline } from "@/services/online-detection";
import { useSetting } from "@/hooks/use-settings";
import type { LookupResult } from "@/models/lookup";
import { MAX_HEADWORD_LENGTH } from "@/models/user-entry";
import type { InstantLookup } from "@/storage/reading/instant-lookup-storage";

type InstantNoMatchProps = {
    lookup: InstantLookup;
    onSelectLemma: (word: LookupResult) => void;
    onOpenInApp: OpenInAppHandler;
};

/** Says that the dictionary lacks a word, and offers similar words, online detection on a tap, and the editor. */
export default function InstantNoMatch({ lookup, onSelectLemma, onOpenInApp }: InstantNoMatchProps): ReactNode {
    const { t } = useTranslation(["reading", "dictionary", "word", "common"]);
    const services = useServices();
    const { query, lang, context } = lookup;
    const suggestions = lookup.suggestions.slice(0, useSetting("suggestInstant").max);
    const detection = useMutation({ mutationFn: () => detectLanguageOnline(services, query) });
    const isAddable = query.length <= MAX_HEADWORD_LENGTH;

    function getMessage(): string {
        if (!detection.data) {
            return t("noMatchHint");
        }
        return detection.data === "offline" ? t("common:offline") : t(`dictionary:noMatch.detected.${detection.data}`);
    }

    function handleAddWord(): void {
        onOpenInApp("add-word", { headword: query, lang: lang ?? (detection.data === "sk" ? "sk" : "en") });
    }

    return (
        <View className="shrink">
            <InstantBody fixedHeight={context ? "entry" : undefined}>
                <View className="gap-1 py-1">
                    <AppText role="heading" variant="title" numberOfLines={2}>
                        {t("dictionary:noMatch.title", { query })}
                    </AppText>
                    <AppText variant="detail" color="muted" accessibilityLiveRegion="polite">
                        {getMessage()}
                    </AppText>
                </View>
                {suggestions.length > 0 && (
                    <Section title={t("dictionary:noMatch.corrections")}>
                        <SuggestionList results={suggestions} onSelect={onSelectLemma} />
                    </Section>
                )}
            </InstantBody>
            {isAddable && (
                <ScreenFooter>
                    {services.online !== null && lang === null && suggestions.length === 0 && (
                        <Button
                            variant="secondary"
                            icon="globe-outline"
                            label={t("detectOnline")}
                            isBusy={detection.isPending}
                            onPress={detection.mutate}
                        />
                    )}
                    <Button icon="add" label={t("word:addWord")} onPress={handleAddWord} />
                </ScreenFooter>
            )}
        </View>
    );
}
