import { type NativeModule, requireNativeModule } from "expo";

import type { Unsubscribe } from "@/services/subscription";

export type Bubble = {
    /** Reports whether the app may draw over other apps. */
    hasPermission(): Promise<boolean>;
    /** Opens the system's overlay settings unless permitted already, and resolves to the permission on return. */
    requestPermission(): Promise<boolean>;
    /** Shows the bubble now and after each reboot. Rejects without the permission. */
    enable(): Promise<void>;
    disable(): Promise<void>;
    /** False once the user has dismissed the bubble or revoked the permission, also while the app was closed. */
    isEnabled(): Promise<boolean>;
    subscribeToDismissals(listener: () => void): Unsubscribe;
};

declare class FloatingBubbleModule extends NativeModule<{ onDismiss(): void }> {
    hasPermission(): Promise<boolean>;
    /** Resolves when the user returns to the app. */
    openPermissionSettings(): Promise<void>;
    setEnabled(isEnabled: boolean): Promise<void>;
    isEnabled(): Promise<boolean>;
}

/** Creates the service of modules/floating-bubble. */
export function createBubble(): Bubble {
    const nativeModule = requireNativeModule<FloatingBubbleModule>("FloatingBubble");
    return {
        hasPermission: () => nativeModule.hasPermission(),
        async requestPermission() {
            if (!(await nativeModule.hasPermission())) {
                await nativeModule.openPermissionSettings();
            }
            return nativeModule.hasPermission();
        },
        async enable() {
            if (!(await nativeModule.hasPermission())) {
                throw new Error("The bubble requires the SYSTEM_ALERT_WINDOW permission");
            }
            await nativeModule.setEnabled(true);
        },
        disable: () => nativeModule.setEnabled(false),
        isEnabled: () => nativeModule.isEnabled(),
        subscribeToDismissals(listener) {
            const subscription = nativeModule.addListener("onDismiss", listener);
            return () => subscription.remove();
        },
    };
}
