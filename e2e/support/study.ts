import type { Page } from "@playwright/test";

import { getBoundingBox } from "./device-page";

/** Presses the flash card and moves the pointer by `distance` pixels to the right, without releasing it. */
export async function dragFlashCard(page: Page, distance: number) {
    const card = page.getByTestId("flash-card");
    await card.hover();
    const box = await getBoundingBox(card);
    await page.mouse.down();
    await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 12 });
}

/** Lowers the question count of the test setup from its default of 10 to 5. */
export async function selectFiveQuestions(page: Page, decreaseLabel: string) {
    for (let questionCount = 10; questionCount > 5; questionCount--) {
        await page.getByRole("button", { name: decreaseLabel }).click();
    }
}
