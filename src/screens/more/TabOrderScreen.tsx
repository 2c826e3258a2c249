import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import Button from "@/components/controls/Button";
import TabOrderRow from "@/components/settings/TabOrderRow";
import AppText from "@/components/ui/AppText";
import Screen from "@/components/ui/Screen";
import { useServices } from "@/context/runtime-context";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { HOME_TABS } from "@/models/settings";

/** Long enough to tell a drag from a scroll, and too short to feel like a long press. */
const DRAG_ACTIVATION_DELAY_MS = 100;

/** Reorders Home's tabs. */
export default function TabOrderScreen(): ReactNode {
    const { t } = useTranslation("settings");
    const { haptics } = useServices();
    const tabOrder = useSetting("tabOrder");
    const updateSettings = useUpdateSettings();
    const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

    return (
        <Screen title={t("tabOrder.title")}>
            <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={{ gap: 12, padding: 16 }}>
                <AppText variant="detail" color="muted">
                    {t("tabOrder.hint")}
                </AppText>
                <Sortable.Grid
                    data={tabOrder}
                    renderItem={({ item }) => <TabOrderRow tab={item} />}
                    rowGap={8}
                    customHandle
                    overDrag="vertical"
                    activeItemScale={1.03}
                    enableActiveItemSnap={false}
                    dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
                    scrollableRef={scrollViewRef}
                    onDragStart={() => haptics.playSelection()}
                    onOrderChange={() => haptics.playSelection()}
                    onDragEnd={({ data }) => updateSettings({ tabOrder: data })}
                />
                <Button
                    variant="text"
                    label={t("tabOrder.reset")}
                    isDisabled={HOME_TABS.every((tab, index) => tab === tabOrder[index])}
                    onPress={() => updateSettings({ tabOrder: [...HOME_TABS] })}
                />
            </Animated.ScrollView>
        </Screen>
    );
}
