import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/controls/Button";
import LessonArticle from "@/components/grammar/LessonArticle";
import LanguageSwitch from "@/components/controls/LanguageSwitch";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import ScreenFooter from "@/components/ui/ScreenFooter";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import { useLesson } from "@/hooks/grammar/use-lessons";
import { useInterfaceLanguage } from "@/hooks/use-interface-language";
import type { RootScreenProps } from "@/navigation/root-routes";

const SKELETON_ROWS = [{ height: 56 }, { height: 92 }, { height: 150 }, { height: 92 }];

/** The text of one lesson, in the interface language until the user switches it. */
export default function GrammarLessonScreen({ route, navigation }: RootScreenProps<"GrammarLesson">): ReactNode {
    const { t } = useTranslation("grammar");
    const interfaceLanguage = useInterfaceLanguage();
    const { lessonId, lang = interfaceLanguage } = route.params;
    const query = useLesson(lessonId);
    const languageSwitch = (
        <View className="pr-3">
            <LanguageSwitch
                value={lang}
                labels={t("readIn", { returnObjects: true })}
                onChange={(value) => navigation.setParams({ lang: value })}
            />
        </View>
    );

    return (
        <Screen actions={languageSwitch}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {(lesson) => (
                    <>
                        <ScreenScrollView key={lessonId}>
                            <LessonArticle lesson={lesson} lang={lang} />
                        </ScreenScrollView>
                        <ScreenFooter>
                            <Button
                                label={t("startQuiz")}
                                onPress={() =>
                                    navigation.navigate("GrammarQuiz", { lessonId, lang, questions: lesson.questions })
                                }
                            />
                        </ScreenFooter>
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
