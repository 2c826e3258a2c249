import { expect, type Page } from "@playwright/test";
import { createInstance } from "i18next";

import sk from "@/i18n/sk/namespaces";

import { clickButton, clickTab } from "../support/controls";
import { openApp, test } from "../support/fixtures";
import { pickFile } from "../support/pick-file";
import { selectFiveQuestions } from "../support/study";

/** Words as they stand in a news article, each with its expected first suggestion. */
const ARTICLE_WORDS = [
    { spelling: "soared", headword: "soar", meaning: "prudko stúpať" },
    { spelling: "redundancies", headword: "redundancy", meaning: "prepustenie" },
    { spelling: "charges", headword: "charge", meaning: "poplatok, obvinenie" },
    { spelling: "risen", headword: "rise", meaning: "stúpať" },
    { spelling: "fined", headword: "fine", meaning: "pokutovať" },
];
const CUES = [
    "- Where were you on Friday, Jack?\r\n- At the hearing.",
    "<i>Somebody tipped them off.</i>",
    "Nick's taking bribes.\r\nIt's just a hunch.",
    "{\\an8}- We've got no leads, Grace.",
];
const HARD_WORDS = ["hearing", "tip off", "bribe", "hunch", "lead"];
/** On days 2 to 4: the two unknown cards, none, and the three known cards. */
const DUE_COUNTS = [2, 0, 3];

const i18n = createInstance({ lng: "sk", resources: { sk }, initAsync: false });
void i18n.init();
const t = i18n.getFixedT("sk", ["learn", "common", "dictionary", "fileTranslator", "settings", "stats"]);

test.use({ viewport: { width: 360, height: 640 }, locale: "sk-SK", timezoneId: "Europe/Bratislava" });

/** Restarts the app on a day of a week in which daylight saving time begins. */
async function openAppOnDay(page: Page, dayIndex: number) {
    await page.clock.setSystemTime(Date.UTC(2027, 2, 26 + dayIndex, 18));
    await openApp(page);
}

async function rateCards(page: Page, totalCount: number, knownCount = totalCount) {
    for (let position = 1; position <= totalCount; position++) {
        await page.getByRole("heading", { name: t("position", { position, totalCount }) }).waitFor();
        await clickButton(page, t("flashCards.showAnswer"));
        await expect(page.getByTestId("flash-card")).toContainText(t("flashCards.savedSentence"));
        await clickButton(page, position <= knownCount ? t("flashCards.known") : t("flashCards.unknown"));
    }
    await expect(page.getByText(t("flashCards.knownCount", { knownCount, totalCount }))).toBeVisible();
    await clickButton(page, t("common:actions.done"));
}

/** Answers a test on the favorites with the first options, and returns the expected score. */
async function takeTest(page: Page) {
    await clickButton(page, /^Test,/);
    await page.getByRole("radio", { name: t("sources.options.favorites") }).click();
    await selectFiveQuestions(page, t("settings:slider.decrease", { label: t("test.countLabel") }));
    await clickButton(page, t("test.start"));
    let correctCount = 0;
    for (let position = 1; position <= 5; position++) {
        await page.getByTestId("answer-option").first().click();
        await page.getByRole("button", { name: t("question.correctOption", { option: "" }) }).waitFor();
        const incorrectOption = page.getByRole("button", { name: t("question.incorrectOption", { option: "" }) });
        correctCount += 1 - (await incorrectOption.count());
        await clickButton(page, position < 5 ? t("common:actions.next") : t("question.finish"));
    }
    await clickButton(page, t("common:actions.done"));
    return correctCount * 20;
}

test("a student looks up an article's words, saves an episode's hard words and studies them", async ({ page }) => {
    await test.step("look up the words of an article", async () => {
        await openAppOnDay(page, 0);
        for (const { spelling, headword, meaning } of ARTICLE_WORDS) {
            await page.getByLabel(t("dictionary:search.label")).fill(spelling);
            const firstSuggestion = page.getByTestId("suggestions").getByRole("button").first();
            await expect(firstSuggestion).toHaveAccessibleName(new RegExp(`^${headword}, .*${meaning}`));
            await firstSuggestion.click();
            await page.getByRole("heading", { name: headword, exact: true }).waitFor();
            await clickButton(page, t("common:actions.back"));
        }
        await page.getByLabel(t("dictionary:search.label")).clear();
        await clickTab(page, t("dictionary:tabs.history"));
        await expect(page.getByTestId("history-list")).toContainText(/fine.*rise.*charge.*redundancy.*soar/);
    });

    await test.step("save the hard words of an episode, without its names", async () => {
        const subtitles = CUES.map(
            (cue, index) => `${index + 1}\r\n00:00:0${index},000 --> 00:00:0${index},900\r\n${cue}`,
        );
        await clickTab(page, t("common:tabs.Translate"));
        await pickFile(
            page,
            t("fileTranslator:sources.file.label"),
            "episode.srt",
            `\ufeff${subtitles.join("\r\n\r\n")}`,
        );
        await expect(page.getByRole("link", { name: /^hearing: .*pojednávanie/ })).toBeVisible();
        await clickTab(page, t("fileTranslator:views.vocabulary", { count: 5 }));
        await expect(page.getByTestId("vocabulary-list")).toContainText(new RegExp(HARD_WORDS.join(".*")));
        await clickButton(page, t("fileTranslator:vocabulary.addAll", { count: 5 }));
        await clickButton(page, t("fileTranslator:vocabulary.confirm"));
        await expect(page.getByText(t("fileTranslator:vocabulary.added", { count: 5 }))).toBeVisible();
        await clickButton(page, t("common:actions.back"));
    });

    await test.step("learn them", async () => {
        await clickTab(page, t("common:tabs.Learn"));
        await clickButton(page, t("today.new.action"));
        await clickButton(page, t("flashCards.start"));
        await rateCards(page, HARD_WORDS.length, 3);
    });

    let expectedScore;
    for (const [index, count] of DUE_COUNTS.entries()) {
        await test.step(`review, or else take a test, on day ${index + 2}`, async () => {
            await openAppOnDay(page, index + 1);
            await clickTab(page, t("common:tabs.Learn"));
            if (count > 0) {
                await expect(page.getByText(t("today.dueWords", { count }))).toBeVisible();
                await clickButton(page, t("today.startReview"));
                await rateCards(page, count);
            } else {
                await expect(page.getByText(t("today.open.title"))).toBeVisible();
                expectedScore = await takeTest(page);
            }
            await expect(page.getByText(t("today.streak", { count: index + 2 }))).toBeVisible();
        });
    }

    await test.step("keep the totals but not the streak on day 7", async () => {
        await openAppOnDay(page, 6);
        await clickTab(page, t("common:tabs.Learn"));
        await expect(page.getByText(t("activities.flashCards.progress", { count: 5 }))).toBeVisible();
        await expect(page.getByText(t("today.streak", { count: 4 }))).toBeHidden();
        await clickTab(page, t("common:tabs.Stats"));
        await expect(page.getByLabel(`${t("stats:tiles.lookups")}: 5`)).toBeVisible();
        await expect(page.getByLabel(`${t("stats:tiles.favorites")}: 5`)).toBeVisible();
        await expect(page.getByLabel(`${t("stats:tiles.knownWords")}: 5`)).toBeVisible();
        await expect(page.getByLabel(`${t("stats:tiles.testAverage")}: ${expectedScore} %`)).toBeVisible();
    });
});
