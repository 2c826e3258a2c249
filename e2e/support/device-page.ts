import type { Locator, Page } from "@playwright/test";

import type { FakeServices } from "../../dev/fakes/create-fake-services";

declare const fakeServices: FakeServices;

export const DEVICE_PAGE_PATH = "/?page=device";

/** Opens the Instant Window with `text`, as another app would. */
export function sendText(page: Page, text: string | null) {
    return page.evaluate((value) => fakeServices.instantWindow.sendText(value), text);
}

export function openPanel(page: Page, name: string) {
    return page.getByRole("tablist", { name: "Device simulator" }).getByRole("tab", { name }).click();
}

export async function getBoundingBox(locator: Locator) {
    const box = await locator.boundingBox();
    if (box === null) {
        throw new Error(`${locator} is not visible`);
    }
    return box;
}

/** Drags `locator` from its center by `deltaX` and `deltaY` CSS pixels. */
export async function dragElement(locator: Locator, deltaX: number, deltaY: number) {
    const { mouse } = locator.page();
    await locator.hover();
    const { x, y, width, height } = await getBoundingBox(locator);
    await mouse.down();
    await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
    await mouse.up();
}
