import { DEFAULT_ROUND_SIZE } from "@/models/flash-card";

import { captureLoadStates } from "../support/load-states";
import { defineScenario } from "../support/screenshot-scenario";
import { advanceDays, dragFlashCard, openIdleApp, selectFiveQuestions } from "../support/study";

defineScenario("multiple-choice test", async (scenario) => {
    const { page, strings, captureScreenshot } = scenario;
    const { common, learn } = strings;
    const clickButton = (name: string) => page.getByRole("button", { name, exact: true }).click();
    await openIdleApp(scenario);
    await captureLoadStates(scenario, "stats", () => page.getByRole("tab", { name: common.tabs.Stats }).click());
    await page.getByText(strings.stats.empty.title).waitFor();
    await captureScreenshot("stats-empty");
    await captureLoadStates(scenario, "learn", () => page.getByRole("tab", { name: common.tabs.Learn }).click());
    await page.getByText(learn.today.new.title).waitFor();
    await captureScreenshot("learn-new");
    await page.getByRole("button", { name: learn.direction.label }).click();
    await captureScreenshot("learn-direction");
    await page.keyboard.press("Escape");

    await page.getByRole("button", { name: learn.activities.test.invitation }).click();
    await page.getByRole("radio", { name: learn.sources.options.history }).click();
    await clickButton(learn.test.start);
    await captureScreenshot("test-too-few-words");
    await clickButton(learn.tooFewWords.changeSource);
    await page.getByRole("radio", { name: learn.sources.options.important }).click();
    await captureScreenshot("test-setup");

    await selectFiveQuestions(page, strings.settings.slider.decrease.replace("{{label}}", learn.test.countLabel));
    await captureScreenshot("test-setup-count");
    await captureLoadStates(scenario, "test", () => clickButton(learn.test.start));
    await page.getByTestId("question-prompt").waitFor();
    await captureScreenshot("test-question");
    for (const type of ["meaning", "synonym", "antonym", "grammar"]) {
        await page.getByTestId("answer-option").first().click();
        await captureScreenshot(`test-answer-${type}`);
        await clickButton(common.actions.next);
    }
    await page.getByTestId("answer-option").first().click();
    await clickButton(learn.question.finish);
    await page.getByText(learn.result.maxScore).waitFor();
    await captureScreenshot("test-result");
    await clickButton(common.actions.done);

    await page.getByRole("tab", { name: common.tabs.Stats }).click();
    await page.getByText(learn.sources.options.important).scrollIntoViewIfNeeded();
    await captureScreenshot("stats-recent-tests");
});

defineScenario("flash cards and stats", async (scenario) => {
    const { page, strings, openApp, captureScreenshot } = scenario;
    const { common, learn } = strings;
    const clickButton = (name: string) => page.getByRole("button", { name, exact: true }).click();
    await openApp({ path: "/?sample=typical" });
    await page.getByRole("tab", { name: common.tabs.Learn }).click();
    await clickButton(learn.today.new.action);
    await page.getByRole("radio", { name: learn.sources.options.important }).click();
    await captureScreenshot("flash-setup");

    await page.getByRole("radio", { name: "5", exact: true }).click();
    await captureLoadStates(scenario, "flash", () => clickButton(learn.flashCards.start));
    await page.getByTestId("flash-card").waitFor();
    await captureScreenshot("flash-front");
    await page.getByTestId("flash-card").click();
    await captureScreenshot("flash-back");
    await dragFlashCard(page, 140);
    await captureScreenshot("flash-swipe");
    await page.mouse.up();
    for (const rating of ["unknown", "known", "unknown", "known"] as const) {
        await clickButton(learn.flashCards.showAnswer);
        await clickButton(learn.flashCards[rating]);
    }
    await page.getByText(learn.result.maxScore).waitFor();
    await captureScreenshot("flash-summary");
    await clickButton(common.actions.done);
    await captureScreenshot("learn-done");

    await page.getByRole("tab", { name: common.tabs.Stats }).click();
    await page.getByText(strings.stats.takeTest).waitFor();
    await captureScreenshot("stats");
    await page.getByText(strings.stats.takeTest).scrollIntoViewIfNeeded();
    await captureScreenshot("stats-charts");

    await advanceDays(page, 1);
    await page.getByRole("tab", { name: common.tabs.Learn }).click();
    await page.getByText(learn.today.startReview).waitFor();
    await captureScreenshot("learn-due");
});

defineScenario("study edge states", async ({ page, strings, openApp, captureScreenshot }) => {
    const { common, learn } = strings;
    const clickButton = (name: string) => page.getByRole("button", { name, exact: true }).click();
    await openApp({ settings: { studyDirection: "sk-en" } });
    await page.getByRole("tab", { name: common.tabs.Learn }).click();
    await page.getByRole("button", { name: learn.activities.test.invitation }).click();
    await page.getByRole("radio", { name: learn.sources.options.favorites }).click();
    for (const name of Object.values(learn.test.types)) {
        await page.getByRole("checkbox", { name }).click();
    }
    await page.getByText(learn.test.shortSource).scrollIntoViewIfNeeded();
    await captureScreenshot("test-setup-invalid");
    await clickButton(common.actions.back);

    await clickButton(learn.today.new.action);
    await page.getByRole("radio", { name: learn.sources.options.favorites }).click();
    await clickButton(learn.flashCards.start);
    await page.getByText(learn.tooFewWords.flashCards).waitFor();
    await captureScreenshot("flash-empty");
    await clickButton(learn.tooFewWords.changeSource);
    await page.getByRole("radio", { name: learn.sources.options.important }).click();
    await clickButton(learn.flashCards.start);
    await page.getByTestId("flash-card").waitFor();
    await captureScreenshot("flash-front-reversed");
    await clickButton(common.actions.close);
    await captureScreenshot("flash-leave-confirmation");
    await page.keyboard.press("Escape");
    for (let position = 1; position <= DEFAULT_ROUND_SIZE; position++) {
        await clickButton(learn.flashCards.showAnswer);
        await clickButton(learn.flashCards.known);
    }
    await page.getByText(learn.result.headings.perfect).waitFor();
    await captureScreenshot("flash-summary-perfect");

    await openApp({ path: "/?sample=heavy" });
    await page.getByRole("tab", { name: common.tabs.Stats }).click();
    await page.getByText(strings.stats.takeTest).waitFor();
    await captureScreenshot("stats-heavy");
});
