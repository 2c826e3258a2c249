import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import AppText from "@/components/ui/AppText";
import IconBadge from "@/components/ui/IconBadge";
import { useRootNavigation } from "@/navigation/use-root-navigation";

const ACTIVITIES = {
    flashCards: { icon: "albums", color: "noun", route: "FlashCardSetup" },
    test: { icon: "checkmark-done", color: "verb", route: "TestSetup" },
    grammar: { icon: "book", color: "adverb", route: "Grammar" },
    quotes: { icon: "chatbox-ellipses", color: "muted", route: "Quotes" },
    circleQuiz: { icon: "aperture", color: "adjective", route: "CircleLevels" },
    wordGrid: { icon: "grid", color: "error", route: "WordGridSetup" },
} as const;

export type Activity = keyof typeof ACTIVITIES;

type ActivityTileProps = { activity: Activity; progress: string | null };

/** Opens a learning activity. It shows an invitation while there is no `progress`. */
export default function ActivityTile({ activity, progress }: ActivityTileProps): ReactNode {
    const { t } = useTranslation("learn");
    const navigation = useRootNavigation();
    const { icon, color, route } = ACTIVITIES[activity];
    const title = t(`activities.${activity}.title`);
    const subtitle = progress ?? t(`activities.${activity}.invitation`);

    return (
        <Pressable
            role="button"
            aria-label={`${title}, ${subtitle}`}
            onPress={() => navigation.navigate(route)}
            className="grow basis-2/5 rounded-card bg-card p-3.5 active:bg-border"
        >
            <IconBadge icon={icon} color={color} />
            <AppText variant="button" className="mb-0.5 mt-2.5">
                {title}
            </AppText>
            <AppText variant="caption" color="muted">
                {subtitle}
            </AppText>
        </Pressable>
    );
}
