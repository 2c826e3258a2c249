import type { PermissionResponse } from "expo";

/** After "denied" the app may ask again; after "blocked" only system settings can grant the permission. */
export type PermissionState = "undetermined" | "granted" | "denied" | "blocked";

/** Reduces an Expo permission response to a `PermissionState`. */
export function toPermissionState({ granted, canAskAgain, status }: PermissionResponse): PermissionState {
    if (granted) {
        return "granted";
    }
    if (!canAskAgain) {
        return "blocked";
    }
    return status === "undetermined" ? "undetermined" : "denied";
}
