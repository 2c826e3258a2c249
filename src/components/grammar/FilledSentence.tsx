import type { ReactNode } from "react";
import { Text } from "react-native";

import { GAP_MARKER } from "@/models/lesson";

type FilledSentenceProps = { prompt: string; option: string };

/** Inline text of `prompt` with `option` underlined in its gap. */
export default function FilledSentence({ prompt, option }: FilledSentenceProps): ReactNode {
    const [textBefore, textAfter] = prompt.split(GAP_MARKER);

    return (
        <Text>
            {textBefore}
            <Text className="underline">{option}</Text>
            {textAfter}
        </Text>
    );
}
