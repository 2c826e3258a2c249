import type { PermissionState } from "@/services/permission";

import type { FakeServices } from "../../fakes/create-fake-services";

type SwitchControl = { label: string; getValue: () => boolean; setValue: (isOn: boolean) => void };
type ChoiceControl = { label: string; options: string[]; getValue: () => string; setValue: (value: string) => void };
export type FakeControls = { switchGroups: Record<string, SwitchControl[]>; choices: ChoiceControl[] };

const PERMISSION_RESPONSES: PermissionState[] = ["granted", "denied", "blocked"];
const PERMISSION_STATES: PermissionState[] = ["undetermined", ...PERMISSION_RESPONSES];

/** Creates a switch that sets `fake[key]` to `onValue`, and back to the value that it has now. */
function createSwitch<Fake, Key extends keyof Fake>(
    label: string,
    fake: Fake,
    key: Key,
    onValue: Fake[Key],
): SwitchControl {
    const offValue = fake[key];
    return {
        label,
        getValue: () => fake[key] === onValue,
        setValue(isOn) {
            fake[key] = isOn ? onValue : offValue;
        },
    };
}

function createChoice<Key extends string, Fake extends Record<Key, string>>(
    label: string,
    fake: Fake,
    key: Key,
    options: Fake[Key][],
): ChoiceControl {
    return { label, options, getValue: () => fake[key], setValue: (value) => Object.assign(fake, { [key]: value }) };
}

function createOverlaySwitch({ bubble }: FakeServices): SwitchControl {
    return {
        label: "Overlay permission is refused",
        getValue: () => !bubble.shouldGrantPermission,
        setValue(isRefused) {
            bubble.shouldGrantPermission = !isRefused;
            if (isRefused) {
                bubble.isPermitted = false;
                bubble.dismiss();
            }
        },
    };
}

/** Lists the failure modes of `services`. Call it once, while every fake is in its default state. */
export function createFakeControls(services: FakeServices): FakeControls {
    const { backupDirectory, camera, keyValueStore, notifications, ocr } = services;
    return {
        switchGroups: {
            System: [
                createOverlaySwitch(services),
                createSwitch("Clipboard is sensitive", services.clipboard, "isSensitive", true),
                createSwitch("No network", services.network, "isConnected", false),
                createSwitch("No voices installed", services.speech, "installedLanguages", []),
                createSwitch("No live wallpaper support", services.wallpaper, "isSupported", false),
                createSwitch("No ad campaigns", services.ads, "campaigns", []),
                createSwitch("Links fail", services.linking, "shouldFail", true),
                createSwitch("Sharing fails", services.sharing, "shouldFail", true),
                createSwitch("Notification scheduling fails", notifications, "shouldFail", true),
                createSwitch("Background task registration fails", services.backgroundTask, "shouldFail", true),
            ],
            Camera: [
                createSwitch("Camera fails", camera, "shouldFail", true),
                createSwitch("Gallery is cancelled", camera, "galleryImage", null),
                createSwitch("Recognition fails", ocr, "shouldFail", true),
                createSwitch("Photo has no text", ocr, "blocks", []),
            ],
            Storage: [
                createSwitch("File reads fail", services.filePicker, "shouldFailReads", true),
                createSwitch("Settings reads fail", keyValueStore, "shouldFailReads", true),
                createSwitch("Settings writes fail", keyValueStore, "shouldFailWrites", true),
                createSwitch("Cloud backup fails", services.cloudBackup, "shouldFail", true),
                createSwitch("Backup directory grant is lost", backupDirectory, "shouldFail", true),
                createSwitch("Directory picker is cancelled", backupDirectory, "nextDirectoryUri", null),
            ],
        },
        choices: [
            createChoice("Online service", services.online, "mode", ["available", "slow", "offline", "refusing"]),
            createChoice("Camera permission", camera, "permission", PERMISSION_STATES),
            createChoice("Response to the camera prompt", camera, "permissionResponse", PERMISSION_RESPONSES),
            createChoice("Notification permission", notifications, "permission", PERMISSION_STATES),
            createChoice(
                "Response to the notification prompt",
                notifications,
                "permissionResponse",
                PERMISSION_RESPONSES,
            ),
        ],
    };
}
