import { expect, type Page } from "@playwright/test";

import strings from "@/i18n/en/settings";

import { clickButton, getButton } from "../support/controls";
import { DEVICE_PAGE_PATH, dragElement, getBoundingBox, openPanel, sendText } from "../support/device-page";
import { openApp, test } from "../support/fixtures";
import { openSettingsScreen } from "../support/navigation";

function selectArticleText(page: Page, text: string) {
    const paragraph = page.getByTestId("reader-article").getByText(text);
    return paragraph.evaluate(({ childNodes: [textNode] }, selectedText) => {
        const start = String(textNode.textContent).indexOf(selectedText);
        getSelection()?.setBaseAndExtent(textNode, start, textNode, start + selectedText.length);
    }, text);
}

test("a selected sentence opens the Instant Window, which leads into the app", async ({ page }) => {
    await openApp(page, { path: DEVICE_PAGE_PATH });
    await selectArticleText(page, "passengers would have given up");
    await clickButton(page, "Slovko");
    await expect(page.getByRole("heading", { name: "give up" })).toBeVisible();

    await clickButton(page, "passengers");
    await expect(page.getByRole("heading", { name: "passenger" })).toBeVisible();
    await clickButton(page, "Favorite");
    await clickButton(page, "Open in app");

    await expect(page.getByTestId("instant-window")).toBeHidden();
    await expect(getButton(page, "Remove from favorites")).toBeVisible();
});

test("scrolling a long text reaches its last word", async ({ page }) => {
    await openApp(page, { path: DEVICE_PAGE_PATH });
    await sendText(page, `${"It rained all day. ".repeat(60)}Umbrella.`);
    await page.getByTestId("instant-sentence").hover();

    await expect(async () => {
        await page.mouse.wheel(0, 600);
        expect(await getButton(page, "Umbrella").count()).toBe(1);
    }).toPass({ intervals: [200] });
    await clickButton(page, "Umbrella");

    await expect(page.getByRole("heading", { name: "umbrella" })).toBeVisible();
});

test("Back returns from shared text to the calling app", async ({ page }) => {
    await openApp(page, { path: DEVICE_PAGE_PATH });
    await selectArticleText(page, "book");
    await clickButton(page, "Share");
    await expect(page.getByRole("heading", { name: "book" })).toBeVisible();

    await page.keyboard.press("Escape");

    await expect(page.getByTestId("instant-window")).toBeHidden();
});

test("the bubble looks up copied text, snaps to an edge and can be dismissed", async ({ page }) => {
    await openApp(page, { path: DEVICE_PAGE_PATH });
    await openPanel(page, "Slovko");
    await openSettingsScreen(page, strings.display.title);
    const bubbleSwitch = page.getByRole("switch", { name: strings.display.bubble.label });
    await bubbleSwitch.click();
    await openPanel(page, "Reader");
    await selectArticleText(page, "book");
    await clickButton(page, "Copy");

    const bubble = getButton(page, "Slovko bubble");
    await bubble.click();
    await expect(page.getByTestId("instant-window")).toContainText("kniha");
    await page.keyboard.press("Escape");
    await dragElement(bubble, -260, 0);
    await expect.poll(async () => (await getBoundingBox(bubble)).x).toBe(0);
    await dragElement(bubble, 185, 700);

    await expect(bubble).toBeHidden();
    await openPanel(page, "Slovko");
    await expect(bubbleSwitch).not.toBeChecked();
});

test("a scheduled notification opens its entry after a restart", async ({ page }) => {
    await openApp(page, { path: DEVICE_PAGE_PATH });
    await openPanel(page, "Slovko");
    await openSettingsScreen(page, strings.notifications.title);
    await page.getByRole("switch", { checked: false }).click();
    await expect(page.getByRole("switch", { checked: false })).toBeHidden();
    await openPanel(page, "Fakes");
    await clickButton(page, "Restart Slovko");
    await page.getByTestId("home-tabs").waitFor();
    await page.waitForFunction("fakeServices.notifications.schedule.length > 0");

    await openPanel(page, "Alerts");
    await page.getByTestId("scheduled-notifications").getByRole("button").first().click();

    await expect(getButton(page, "Edit")).toBeVisible();
});

test("a dragged crop limits recognition to the framed paragraph", async ({ page }) => {
    await openApp(page);
    for (const name of ["Scan text with the camera", "Allow camera", "Take photo"]) {
        await clickButton(page, name);
    }
    const frame = page.getByTestId("crop-frame");
    await frame.hover();
    const { height } = await getBoundingBox(frame);

    await dragElement(page.getByLabel("Bottom right corner"), -10, -height * 0.7);
    await dragElement(frame, 0, height * 0.55);
    await clickButton(page, "Read text");

    await expect(getButton(page, "grandmother")).toBeVisible();
    await expect(getButton(page, "children")).toBeHidden();
    await clickButton(page, "book");
    await expect(page.getByTestId("instant-window")).toContainText("kniha");
});

test("a tap in the margin of a photo selects the nearest word, also when zoomed", async ({ page }) => {
    await openApp(page);
    for (const name of ["Scan text with the camera", "Choose from gallery", "Read text"]) {
        await clickButton(page, name);
    }
    const photo = page.getByRole("img", { name: "Your photo" });
    async function tapPhoto(xRatio: number, yRatio: number) {
        await photo.hover();
        const { width, height } = await getBoundingBox(photo);
        await photo.click({ position: { x: width * xRatio, y: height * yRatio } });
    }

    await tapPhoto(0.4, 0.9);
    await expect(page.getByRole("heading", { name: "mountain" })).toBeVisible();
    await page.keyboard.press("Escape");
    await clickButton(page, "Zoom in");
    await tapPhoto(0.05, 0.8);
    await expect(page.getByRole("heading", { name: "behind" })).toBeVisible();
});

test("the sentence opens scrolled to its selected phrase on a small screen", async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openApp(page, { path: DEVICE_PAGE_PATH });

    await sendText(page, `${"It was cold. ".repeat(7)}They gave up. ${"It was late. ".repeat(7)}`);

    await expect(getButton(page, "gave")).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, "up")).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId("instant-window").getByText("vzdať sa").first()).toBeInViewport({ ratio: 1 });
});
