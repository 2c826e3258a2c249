import type { Page } from "@playwright/test";

/** Locates the button whose whole accessible name is `name`. */
export function getButton(page: Page, name: string | RegExp) {
    return page.getByRole("button", { name, exact: true });
}

export function clickButton(page: Page, name: string | RegExp) {
    return getButton(page, name).click();
}

export function clickTab(page: Page, name: string) {
    return page.getByRole("tab", { name }).click();
}
