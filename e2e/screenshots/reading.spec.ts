import { ARTICLE_PARAGRAPHS } from "../../dev/preview/device/sample-article";
import { clickButton } from "../support/controls";
import { DEVICE_PAGE_PATH, dragElement, getBoundingBox, openPanel, sendText } from "../support/device-page";
import { configureFake } from "../support/fake-services";
import { captureLoadStates } from "../support/load-states";
import { defineScenario } from "../support/screenshot-scenario";

const REQUESTS = {
    sentence: "most climbers would have given up and gone home",
    word: "book",
    alternatives: "had",
    negated: "„Nefajčiť!“ je na dverách.",
    "long-text": ARTICLE_PARAGRAPHS.slice(0, 2).join("\n\n"),
    "false-friend": "eventually",
    corrections: "recieve",
    "no-match": "qzxqzx",
    "too-long": "word ".repeat(1100),
    empty: null,
};

defineScenario("instant window", async (scenario) => {
    const { page, strings, openApp, captureScreenshot } = scenario;
    await openApp({ path: DEVICE_PAGE_PATH });
    const instantWindow = page.getByTestId("instant-window");
    const clickWindowButton = (name: string) => instantWindow.getByRole("button", { name, exact: true }).click();
    for (const [name, text] of Object.entries(REQUESTS)) {
        await page.keyboard.press("Escape");
        await instantWindow.waitFor({ state: "detached" });
        await sendText(page, text);
        await instantWindow.waitFor({ timeout: 90_000 });
        await captureScreenshot(`instant-${name}`);
    }
    await instantWindow.getByLabel(strings.dictionary.search.label).fill("hou");
    await instantWindow.getByTestId("suggestions").waitFor();
    await captureScreenshot("instant-suggestions");
    await captureLoadStates(scenario, "instant", () => sendText(page, "river"));

    await sendText(page, "The qzxqzx vanished.");
    await page.getByTestId("instant-sentence").waitFor();
    await clickWindowButton(strings.reading.favorite);
    await captureScreenshot("instant-saved");
    await clickWindowButton("qzxqzx");
    await captureScreenshot("instant-unknown-word");
    await clickWindowButton(strings.reading.searchAnother);
    await captureScreenshot("instant-search");
    await sendText(page, REQUESTS["no-match"]);
    await configureFake(page, "online", { mode: "refusing" });
    await clickWindowButton(strings.reading.detectOnline);
    await captureScreenshot("instant-offline");

    await page.keyboard.press("Escape");
    await captureScreenshot("device-reader");
    await openPanel(page, "Fakes");
    await captureScreenshot("device-fakes");
});

defineScenario("text capture", async ({ page, strings, openApp, captureScreenshot }) => {
    const { ocr, common, dictionary, settings } = strings;
    await openApp();
    await clickButton(page, dictionary.search.camera);
    await page.getByText(ocr.cameraStates.undetermined.title).waitFor();
    await captureScreenshot("ocr-permission");
    await configureFake(page, "camera", { permissionResponse: "denied" });
    await clickButton(page, ocr.allowCamera);
    await captureScreenshot("ocr-denied");
    await configureFake(page, "camera", { permissionResponse: "blocked" });
    await clickButton(page, ocr.allowCamera);
    await captureScreenshot("ocr-blocked");

    await clickButton(page, common.actions.back);
    await configureFake(page, "camera", { permission: "granted", shouldFail: true });
    await clickButton(page, dictionary.search.camera);
    await captureScreenshot("ocr-camera-failed");
    await configureFake(page, "camera", { shouldFail: false });
    await clickButton(page, common.actions.retry);
    await captureScreenshot("ocr-viewfinder");
    await clickButton(page, ocr.viewfinder.takePhoto);
    await dragElement(page.getByLabel(ocr.crop.corners.topLeft), 20, 45);
    const frame = await getBoundingBox(page.getByTestId("crop-frame"));
    await dragElement(page.getByLabel(ocr.crop.corners.bottomRight), -20, -frame.height * 0.15);
    await captureScreenshot("ocr-crop");

    await clickButton(page, ocr.crop.confirm);
    await captureScreenshot("ocr-words");
    await page.getByRole("alert").waitFor({ state: "detached" });
    await clickButton(page, "gave");
    await page.getByTestId("instant-window").waitFor();
    await captureScreenshot("ocr-sheet");
    await page.keyboard.press("Escape");
    await captureScreenshot("ocr-selected");
    await page.getByRole("radio", { name: settings.ocr.details.block.label }).click();
    await captureScreenshot("ocr-blocks");
    await page.getByRole("radio", { name: settings.ocr.details.line.label }).click();
    await clickButton(page, ocr.result.zoomIn);
    await captureScreenshot("ocr-lines-zoomed");

    await clickButton(page, common.actions.back);
    await configureFake(page, "ocr", { shouldFail: true });
    await clickButton(page, ocr.crop.confirm);
    await captureScreenshot("ocr-failed");
    await configureFake(page, "ocr", { shouldFail: false, blocks: [] });
    await clickButton(page, ocr.crop.confirm);
    await captureScreenshot("ocr-no-text");
    await clickButton(page, ocr.noText.changeCrop);
    await page.evaluate("void (fakeServices.ocr.recognizeText = () => new Promise(() => {}))");
    await clickButton(page, ocr.crop.confirm);
    await captureScreenshot("ocr-recognizing");
});
