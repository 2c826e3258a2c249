import type { FakeServices } from "../../dev/fakes/create-fake-services";
import { pressButton } from "./interactions";

/** Picks a file with `content` on the Backup screen. */
export function importBackup(services: FakeServices, content: string | Uint8Array) {
    services.filePicker.nextFile = { name: "backup.json", content };
    return pressButton("Import a backup");
}
