import { createContext } from "react";

import { useRequiredContext } from "@/context/use-required-context";
import type { Theme } from "@/styles/resolve-theme";

export const ThemeContext = createContext<Theme | null>(null);

/** Returns the current theme, for props that take a value rather than a class name. */
export function useTheme(): Theme {
    return useRequiredContext(ThemeContext, "ThemeProvider");
}
