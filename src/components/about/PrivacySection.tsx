import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useServices } from "@/context/runtime-context";

const TOPICS = [
    { id: "local", icon: "lock-closed-outline" },
    { id: "online", icon: "globe-outline" },
    { id: "backups", icon: "share-social-outline" },
    { id: "camera", icon: "camera-outline" },
    { id: "speech", icon: "volume-medium-outline" },
] as const;

/** States which data can leave the device. The online service is mentioned only in a build that has one. */
export default function PrivacySection(): ReactNode {
    const { t } = useTranslation("settings");
    const { online } = useServices();
    const topics = TOPICS.filter(({ id }) => id !== "online" || online !== null);

    return (
        <Section title={t("about.privacyTitle")}>
            <RowGroup>
                {topics.map(({ id, icon }) => (
                    <View key={id} accessible className="gap-1 px-4 py-3">
                        <View className="flex-row items-center gap-2">
                            <Icon name={icon} size={18} color="accent" />
                            <AppText variant="detailStrong" className="flex-1">
                                {t(`about.privacy.${id}.title`)}
                            </AppText>
                        </View>
                        <AppText variant="detail" color="muted">
                            {t(`about.privacy.${id}.text`)}
                        </AppText>
                    </View>
                ))}
            </RowGroup>
        </Section>
    );
}
