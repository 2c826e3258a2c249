import type { Bubble } from "@/services/bubble";
import type { Unsubscribe } from "@/services/subscription";

import { createEmitter } from "./emitter";
import { simulateFailure } from "./simulate-failure";

export type FakeBubble = Bubble & {
    isPermitted: boolean;
    /** Whether the user grants the permission when system settings open. */
    shouldGrantPermission: boolean;
    permissionRequestCount: number;
    isVisible: boolean;
    /** Simulates a drag onto the dismiss target. */
    dismiss(): void;
    subscribeToVisibility(listener: () => void): Unsubscribe;
};

/** Creates a bubble without the overlay permission, which the user grants on request. */
export function createFakeBubble(): FakeBubble {
    const dismissals = createEmitter();
    const visibilityChanges = createEmitter();

    function setVisible(isVisible: boolean): void {
        fake.isVisible = isVisible;
        visibilityChanges.emit();
    }

    const fake: FakeBubble = {
        isPermitted: false,
        shouldGrantPermission: true,
        permissionRequestCount: 0,
        isVisible: false,
        hasPermission: async () => fake.isPermitted,
        async requestPermission() {
            fake.permissionRequestCount += 1;
            fake.isPermitted ||= fake.shouldGrantPermission;
            return fake.isPermitted;
        },
        async enable() {
            simulateFailure(!fake.isPermitted, "bubble.enable");
            setVisible(true);
        },
        disable: async () => setVisible(false),
        isEnabled: async () => fake.isVisible && fake.isPermitted,
        dismiss() {
            setVisible(false);
            dismissals.emit();
        },
        subscribeToDismissals: dismissals.subscribe,
        subscribeToVisibility: visibilityChanges.subscribe,
    };
    return fake;
}
