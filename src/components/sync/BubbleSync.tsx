import { useEffect } from "react";

import type { Runtime } from "@/context/runtime";
import { useRuntime } from "@/context/runtime-context";
import { useIsAppActive } from "@/hooks/use-is-app-active";
import { useSetting } from "@/hooks/use-settings";

async function clearStaleSetting({ services, settingsStore }: Runtime): Promise<void> {
    if (settingsStore.getSettings().bubble && !(await services.bubble.isEnabled())) {
        await settingsStore.updateSettings({ bubble: false });
    }
}

function logFailure(error: unknown): void {
    console.warn("Synchronizing the bubble setting failed", error);
}

/** Hides the bubble while its setting is off, and turns the setting off after a dismissal or a revoked permission. */
export default function BubbleSync(): null {
    const runtime = useRuntime();
    const isEnabled = useSetting("bubble");
    const isAppActive = useIsAppActive();

    useEffect(() => {
        if (!isEnabled) {
            runtime.services.bubble.disable().catch(logFailure);
        }
    }, [isEnabled, runtime]);

    useEffect(() => {
        function checkBubble(): void {
            clearStaleSetting(runtime).catch(logFailure);
        }
        if (isAppActive) {
            checkBubble();
        }
        return runtime.services.bubble.subscribeToDismissals(checkBubble);
    }, [isAppActive, runtime]);

    return null;
}
