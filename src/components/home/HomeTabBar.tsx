import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, ScrollView, useWindowDimensions, View } from "react-native";

import Chip from "@/components/controls/Chip";
import type { HomeTab } from "@/models/settings";

/** Home's tabs as a scrolling row of chips, which keeps the selected one in view. */
export default function HomeTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
    const { t } = useTranslation("dictionary");
    const { width } = useWindowDimensions();
    const scrollViewRef = useRef<ScrollView>(null);
    const layoutsRef = useRef(new Map<HomeTab, LayoutRectangle>());
    const tabs = state.routeNames as HomeTab[];
    const selectedTab = tabs[state.index];

    useEffect(() => {
        const layout = layoutsRef.current.get(selectedTab);
        if (layout) {
            scrollViewRef.current?.scrollTo({ x: Math.max(0, layout.x - (width - layout.width) / 2) });
        }
    }, [selectedTab, width]);

    return (
        <View role="tablist" testID="home-tabs">
            <ScrollView
                ref={scrollViewRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-2 px-4"
            >
                {tabs.map((tab) => (
                    <Chip
                        key={tab}
                        role="tab"
                        label={t(`tabs.${tab}`)}
                        isSelected={tab === selectedTab}
                        onPress={() => navigation.navigate(tab)}
                        onLayout={(event) => layoutsRef.current.set(tab, event.nativeEvent.layout)}
                    />
                ))}
            </ScrollView>
        </View>
    );
}
