import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SuggestionSection from "@/components/settings/SuggestionSection";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";

/** The separate suggestion settings of the app and of the Instant Window. */
export default function SuggestionSettingsScreen(): ReactNode {
    const { t } = useTranslation("settings");

    return (
        <Screen title={t("suggestions.title")}>
            <ScreenScrollView>
                <SuggestionSection settingKey="suggestApp" />
                <SuggestionSection settingKey="suggestInstant" />
            </ScreenScrollView>
        </Screen>
    );
}
