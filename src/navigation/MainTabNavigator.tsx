import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";
import type { MainTabRoutes } from "@/navigation/root-routes";
import HomeScreen from "@/screens/dictionary/HomeScreen";

const Tabs = createBottomTabNavigator<MainTabRoutes>();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = {
    Dictionary: "search",
    Learn: "school",
    Translate: "language",
    Stats: "stats-chart",
    More: "ellipsis-horizontal",
} as const;

/** The bottom tabs. Each is loaded and mounted when it is first opened. */
export default function MainTabNavigator(): ReactNode {
    const { t } = useTranslation();
    const { colors, typography } = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <Tabs.Navigator
            screenOptions={({ route: { name } }) => ({
                headerShown: false,
                title: t(`tabs.${name}`),
                tabBarAccessibilityLabel: t(`tabs.${name}`),
                tabBarInactiveTintColor: colors.muted,
                tabBarAllowFontScaling: false,
                tabBarLabelPosition: "below-icon",
                tabBarLabelStyle: { fontFamily: typography.caption.fontFamily, fontSize: 12, lineHeight: 16 },
                tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
                tabBarIcon: ({ focused }) =>
                    focused ? (
                        <Icon name={TAB_ICONS[name]} size={24} color="accent" />
                    ) : (
                        <Icon name={`${TAB_ICONS[name]}-outline`} size={24} />
                    ),
            })}
        >
            <Tabs.Screen name="Dictionary" component={HomeScreen} />
            <Tabs.Screen name="Learn" getComponent={() => require("@/screens/learn/LearnScreen").default} />
            <Tabs.Screen name="Translate" getComponent={() => require("@/screens/translate/TranslateScreen").default} />
            <Tabs.Screen name="Stats" getComponent={() => require("@/screens/stats/StatsScreen").default} />
            <Tabs.Screen name="More" getComponent={() => require("@/screens/more/MoreScreen").default} />
        </Tabs.Navigator>
    );
}
