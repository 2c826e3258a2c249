import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import MainTabNavigator from "@/navigation/MainTabNavigator";
import { type RootRoutes, STACK_SCREENS, type StackRoutes } from "@/navigation/root-routes";

const Stack = createNativeStackNavigator<RootRoutes>();
const ROUTE_NAMES = Object.keys(STACK_SCREENS) as (keyof StackRoutes)[];

/** The five tabs, and every screen that opens above them. */
export default function RootNavigator(): ReactNode {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={MainTabNavigator} />
            {ROUTE_NAMES.map((name) => (
                <Stack.Screen key={name} name={name} getComponent={STACK_SCREENS[name]} />
            ))}
        </Stack.Navigator>
    );
}
