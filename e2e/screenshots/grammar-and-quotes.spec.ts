import fs from "node:fs";

import { createSampleBackup } from "../../dev/fakes/sample-backup";
import { captureLoadStates } from "../support/load-states";
import { pickFile } from "../support/pick-file";
import { defineScenario, type Scenario } from "../support/screenshot-scenario";

/** React Query evicts a result that has had no observer for five minutes. */
const QUERY_EVICTION_DELAY_MS = 6 * 60_000;

function createCompletedLessonsBackup() {
    const backup = createSampleBackup(0);
    const lessonProgress = fs.readdirSync("data/grammar").map((fileName) => ({
        lessonId: fileName.replace(/^\d+-|\.txt$/g, ""),
        bestScore: 100,
        completedAt: backup.createdAt,
    }));
    return JSON.stringify({ ...backup, lessonProgress });
}

async function captureQuotes({ page, strings: { common, quotes }, captureScreenshot }: Scenario) {
    const getButton = (name: string) => page.getByRole("button", { name }).first();
    await getButton(quotes.quoteOfDay).scrollIntoViewIfNeeded();
    await captureScreenshot("quote-home");
    await getButton(quotes.quoteOfDay).click();
    await captureScreenshot("quote-list");
    await page.getByRole("radio", { name: quotes.filters.user }).click();
    await captureScreenshot("quote-empty");
    await getButton(quotes.add).click();
    await getButton(common.actions.save).click();
    await captureScreenshot("quote-editor-error");
    await page.getByRole("textbox", { name: quotes.fields.text }).fill("One more page, then one more.");
    await getButton(common.actions.save).click();
    await getButton(quotes.edit).waitFor();
    await captureScreenshot("quote-own");
    await getButton(quotes.edit).click();
    await getButton(quotes.delete).click();
    await captureScreenshot("quote-delete");
    await page.getByRole("button", { name: quotes.deleteConfirmation.confirmLabel, exact: true }).click();
    await getButton(common.actions.back).click();
}

async function captureGrammar(scenario: Scenario) {
    const { page, captureScreenshot } = scenario;
    const { common, grammar, learn } = scenario.strings;
    const clickButton = (name: string | RegExp) => page.getByRole("button", { name }).click();
    await page.getByRole("tab", { name: common.tabs.Learn }).click();
    await page.getByText(learn.activities.grammar.invitation).waitFor();
    await captureLoadStates(scenario, "grammar-list", () => clickButton(learn.activities.grammar.invitation));
    await page.getByText(grammar.openLesson).waitFor();
    await captureLoadStates(scenario, "grammar-lesson", () => clickButton(grammar.openLesson));
    await page.getByRole("table").waitFor();
    await captureScreenshot("grammar-lesson");
    await clickButton(grammar.startQuiz);
    await captureScreenshot("grammar-question");
    for (const buttonName of Array(5).fill(common.actions.next)) {
        await page.getByTestId("answer-option").first().click();
        await clickButton(buttonName);
    }
    await page.getByTestId("answer-option").first().click();
    await captureScreenshot("grammar-answer");
    await clickButton(learn.question.finish);
    await page.getByText(learn.result.maxScore).waitFor();
    await captureScreenshot("grammar-result");
    await clickButton(common.actions.close);
    await clickButton(common.actions.back);
    await captureScreenshot("grammar-list");

    // This lesson has the longest words in a three-column table.
    await page.getByText("although, despite, however").click();
    await page.getByRole("table").scrollIntoViewIfNeeded();
    await captureScreenshot("grammar-table");
    await page.getByRole("img", { name: grammar.correct, exact: true }).last().scrollIntoViewIfNeeded();
    await captureScreenshot("grammar-mistakes");
}

defineScenario("quotes and grammar", async (scenario) => {
    await scenario.openApp();
    await captureQuotes(scenario);
    await captureGrammar(scenario);
});

defineScenario("completed grammar and quote load states", async (scenario) => {
    const { page, openApp, captureScreenshot } = scenario;
    const { backup, common, dictionary, grammar, learn, settings } = scenario.strings;
    const clickButton = (name: string) => page.getByRole("button", { name }).last().click();
    const backButton = page.getByRole("button", { name: common.actions.back, exact: true });
    await page.clock.install();
    await openApp();
    // A search unmounts Home's quote card, which is the query's only observer.
    await page.getByLabel(dictionary.search.label).fill("house");
    await page.getByRole("tab", { name: common.tabs.More }).click();
    await page.clock.fastForward(QUERY_EVICTION_DELAY_MS);

    await clickButton(settings.backup.title);
    await pickFile(page, backup.restore.fromFile, "backup.json", createCompletedLessonsBackup());
    await clickButton(backup.restore.confirm);
    await clickButton(common.actions.done);
    await backButton.click();
    await page.getByRole("tab", { name: common.tabs.Learn }).click();
    await clickButton(learn.activities.grammar.title);
    await page.getByText(grammar.allCompleted).waitFor();
    await captureScreenshot("grammar-completed");
    await backButton.click();

    await captureLoadStates(scenario, "quote-list", () => clickButton(learn.activities.quotes.invitation));
    await page.getByTestId("quote-card").first().waitFor();
});
