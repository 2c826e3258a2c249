import type { Page } from "@playwright/test";

/** Presses the button `buttonName` and answers the file chooser that it opens. */
export async function pickFile(page: Page, buttonName: string, name: string, content: string | Uint8Array) {
    const fileChooser = page.waitForEvent("filechooser");
    await page.getByRole("button", { name: buttonName }).click();
    await (await fileChooser).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}
