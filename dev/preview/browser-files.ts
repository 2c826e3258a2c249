import type { TextFile } from "@/services/sharing";

import type { FakeServices } from "../fakes/create-fake-services";

function selectFile(): Promise<File | null> {
    const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
    document.body.append(input);
    return new Promise<File | null>((resolve) => {
        input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
        input.addEventListener("cancel", () => resolve(null));
        input.click();
    }).finally(() => input.remove());
}

function downloadFile({ name, mimeType, content }: TextFile): void {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    URL.revokeObjectURL(href);
}

/** Makes the fake picker open a file input, and the fake share sheet download its files. */
export function connectBrowserFiles({ filePicker, sharing }: FakeServices): void {
    const { pickFile } = filePicker;
    filePicker.pickFile = async () => {
        const file = await selectFile();
        filePicker.nextFile = file && { name: file.name, content: new Uint8Array(await file.arrayBuffer()) };
        return pickFile();
    };

    const { shareTextFile } = sharing;
    sharing.shareTextFile = async (file) => {
        await shareTextFile(file);
        downloadFile(file);
    };
}
