import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactNode } from "react";

import CollectionList from "@/components/home/CollectionList";
import FavoriteList from "@/components/home/FavoriteList";
import HistoryList from "@/components/home/HistoryList";
import HomeTabBar from "@/components/home/HomeTabBar";
import TabSearchProvider from "@/components/home/TabSearchProvider";
import WordBrowser from "@/components/home/WordBrowser";
import { useSetting } from "@/hooks/use-settings";
import type { HomeTab } from "@/models/settings";
import type { HomeTabRoutes } from "@/navigation/root-routes";

const Tabs = createBottomTabNavigator<HomeTabRoutes>();

const TAB_COMPONENTS: Record<HomeTab, ComponentType> = {
    words: WordBrowser,
    important: CollectionList,
    history: HistoryList,
    favorites: FavoriteList,
    idioms: CollectionList,
    verbs: CollectionList,
    prepositions: CollectionList,
};

/** Home's lists, in the order that the user chose. */
export default function HomeTabNavigator(): ReactNode {
    const tabOrder = useSetting("tabOrder");

    return (
        <Tabs.Navigator
            backBehavior="none"
            tabBar={(props) => <HomeTabBar {...props} />}
            screenLayout={({ children }) => <TabSearchProvider>{children}</TabSearchProvider>}
            screenOptions={{ headerShown: false, tabBarPosition: "top" }}
        >
            {tabOrder.map((name) => (
                <Tabs.Screen key={name} name={name} component={TAB_COMPONENTS[name]} />
            ))}
        </Tabs.Navigator>
    );
}
