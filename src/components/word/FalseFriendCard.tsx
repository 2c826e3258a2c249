import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import SectionLabel from "@/components/ui/SectionLabel";
import type { FalseFriend } from "@/models/word-detail";

type FalseFriendCardProps = { falseFriend: FalseFriend };

/** Warns that a similar-looking word of the other language means something else. */
export default function FalseFriendCard({ falseFriend }: FalseFriendCardProps): ReactNode {
    const { t } = useTranslation("word");
    const { englishWord, slovakWord, slovakWordMeanings } = falseFriend;

    return (
        <Card className="gap-1">
            <SectionLabel color="adjective">{t("falseFriend.title")}</SectionLabel>
            <AppText variant="detail">
                {t("falseFriend.message", { englishWord, slovakWord, meanings: slovakWordMeanings.join(", ") })}
            </AppText>
        </Card>
    );
}
