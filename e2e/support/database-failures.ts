import type { Page } from "@playwright/test";

import type { DatabaseControl } from "../../dev/preview/database-control";

declare const databaseControl: DatabaseControl;

/** Makes later queries succeed, wait or fail. Results that are already cached still show. */
export function setDatabaseMode(page: Page, mode: DatabaseControl["mode"]) {
    return page.evaluate((nextMode) => {
        databaseControl.mode = nextMode;
    }, mode);
}
