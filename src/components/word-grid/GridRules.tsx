import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import IconBadge from "@/components/ui/IconBadge";
import Section from "@/components/ui/Section";

const RULES = [
    { name: "select", icon: "analytics", color: "noun" },
    { name: "points", icon: "text", color: "verb" },
    { name: "bonus", icon: "timer", color: "adverb" },
] as const;

/** How words are selected and scored. */
export default function GridRules(): ReactNode {
    const { t } = useTranslation("games");

    return (
        <Section title={t("howToPlay")}>
            <Card className="gap-3">
                {RULES.map(({ name, icon, color }) => (
                    <View key={name} className="flex-row gap-3">
                        <IconBadge icon={icon} color={color} />
                        <AppText variant="detail" className="flex-1">
                            {t(`grid.rules.${name}`)}
                        </AppText>
                    </View>
                ))}
            </Card>
        </Section>
    );
}
