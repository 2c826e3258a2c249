import type { FakeServices } from "../../dev/fakes/create-fake-services";
import { pressButton, pressControl } from "./interactions";

/** Goes to the Translate tab and picks a file with `name` and `content`. */
export async function openFile(services: FakeServices, name: string, content: string | Uint8Array) {
    services.filePicker.nextFile = { name, content };
    await pressControl("tab", "Translate");
    await pressButton("Open a file");
}
