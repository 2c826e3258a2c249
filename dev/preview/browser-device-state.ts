import type { FakeServices } from "../fakes/create-fake-services";

const STORAGE_KEY = "preview-device-state";

/** Keeps across reloads what outlives the app on a phone: permissions, the bubble, the wallpaper and backup files. */
export function persistDeviceState(services: FakeServices): void {
    const { backupDirectory, bubble, camera, cloudBackup, notifications, wallpaper } = services;

    const state = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}");
    for (const [name, fake] of Object.entries({ bubble, camera, cloudBackup, notifications, wallpaper })) {
        Object.assign(fake, state[name]);
    }
    backupDirectory.files = new Map(state.backupFiles);

    window.addEventListener("pagehide", () => {
        const json = JSON.stringify({
            bubble: { isPermitted: bubble.isPermitted, isVisible: bubble.isVisible },
            camera: { permission: camera.permission },
            cloudBackup: { storedJson: cloudBackup.storedJson },
            notifications: { permission: notifications.permission },
            wallpaper: { isApplied: wallpaper.isApplied },
            backupFiles: [...backupDirectory.files],
        });
        localStorage.setItem(STORAGE_KEY, json);
    });
}
