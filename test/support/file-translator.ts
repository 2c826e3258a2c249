import type { FakeServices } from "../../dev/fakes/create-fake-services";
import { pressButton } from "./interactions";

/** Goes to the Translate tab and picks a file with `name` and `content`. */
export async function openFile(services: FakeServices, name: string, content: string | Uint8Array) {
    services.filePicker.nextFile = { name, content };
    await pressButton("Translate");
    await pressButton("Open a file");
}
