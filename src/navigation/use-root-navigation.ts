import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { RootRoutes } from "@/navigation/root-routes";

/** Returns the navigation object, typed with the routes and actions of the root stack. */
export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
    return useNavigation();
}
