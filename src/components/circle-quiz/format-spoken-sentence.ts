import type { TFunction } from "i18next";

import type { CircleLevel } from "@/models/circle-level";

/** Returns a level's sentence for screen readers, with a word for its gap. */
export function formatSpokenSentence({ textBefore, textAfter }: CircleLevel, t: TFunction<"games">): string {
    return `${textBefore}${t("circle.blank")}${textAfter}`;
}
