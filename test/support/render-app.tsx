import { notifyManager } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";

import App from "@/App";
import { loadRuntime } from "@/context/runtime";
import type { Services } from "@/services/services";

// With the default timer, the result of a save would be rendered after the `act` scope of its press has ended.
notifyManager.setScheduler(queueMicrotask);

const startedServices = new Set<Services>();

// Garbage collection timers of the query cache would keep the worker alive.
afterEach(async () => {
    for (const services of startedServices) {
        (await loadRuntime(services)).queryClient.clear();
    }
    startedServices.clear();
});

/** Renders `Root` without waiting for any screen. */
export function mountRoot(services: Services, Root = App) {
    startedServices.add(services);
    render(<Root services={services} />);
}

/** Renders the app and waits for Home. */
export async function renderApp(services: Services) {
    mountRoot(services);
    await screen.findByTestId("home-tabs");
}

/** Ends the app and starts it again with the same storage but a new runtime. */
export async function restartApp(services: Services) {
    screen.unmount();
    await renderApp({ ...services });
}
