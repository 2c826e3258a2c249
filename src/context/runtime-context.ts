import { createContext } from "react";

import type { Runtime } from "@/context/runtime";
import { useRequiredContext } from "@/context/use-required-context";
import type { Services } from "@/services/services";
import type { Databases } from "@/storage/database";

export const RuntimeContext = createContext<Runtime | null>(null);

/** Returns the loaded runtime. */
export function useRuntime(): Runtime {
    return useRequiredContext(RuntimeContext, "RuntimeProvider");
}

/** Returns the services that the entry point injected. */
export function useServices(): Services {
    return useRuntime().services;
}

/** Returns the open dictionary and user databases. */
export function useDatabases(): Databases {
    return useRuntime().databases;
}
