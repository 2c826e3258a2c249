import { type ReactNode, useContext } from "react";

import { ParagraphStyleContext } from "@/components/grammar/paragraph-style-context";
import AppText from "@/components/ui/AppText";

type LessonParagraphProps = { children: ReactNode };

/** A paragraph in the style that its enclosing block sets. */
export default function LessonParagraph({ children }: LessonParagraphProps): ReactNode {
    const style = useContext(ParagraphStyleContext);

    return <AppText {...style}>{children}</AppText>;
}
