import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import SectionLabel from "@/components/ui/SectionLabel";

/** A sample entry in the current theme, colors and font size. */
export default function DisplayPreview(): ReactNode {
    const { t } = useTranslation("settings");

    return (
        <Card>
            <SectionLabel color="accent">{t("display.preview")}</SectionLabel>
            <AppText variant="headwordMedium">house</AppText>
            <AppText>dom, budova</AppText>
        </Card>
    );
}
