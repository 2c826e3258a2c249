import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Sortable from "react-native-sortables";

import IconButton from "@/components/controls/IconButton";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import type { HomeTab } from "@/models/settings";

type TabOrderRowProps = { tab: HomeTab };

/** One draggable tab, with buttons that move it without a gesture. */
export default function TabOrderRow({ tab }: TabOrderRowProps): ReactNode {
    const { t } = useTranslation(["settings", "dictionary"]);
    const tabOrder = useSetting("tabOrder");
    const updateSettings = useUpdateSettings();
    const index = tabOrder.indexOf(tab);
    const label = t(`dictionary:tabs.${tab}`);

    function describePosition(tabIndex: number): string {
        return t("tabOrder.position", { tab: label, position: tabIndex + 1, total: tabOrder.length });
    }

    async function handleMove(targetIndex: number): Promise<void> {
        const reorderedTabs = tabOrder.filter((otherTab) => otherTab !== tab);
        reorderedTabs.splice(targetIndex, 0, tab);
        if (await updateSettings({ tabOrder: reorderedTabs })) {
            AccessibilityInfo.announceForAccessibility(describePosition(targetIndex));
        }
    }

    return (
        <View className="flex-row items-center rounded-card bg-card pr-1">
            <Sortable.Handle style={{ flex: 1 }}>
                <View
                    accessible
                    aria-label={describePosition(index)}
                    className="min-h-[52px] flex-row items-center gap-3 py-1 pl-4"
                >
                    <Icon name="reorder-three" size={24} />
                    <AppText className="flex-1">{label}</AppText>
                </View>
            </Sortable.Handle>
            <IconButton
                icon="arrow-up"
                size={20}
                label={t("tabOrder.moveUp", { tab: label })}
                isDisabled={index === 0}
                onPress={() => handleMove(index - 1)}
            />
            <IconButton
                icon="arrow-down"
                size={20}
                label={t("tabOrder.moveDown", { tab: label })}
                isDisabled={index === tabOrder.length - 1}
                onPress={() => handleMove(index + 1)}
            />
        </View>
    );
}
