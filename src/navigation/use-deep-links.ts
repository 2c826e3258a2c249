import { type NavigationContainerRef, StackActions } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/context/runtime-context";
import { type DeepLink, parseDeepLink } from "@/domain/links/deep-link";
import type { RootRoutes } from "@/navigation/root-routes";

function followDeepLink(navigation: NavigationContainerRef<RootRoutes>, link: DeepLink): void {
    switch (link.target) {
        case "word":
            return navigation.dispatch(StackActions.push("WordDetail", link.word));
        case "add-word":
            return navigation.dispatch(StackActions.push("WordEditor", link.word));
        case "learn":
            return navigation.dispatch(StackActions.popTo("Tabs", { screen: "Learn" }));
        case "translate":
            return navigation.dispatch(StackActions.popTo("Tabs", { screen: "Translate" }));
        case "ocr":
            return navigation.navigate("Ocr");
    }
}

/** Follows the link that launched the app, later links and notification taps, once `isReady`. */
export function useDeepLinks(navigation: NavigationContainerRef<RootRoutes>, isReady: boolean): void {
    const { linking, notifications } = useServices();

    useEffect(() => {
        if (!isReady) {
            return undefined;
        }
        function handleUrl(url: string | null): void {
            const link = url === null ? null : parseDeepLink(url);
            if (link) {
                followDeepLink(navigation, link);
            }
        }
        void linking.getInitialUrl().then(handleUrl);
        const subscriptions = [linking.subscribeToUrls(handleUrl), notifications.subscribeToTaps(handleUrl)];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [isReady, linking, navigation, notifications]);
}
