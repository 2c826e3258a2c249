import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import SourcePicker from "@/components/learn/SourcePicker";
import StudyDirectionRow from "@/components/learn/StudyDirectionRow";
import Screen from "@/components/ui/Screen";
import ScreenFooter from "@/components/ui/ScreenFooter";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import QuestionCountPicker from "@/components/word-test/QuestionCountPicker";
import QuestionTypePicker from "@/components/word-test/QuestionTypePicker";
import { useServices } from "@/context/runtime-context";
import { useSetting } from "@/hooks/use-settings";
import { QUESTION_TYPES, TEST_SOURCES, type TestSource } from "@/models/question";
import type { RootScreenProps } from "@/navigation/root-routes";

const DEFAULT_QUESTION_COUNT = 10;

/** Selects the words, question types and length of a multiple-choice test. */
export default function TestSetupScreen({ navigation }: RootScreenProps<"TestSetup">): ReactNode {
    const { t } = useTranslation("learn");
    const { random } = useServices();
    const direction = useSetting("studyDirection");
    const [source, setSource] = useState<TestSource>("important");
    const [types, setTypes] = useState([...QUESTION_TYPES]);
    const [questionCount, setQuestionCount] = useState(DEFAULT_QUESTION_COUNT);

    function handleStart(): void {
        navigation.navigate("TestRun", { source, types, questionCount, direction, seed: random.createSeed() });
    }

    return (
        <Screen title={t("activities.test.title")}>
            <ScreenScrollView>
                <SourcePicker sources={TEST_SOURCES} value={source} onChange={setSource} />
                <QuestionTypePicker value={types} onChange={setTypes} />
                <QuestionCountPicker source={source} value={questionCount} onChange={setQuestionCount} />
                <StudyDirectionRow />
            </ScreenScrollView>
            <ScreenFooter>
                <Button label={t("test.start")} isDisabled={types.length === 0} onPress={handleStart} />
            </ScreenFooter>
        </Screen>
    );
}
