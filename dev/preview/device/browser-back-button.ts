import { BackHandler } from "react-native";

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Implements `BackHandler`, which react-native-web lacks, with the Escape key. The newest listener runs first. */
export function connectBrowserBackButton(): void {
    const listeners = new Set<BackListener>();
    BackHandler.addEventListener = (_eventName, listener) => {
        listeners.add(listener);
        return { remove: () => void listeners.delete(listener) };
    };
    // A modal closes on the same event, and on Android it consumes the press.
    window.addEventListener(
        "keyup",
        ({ key, timeStamp }) => {
            if (key === "Escape" && !document.querySelector("[aria-modal]")) {
                [...listeners].reverse().some((listener) => listener({ type: "hardwareBackPress", timeStamp }));
            }
        },
        { capture: true },
    );
}
