import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SettingsRow from "@/components/controls/SettingsRow";
import NotificationPermissionBanner from "@/components/settings/NotificationPermissionBanner";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import { useRootNavigation } from "@/navigation/use-root-navigation";

const SECTIONS = [
    {
        titleKey: "more.settings",
        rows: [
            { topic: "display", icon: "color-palette-outline", routeName: "DisplaySettings" },
            { topic: "notifications", icon: "notifications-outline", routeName: "NotificationSettings" },
            { topic: "suggestions", icon: "bulb-outline", routeName: "SuggestionSettings" },
            { topic: "ocr", icon: "camera-outline", routeName: "OcrSettings" },
            { topic: "wallpaper", icon: "image-outline", routeName: "WallpaperSettings" },
        ],
    },
    {
        titleKey: "more.data",
        rows: [
            { topic: "customWords", icon: "create-outline", routeName: "CustomWords" },
            { topic: "backup", icon: "archive-outline", routeName: "BackupSettings" },
        ],
    },
    { titleKey: "common:appName", rows: [{ topic: "about", icon: "information-circle-outline", routeName: "About" }] },
] as const;

/** The index of settings, the user's data and About. */
export default function MoreScreen(): ReactNode {
    const { t } = useTranslation(["settings", "common"]);
    const navigation = useRootNavigation();

    return (
        <Screen kind="tab" title={t("common:tabs.More")}>
            <ScreenScrollView>
                <NotificationPermissionBanner />
                {SECTIONS.map(({ titleKey, rows }) => (
                    <Section key={titleKey} title={t(titleKey)}>
                        <RowGroup>
                            {rows.map(({ topic, icon, routeName }) => (
                                <SettingsRow
                                    key={topic}
                                    icon={icon}
                                    label={t(`${topic}.title`)}
                                    description={t(`${topic}.summary`)}
                                    onPress={() => navigation.navigate(routeName)}
                                />
                            ))}
                        </RowGroup>
                    </Section>
                ))}
            </ScreenScrollView>
        </Screen>
    );
}
