import type { ReactNode } from "react";
import { View } from "react-native";

import { ParagraphStyleContext } from "@/components/grammar/paragraph-style-context";

type LessonExampleProps = { sentence: ReactNode; translation: ReactNode };

/** An English example over its Slovak translation. Both are `LessonParagraph` elements. */
export default function LessonExample({ sentence, translation }: LessonExampleProps): ReactNode {
    return (
        <View className="border-l-2 border-accent pl-2.5">
            {sentence}
            <ParagraphStyleContext value={{ variant: "detail", color: "muted" }}>{translation}</ParagraphStyleContext>
        </View>
    );
}
