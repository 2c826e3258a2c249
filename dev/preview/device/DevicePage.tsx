import { type ReactNode, useEffect, useState, useSyncExternalStore } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import App from "@/App";
import ThemeProvider from "@/components/app/ThemeProvider";
import Chip from "@/components/controls/Chip";
import InstantWindowApp from "@/InstantWindowApp";
import { DEFAULT_SETTINGS } from "@/models/settings";

import type { FakeServices } from "../../fakes/create-fake-services";
import ControlPanel from "./ControlPanel";
import type { FakeControls } from "./fake-controls";
import FloatingBubble from "./FloatingBubble";
import NotificationList from "./NotificationList";
import ReaderApp from "./ReaderApp";

const PANELS = ["Reader", "Slovko", "Alerts", "Fakes"] as const;

type DevicePageProps = { services: FakeServices; controls: FakeControls };

/** Simulates the phone around the app: another app, the bubble, notifications and the state of every fake. */
export default function DevicePage({ services, controls }: DevicePageProps): ReactNode {
    const { bubble, instantWindow, linking, notifications } = services;
    const [panel, setPanel] = useState<(typeof PANELS)[number]>("Reader");
    // A copy of `services` gets a new runtime, as a new process would.
    const [appProcess, setAppProcess] = useState({ id: 0, services });
    const isWindowOpen = useSyncExternalStore(instantWindow.subscribeToVisibility, instantWindow.isInFront);
    const isBubbleVisible = useSyncExternalStore(bubble.subscribeToVisibility, () => bubble.isVisible);

    useEffect(() => linking.subscribeToUrls(() => setPanel("Slovko")), [linking]);
    useEffect(() => notifications.subscribeToTaps(() => setPanel("Slovko")), [notifications]);

    function handleRestart(): void {
        setAppProcess({ id: appProcess.id + 1, services: { ...services } });
        setPanel("Slovko");
    }

    return (
        <GestureHandlerRootView style={{ flex: 1 }}>
            <ThemeProvider settings={DEFAULT_SETTINGS}>
                <View className="flex-1 items-center bg-border">
                    <View role="tablist" aria-label="Device simulator" className="flex-row gap-2">
                        {PANELS.map((name) => (
                            <Chip
                                key={name}
                                role="tab"
                                label={name}
                                isSelected={name === panel}
                                onPress={() => setPanel(name)}
                            />
                        ))}
                    </View>
                    <View className="w-full max-w-[480px] flex-1 overflow-hidden bg-background">
                        {/* The app stays mounted, like an activity in the background, so that it receives links. */}
                        <View className={`absolute inset-0 ${panel === "Slovko" ? "" : "invisible"}`}>
                            <App key={appProcess.id} services={appProcess.services} />
                        </View>
                        {panel === "Reader" && <ReaderApp services={services} />}
                        {panel === "Alerts" && <NotificationList notifications={notifications} />}
                        {panel === "Fakes" && <ControlPanel controls={controls} onRestart={handleRestart} />}
                        {isWindowOpen && (
                            <View className="absolute inset-0">
                                <InstantWindowApp services={appProcess.services} />
                            </View>
                        )}
                        {isBubbleVisible && (
                            <FloatingBubble onPress={instantWindow.sendClipboard} onDismiss={bubble.dismiss} />
                        )}
                    </View>
                </View>
            </ThemeProvider>
        </GestureHandlerRootView>
    );
}
