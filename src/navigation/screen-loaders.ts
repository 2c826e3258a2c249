import type { ComponentType } from "react";

/** One loader per route. A screen's module is evaluated when the screen first opens, not at start-up. */
export type ScreenLoaders<Routes> = Record<keyof Routes, () => ComponentType>;
