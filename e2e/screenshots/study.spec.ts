import { DEFAULT_ROUND_SIZE } from "@/models/flash-card";

import { clickButton, clickTab } from "../support/controls";
import { advanceDays } from "../support/fake-services";
import { captureLoadStates, openIdleApp } from "../support/load-states";
import { defineScenario } from "../support/screenshot-scenario";
import { dragFlashCard, selectFiveQuestions } from "../support/study";

defineScenario("multiple-choice test", async (scenario) => {
    const { page, strings, captureScreenshot } = scenario;
    const { common, learn } = strings;
    await openIdleApp(scenario);
    await captureLoadStates(scenario, "stats", () => clickTab(page, common.tabs.Stats));
    await page.getByText(strings.stats.empty.title).waitFor();
    await captureScreenshot("stats-empty");
    await captureLoadStates(scenario, "learn", () => clickTab(page, common.tabs.Learn));
    await page.getByText(learn.today.new.title).waitFor();
    await captureScreenshot("learn-new");
    await page.getByRole("button", { name: learn.direction.label }).click();
    await captureScreenshot("learn-direction");
    await page.keyboard.press("Escape");

    await page.getByRole("button", { name: learn.activities.test.invitation }).click();
    await page.getByRole("radio", { name: learn.sources.options.history }).click();
    await clickButton(page, learn.test.start);
    await captureScreenshot("test-too-few-words");
    await clickButton(page, learn.tooFewWords.changeSource);
    await page.getByRole("radio", { name: learn.sources.options.important }).click();
    await captureScreenshot("test-setup");

    await selectFiveQuestions(page, strings.settings.slider.decrease.replace("{{label}}", learn.test.countLabel));
    await captureScreenshot("test-setup-count");
    await captureLoadStates(scenario, "test", () => clickButton(page, learn.test.start));
    await page.getByTestId("question-prompt").waitFor();
    await captureScreenshot("test-question");
    for (const type of ["meaning", "synonym", "antonym", "grammar"]) {
        await page.getByTestId("answer-option").first().click();
        await captureScreenshot(`test-answer-${type}`);
        await clickButton(page, common.actions.next);
    }
    await page.getByTestId("answer-option").first().click();
    await clickButton(page, learn.question.finish);
    await page.getByText(learn.result.maxScore).waitFor();
    await captureScreenshot("test-result");
    await clickButton(page, common.actions.done);

    await clickTab(page, common.tabs.Stats);
    await page.getByText(learn.sources.options.important).scrollIntoViewIfNeeded();
    await captureScreenshot("stats-recent-tests");
});

defineScenario("flash cards and stats", async (scenario) => {
    const { page, strings, openApp, captureScreenshot } = scenario;
    const { common, learn } = strings;
    await openApp({ path: "/?sample=typical" });
    await clickTab(page, common.tabs.Learn);
    await clickButton(page, learn.today.new.action);
    await page.getByRole("radio", { name: learn.sources.options.important }).click();
    await captureScreenshot("flash-setup");

    await page.getByRole("radio", { name: "5", exact: true }).click();
    await captureLoadStates(scenario, "flash", () => clickButton(page, learn.flashCards.start));
    await page.getByTestId("flash-card").waitFor();
    await captureScreenshot("flash-front");
    await page.getByTestId("flash-card").click();
    await captureScreenshot("flash-back");
    await dragFlashCard(page, 140);
    await captureScreenshot("flash-swipe");
    await page.mouse.up();
    for (const rating of ["unknown", "known", "unknown", "known"] as const) {
        await clickButton(page, learn.flashCards.showAnswer);
        await clickButton(page, learn.flashCards[rating]);
    }
    await page.getByText(learn.result.maxScore).waitFor();
    await captureScreenshot("flash-summary");
    await clickButton(page, common.actions.done);
    await captureScreenshot("learn-done");

    await clickTab(page, common.tabs.Stats);
    await page.getByText(strings.stats.takeTest).waitFor();
    await captureScreenshot("stats");
    await page.getByText(strings.stats.takeTest).scrollIntoViewIfNeeded();
    await captureScreenshot("stats-charts");

    await advanceDays(page, 1);
    await clickTab(page, common.tabs.Learn);
    await page.getByText(learn.today.startReview).waitFor();
    await captureScreenshot("learn-due");
});

defineScenario("study edge states", async ({ page, strings, openApp, captureScreenshot }) => {
    const { common, learn } = strings;
    await openApp({ settings: { studyDirection: "sk-en" } });
    await clickTab(page, common.tabs.Learn);
    await page.getByRole("button", { name: learn.activities.test.invitation }).click();
    await page.getByRole("radio", { name: learn.sources.options.favorites }).click();
    for (const name of Object.values(learn.test.types)) {
        await page.getByRole("checkbox", { name }).click();
    }
    await page.getByText(learn.test.shortSource).scrollIntoViewIfNeeded();
    await captureScreenshot("test-setup-invalid");
    await clickButton(page, common.actions.back);

    await clickButton(page, learn.today.new.action);
    await page.getByRole("radio", { name: learn.sources.options.favorites }).click();
    await clickButton(page, learn.flashCards.start);
    await page.getByText(learn.tooFewWords.flashCards).waitFor();
    await captureScreenshot("flash-empty");
    await clickButton(page, learn.tooFewWords.changeSource);
    await page.getByRole("radio", { name: learn.sources.options.important }).click();
    await clickButton(page, learn.flashCards.start);
    await page.getByTestId("flash-card").waitFor();
    await captureScreenshot("flash-front-reversed");
    await clickButton(page, common.actions.close);
    await captureScreenshot("flash-leave-confirmation");
    await page.keyboard.press("Escape");
    for (let position = 1; position <= DEFAULT_ROUND_SIZE; position++) {
        await clickButton(page, learn.flashCards.showAnswer);
        await clickButton(page, learn.flashCards.known);
    }
    await page.getByText(learn.result.headings.perfect).waitFor();
    await captureScreenshot("flash-summary-perfect");

    await openApp({ path: "/?sample=heavy" });
    await clickTab(page, common.tabs.Stats);
    await page.getByText(strings.stats.takeTest).waitFor();
    await captureScreenshot("stats-heavy");
});
