import { useEffect, useState } from "react";

/** Longer than the interval between two keystrokes, each of which replaces the list. */
const OVERSCAN_DELAY_MS = 600;

/** Returns a list's `windowSize`: only the viewport at first, and `fullWindowSize` shortly after mounting. */
export function useDeferredWindowSize(fullWindowSize: number): number {
    const [hasOverscan, setHasOverscan] = useState(false);

    useEffect(() => {
        const timeoutId = setTimeout(() => setHasOverscan(true), OVERSCAN_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, []);

    return hasOverscan ? fullWindowSize : 1;
}
