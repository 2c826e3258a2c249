import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";

import { loadRuntime, type Runtime } from "@/context/runtime";
import { RuntimeContext } from "@/context/runtime-context";
import type { Services } from "@/services/services";
import { FONT_SOURCES } from "@/styles/fonts";

type RuntimeProviderProps = { services: Services; children: ReactNode };

/** Loads the runtime and the fonts, and hands a failure to the error boundary. */
export default function RuntimeProvider({ services, children }: RuntimeProviderProps): ReactNode {
    const [runtime, setRuntime] = useState<Runtime | null>(null);
    const { showBoundary } = useErrorBoundary();

    useEffect(() => {
        Promise.all([loadRuntime(services), loadAsync({ ...FONT_SOURCES, ...Ionicons.font })]).then(
            ([loadedRuntime]) => setRuntime(loadedRuntime),
            showBoundary,
        );
    }, [services, showBoundary]);

    if (runtime === null) {
        return null;
    }
    return (
        <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
        </RuntimeContext>
    );
}
