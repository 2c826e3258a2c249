import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import RetryFooter from "@/components/learn/RetryFooter";
import ResultSummary from "@/components/learn/ResultSummary";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import MistakeCard from "@/components/word-test/MistakeCard";
import { useServices } from "@/context/runtime-context";
import { reshuffleOptions } from "@/domain/study/question-builder";
import { listMistakes } from "@/domain/study/score";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import type { RootScreenProps } from "@/navigation/root-routes";
import { createSeededRandom, shuffleItems } from "@/utils/random";

/** The score of a test and its wrong answers. */
export default function TestResultScreen({ route, navigation }: RootScreenProps<"TestResult">): ReactNode {
    const { t } = useTranslation("learn");
    const services = useServices();
    const openWord = useOpenWord();
    const { answers } = route.params;
    const mistakes = listMistakes(answers);

    function handleRetry(): void {
        const random = createSeededRandom(services.random.createSeed());
        const questions = shuffleItems(mistakes, random).map((mistake) => reshuffleOptions(mistake, random));
        navigation.replace("TestRetry", { questions });
    }

    return (
        <Screen kind="modal" title={t("result.title")}>
            <ScreenScrollView>
                <ResultSummary correctCount={answers.length - mistakes.length} totalCount={answers.length} />
                {mistakes.length > 0 && (
                    <Section title={t("result.mistakes", { mistakeCount: mistakes.length })}>
                        {mistakes.map((mistake, index) => (
                            <MistakeCard key={index} mistake={mistake} onPress={() => openWord(mistake.word)} />
                        ))}
                    </Section>
                )}
            </ScreenScrollView>
            <RetryFooter hasMistakes={mistakes.length > 0} onRetry={handleRetry} />
        </Screen>
    );
}
