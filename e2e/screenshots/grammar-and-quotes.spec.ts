import fs from "node:fs";

import { clickButton, clickTab } from "../support/controls";
import { captureLoadStates } from "../support/load-states";
import { restoreRows } from "../support/restore-rows";
import { defineScenario, type Scenario } from "../support/screenshot-scenario";

/** React Query evicts a result that has had no observer for five minutes. */
const QUERY_EVICTION_DELAY_MS = 6 * 60_000;

function listCompletedLessons() {
    return fs.readdirSync("data/grammar").map((fileName) => ({
        lessonId: fileName.replace(/^\d+-|\.txt$/g, ""),
        bestScore: 100,
        completedAt: "2026-03-01T12:00:00.000Z",
    }));
}

async function captureQuotes({ page, strings: { common, quotes }, captureScreenshot }: Scenario) {
    const getFirstButton = (name: string) => page.getByRole("button", { name }).first();
    await getFirstButton(quotes.quoteOfDay).scrollIntoViewIfNeeded();
    await captureScreenshot("quote-home");
    await getFirstButton(quotes.quoteOfDay).click();
    await captureScreenshot("quote-list");
    await page.getByRole("radio", { name: quotes.filters.user }).click();
    await captureScreenshot("quote-empty");
    await getFirstButton(quotes.add).click();
    await getFirstButton(common.actions.save).click();
    await captureScreenshot("quote-editor-error");
    await page.getByRole("textbox", { name: quotes.fields.text }).fill("One more page, then one more.");
    await getFirstButton(common.actions.save).click();
    await getFirstButton(quotes.edit).waitFor();
    await captureScreenshot("quote-own");
    await getFirstButton(quotes.edit).click();
    await getFirstButton(quotes.delete).click();
    await captureScreenshot("quote-delete");
    await page.getByRole("button", { name: quotes.deleteConfirmation.confirmLabel, exact: true }).click();
    await getFirstButton(common.actions.back).click();
}

async function captureGrammar(scenario: Scenario) {
    const { page, captureScreenshot } = scenario;
    const { common, grammar, learn } = scenario.strings;
    const clickMatchingButton = (name: string | RegExp) => page.getByRole("button", { name }).click();
    await clickTab(page, common.tabs.Learn);
    await page.getByText(learn.activities.grammar.invitation).waitFor();
    await captureLoadStates(scenario, "grammar-list", () => clickMatchingButton(learn.activities.grammar.invitation));
    await page.getByText(grammar.openLesson).waitFor();
    await captureLoadStates(scenario, "grammar-lesson", () => clickMatchingButton(grammar.openLesson));
    await page.getByRole("table").waitFor();
    await captureScreenshot("grammar-lesson");
    await clickMatchingButton(grammar.startQuiz);
    await captureScreenshot("grammar-question");
    for (const buttonName of Array(5).fill(common.actions.next)) {
        await page.getByTestId("answer-option").first().click();
        await clickMatchingButton(buttonName);
    }
    await page.getByTestId("answer-option").first().click();
    await captureScreenshot("grammar-answer");
    await clickMatchingButton(learn.question.finish);
    await page.getByText(learn.result.maxScore).waitFor();
    await captureScreenshot("grammar-result");
    await clickMatchingButton(common.actions.close);
    await clickMatchingButton(common.actions.back);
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
    const { common, dictionary, grammar, learn } = scenario.strings;
    const clickLastButton = (name: string) => page.getByRole("button", { name }).last().click();
    await page.clock.install();
    await openApp();
    // A search unmounts Home's quote card, which is the query's only observer.
    await page.getByLabel(dictionary.search.label).fill("house");
    await clickTab(page, common.tabs.More);
    await page.clock.fastForward(QUERY_EVICTION_DELAY_MS);

    await restoreRows(scenario, { lessonProgress: listCompletedLessons() });
    await clickTab(page, common.tabs.Learn);
    await clickLastButton(learn.activities.grammar.title);
    await page.getByText(grammar.allCompleted).waitFor();
    await captureScreenshot("grammar-completed");
    await clickButton(page, common.actions.back);

    await captureLoadStates(scenario, "quote-list", () => clickLastButton(learn.activities.quotes.invitation));
    await page.getByTestId("quote-card").first().waitFor();
});
