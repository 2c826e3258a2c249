import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { AppRegistry } from "react-native";

import App from "@/App";
import InstantWindowApp from "@/InstantWindowApp";
import { defineBackgroundTask } from "@/services/background-task";
import type { Services } from "@/services/services";
import { runBackgroundTasks } from "@/tasks/run-background-tasks";

/** Registers everything that Android can start: both activities' roots and the background task. */
export function startApp(services: Services): void {
    const InstantWindowRoot = (): ReactNode => <InstantWindowApp services={services} />;
    registerRootComponent(() => <App services={services} />);
    // The name must equal COMPONENT_NAME in InstantWindowActivity.kt.
    AppRegistry.registerComponent("InstantWindow", () => InstantWindowRoot);
    defineBackgroundTask(() => runBackgroundTasks(services));
}
