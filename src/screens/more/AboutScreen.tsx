import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppIdentity from "@/components/about/AppIdentity";
import CreditSection from "@/components/about/CreditSection";
import PrivacySection from "@/components/about/PrivacySection";
import SettingsRow from "@/components/controls/SettingsRow";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import { useOpenUrl } from "@/hooks/use-open-url";
import { DATA_CREDITS, FONT_CREDITS, ML_KIT_TERMS_URL } from "@/models/credits";
import type { RootScreenProps } from "@/navigation/root-routes";

/** The version, the origin of the content, privacy and credits. */
export default function AboutScreen({ navigation }: RootScreenProps<"About">): ReactNode {
    const { t } = useTranslation("settings");
    const openUrl = useOpenUrl();

    return (
        <Screen title={t("about.title")}>
            <ScreenScrollView>
                <AppIdentity />
                <Section title={t("about.contentTitle")}>
                    <Card>
                        <AppText variant="detail">{t("about.content")}</AppText>
                    </Card>
                </Section>
                <PrivacySection />
                <CreditSection title={t("about.dataTitle")} credits={DATA_CREDITS} />
                <CreditSection title={t("about.fontsTitle")} credits={FONT_CREDITS} />
                <Section title={t("about.softwareTitle")}>
                    <RowGroup>
                        <SettingsRow label={t("about.licenses")} onPress={() => navigation.navigate("Licenses")} />
                        <SettingsRow label={t("about.mlKitTerms")} onPress={() => openUrl(ML_KIT_TERMS_URL)} />
                    </RowGroup>
                </Section>
            </ScreenScrollView>
        </Screen>
    );
}
