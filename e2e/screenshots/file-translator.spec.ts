import { MAX_DOCUMENT_SIZE } from "@/domain/documents/document-reading";

import { SAMPLE_SUBTITLES, SAMPLE_WINDOWS_1250_BYTES } from "../../dev/fakes/sample-subtitles";
import { clickTab } from "../support/controls";
import { setDatabaseMode } from "../support/database-failures";
import { configureFake } from "../support/fake-services";
import { captureLoadStates } from "../support/load-states";
import { pickFile } from "../support/pick-file";
import { defineScenario } from "../support/screenshot-scenario";

defineScenario("file translator", async (scenario) => {
    const { page, openApp, captureScreenshot } = scenario;
    const { common, fileTranslator } = scenario.strings;
    const vocabularyTab = page.getByRole("tab", { name: fileTranslator.views.vocabulary.split(" ")[0] });
    const clickEnabledButton = (name: string) =>
        page.getByRole("button", { name, exact: true, disabled: false }).first().click();
    await openApp();
    await clickTab(page, common.tabs.Translate);
    await captureScreenshot("translate");
    await page.getByText(fileTranslator.otherApps.wallpaper.description).scrollIntoViewIfNeeded();
    await captureScreenshot("translate-end");

    const fileChooser = page.waitForEvent("filechooser");
    await clickEnabledButton(fileTranslator.sources.file.label);
    await (await fileChooser).element().dispatchEvent("cancel");
    await captureScreenshot("file-none");
    await pickFile(page, fileTranslator.file.choose, "episode-04.srt", SAMPLE_SUBTITLES);
    await page.getByTestId("passage-list").waitFor();
    await captureScreenshot("file-lines");
    await page.getByText("hearing", { exact: true }).first().click();
    await page.getByTestId("instant-window").waitFor();
    await captureScreenshot("file-sheet");
    await page.keyboard.press("Escape");
    await clickEnabledButton(fileTranslator.online.translate);
    await page.getByText("[sk]").waitFor();
    await configureFake(page, "online", { mode: "refusing" });
    await clickEnabledButton(fileTranslator.online.translate);
    await captureScreenshot("file-online");
    await vocabularyTab.click();
    await captureScreenshot("file-vocabulary");
    await page.getByRole("button", { name: new RegExp(`^${fileTranslator.vocabulary.confirm} \\d`) }).click();
    await captureScreenshot("file-vocabulary-confirm");
    await clickEnabledButton(fileTranslator.vocabulary.confirm);
    await captureScreenshot("file-vocabulary-added");
    await page.getByRole("alert").waitFor({ state: "detached" });
    await clickEnabledButton(fileTranslator.export.title);
    await captureScreenshot("file-export");
    await page.keyboard.press("Escape");
    await clickEnabledButton(common.actions.back);

    await pickFile(page, fileTranslator.sources.file.label, "season-1.srt", "a".repeat(MAX_DOCUMENT_SIZE + 1));
    await captureScreenshot("file-too-large");
    await pickFile(page, fileTranslator.file.chooseAnother, "notes.txt", " ");
    await captureScreenshot("file-empty");
    await pickFile(page, fileTranslator.file.chooseAnother, "letter.pdf", Uint8Array.of(0x25, 0x50, 0, 0));
    await captureScreenshot("file-binary");
    await pickFile(page, fileTranslator.file.chooseAnother, "oznam.txt", SAMPLE_WINDOWS_1250_BYTES);
    await captureScreenshot("file-encodings");
    await page.getByRole("button", { name: fileTranslator.encodings["windows-1250"] }).click();
    await page.getByRole("switch").click();
    await captureScreenshot("file-slovak");
    await clickEnabledButton(common.actions.back);

    await pickFile(page, fileTranslator.sources.file.label, "season-2.srt", SAMPLE_SUBTITLES.repeat(5_000));
    await page.getByRole("progressbar", { name: fileTranslator.progress.label }).waitFor();
    await setDatabaseMode(page, "pending");
    await captureScreenshot("file-glossing");
    await clickEnabledButton(common.actions.cancel);
    await setDatabaseMode(page, "normal");
    await captureScreenshot("file-canceled");
    await clickEnabledButton(common.actions.back);

    await clickEnabledButton(fileTranslator.sources.paste.label);
    await clickEnabledButton(fileTranslator.paste.submit);
    await captureScreenshot("paste-text-error");
    const textField = page.getByRole("textbox", { name: fileTranslator.paste.field, exact: true });
    await textField.fill("qzx qzx");
    await captureLoadStates(scenario, "file", () => clickEnabledButton(fileTranslator.paste.submit));
    await vocabularyTab.click();
    await captureScreenshot("file-vocabulary-empty");
    await clickEnabledButton(common.actions.back);
    await textField.fill("The dog is in the house.");
    await captureScreenshot("paste-text");
    await clickEnabledButton(fileTranslator.paste.submit);
    await page.getByRole("switch").click();
    await vocabularyTab.click();
    await captureScreenshot("file-vocabulary-easy");
});
