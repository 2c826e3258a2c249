import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SettingsRow from "@/components/controls/SettingsRow";
import SwitchRow from "@/components/controls/SwitchRow";
import SettingSwitchRow from "@/components/settings/SettingSwitchRow";
import Banner from "@/components/ui/Banner";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useBubbleSwitch } from "@/hooks/settings/use-bubble-switch";
import { useSystemSettingsAction } from "@/hooks/settings/use-system-settings-action";
import { useRootNavigation } from "@/navigation/use-root-navigation";

/** The keyboard at start, the floating bubble and the link to the tab order. */
export default function QuickAccessSection(): ReactNode {
    const { t } = useTranslation("settings");
    const navigation = useRootNavigation();
    const bubbleSwitch = useBubbleSwitch();
    const systemSettingsAction = useSystemSettingsAction();

    return (
        <Section title={t("display.quickAccess")}>
            <RowGroup>
                <SettingSwitchRow
                    settingKey="keyboardOnStart"
                    icon="keypad-outline"
                    label={t("display.keyboardOnStart")}
                />
                <View>
                    <SwitchRow
                        icon="radio-button-on"
                        label={t("display.bubble.label")}
                        description={t("display.bubble.hint")}
                        value={bubbleSwitch.isOn}
                        onChange={bubbleSwitch.setOn}
                    />
                    {bubbleSwitch.isPermissionRefused && (
                        <View className="px-4 pb-3">
                            <Banner tone="error" message={t("display.bubble.refused")} action={systemSettingsAction} />
                        </View>
                    )}
                </View>
                <SettingsRow
                    icon="reorder-three-outline"
                    label={t("tabOrder.title")}
                    onPress={() => navigation.navigate("TabOrder")}
                />
            </RowGroup>
        </Section>
    );
}
