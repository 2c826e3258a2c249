import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SettingsRow from "@/components/controls/SettingsRow";
import SelectionMenuPreview from "@/components/translate/SelectionMenuPreview";
import TipRow from "@/components/translate/TipRow";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import { useRootNavigation } from "@/navigation/use-root-navigation";

/** The ways to bring a text into Slovko, and the ways to reach Slovko from other apps. */
export default function TranslateScreen(): ReactNode {
    const { t } = useTranslation(["fileTranslator", "common"]);
    const { navigate } = useRootNavigation();
    const sources = t("sources", { returnObjects: true });
    const otherApps = t("otherApps", { returnObjects: true });

    return (
        <Screen kind="tab" title={t("common:tabs.Translate")}>
            <ScreenScrollView>
                <Section title={sources.title} footnote={sources.footnote}>
                    <RowGroup>
                        <SettingsRow
                            icon="document-text-outline"
                            {...sources.file}
                            onPress={() => navigate("FileTranslator")}
                        />
                        <SettingsRow
                            icon="clipboard-outline"
                            {...sources.paste}
                            onPress={() => navigate("PasteText")}
                        />
                        <SettingsRow icon="camera-outline" {...sources.camera} onPress={() => navigate("Ocr")} />
                    </RowGroup>
                </Section>
                <Section title={otherApps.title}>
                    <RowGroup>
                        <SelectionMenuPreview />
                        <TipRow icon="text-outline" {...otherApps.selection} />
                        <TipRow icon="share-social-outline" {...otherApps.share} />
                        <SettingsRow
                            icon="radio-button-on-outline"
                            {...otherApps.bubble}
                            onPress={() => navigate("DisplaySettings")}
                        />
                        <SettingsRow
                            icon="notifications-outline"
                            {...otherApps.notification}
                            onPress={() => navigate("NotificationSettings")}
                        />
                        <SettingsRow
                            icon="image-outline"
                            {...otherApps.wallpaper}
                            onPress={() => navigate("WallpaperSettings")}
                        />
                    </RowGroup>
                </Section>
            </ScreenScrollView>
        </Screen>
    );
}
