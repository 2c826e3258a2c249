import type { PermissionState } from "@/services/permission";

export type PermissionControls = {
    permission: PermissionState;
    /** The user's answer to the next prompt. */
    permissionResponse: PermissionState;
};

/** Applies `permissionResponse` unless Android would show no prompt, and returns the resulting permission. */
export function answerPermissionPrompt(controls: PermissionControls): PermissionState {
    if (controls.permission === "undetermined" || controls.permission === "denied") {
        controls.permission = controls.permissionResponse;
    }
    return controls.permission;
}
