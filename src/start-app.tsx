import { registerRootComponent } from "expo";

import App from "@/App";
import type { Services } from "@/services/services";

/** Registers everything that Android can start: both activities' roots and the background task. */
export function startApp(services: Services): void {
    registerRootComponent(() => <App services={services} />);
}
