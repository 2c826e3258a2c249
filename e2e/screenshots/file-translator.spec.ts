import { MAX_DOCUMENT_SIZE } from "@/domain/documents/document-reading";

import { SAMPLE_SUBTITLES, SAMPLE_WINDOWS_1250_BYTES } from "../../dev/fakes/sample-subtitles";
import { captureLoadStates } from "../support/load-states";
import { pickFile } from "../support/pick-file";
import { defineScenario } from "../support/screenshot-scenario";

defineScenario("file translator", async (scenario) => {
    const { page, openApp, captureScreenshot } = scenario;
    const { common, fileTranslator } = scenario.strings;
    const clickButton = (name: string) => page.getByRole("button", { name, exact: true }).first().click();
    await openApp();
    await page.getByRole("tab", { name: common.tabs.Translate }).click();
    await captureScreenshot("translate");

    await pickFile(page, fileTranslator.sources.file.label, "episode-04.srt", SAMPLE_SUBTITLES);
    await page.getByTestId("passage-list").waitFor();
    await captureScreenshot("file-lines");
    await clickButton(fileTranslator.online.translate);
    await page.getByText("[sk]").waitFor();
    await page.evaluate("fakeServices.online.mode = 'refusing'");
    await clickButton(fileTranslator.online.translate);
    await captureScreenshot("file-online");
    await page.getByRole("tab", { name: fileTranslator.views.vocabulary.split(" ")[0] }).click();
    await captureScreenshot("file-vocabulary");
    await clickButton(fileTranslator.export.title);
    await captureScreenshot("file-export");
    await page.keyboard.press("Escape");
    await clickButton(common.actions.back);

    await pickFile(page, fileTranslator.sources.file.label, "season-1.srt", "a".repeat(MAX_DOCUMENT_SIZE + 1));
    await captureScreenshot("file-too-large");
    await pickFile(page, fileTranslator.file.chooseAnother, "oznam.txt", SAMPLE_WINDOWS_1250_BYTES);
    await captureScreenshot("file-encodings");
    await page.getByRole("button", { name: fileTranslator.encodings["windows-1250"] }).click();
    await page.getByRole("switch").click();
    await captureScreenshot("file-slovak");
    await clickButton(common.actions.back);

    await pickFile(page, fileTranslator.sources.file.label, "season-2.srt", SAMPLE_SUBTITLES.repeat(5_000));
    await clickButton(common.actions.cancel);
    await captureScreenshot("file-canceled");
    await clickButton(common.actions.back);

    await clickButton(fileTranslator.sources.paste.label);
    await clickButton(fileTranslator.paste.submit);
    await captureScreenshot("paste-text-error");
    await page.getByRole("textbox", { name: fileTranslator.paste.field, exact: true }).fill("qzx qzx");
    await captureLoadStates(scenario, "file", () => clickButton(fileTranslator.paste.submit));
    await page.getByRole("tab", { name: fileTranslator.views.vocabulary.split(" ")[0] }).click();
    await captureScreenshot("file-vocabulary-empty");
});
