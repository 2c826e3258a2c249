import type { Page } from "@playwright/test";

import type { FakeServices } from "../../dev/fakes/create-fake-services";
import { clickTab, getButton } from "../support/controls";
import { setDatabaseMode } from "../support/database-failures";
import { configureFake } from "../support/fake-services";
import { captureLoadStates } from "../support/load-states";
import { defineScenario } from "../support/screenshot-scenario";

declare const fakeServices: FakeServices;

const SEARCH_QUERIES = {
    suggestions: "had",
    corrections: "recieve",
    "no-match": "qzxqzx",
    "too-long": "long text ".repeat(25),
};
const ENTRY_QUERIES = {
    common: "book",
    long: "ran",
    bare: "marigold",
    slovak: "čas",
    negated: "nefajčiť",
    "false-friend": "actual",
    heteronym: "estimate",
    "heteronym-senses": "row",
    "long-word": "internationalization",
    idiom: "kick the bucket",
};

function clickLastButton(page: Page, name: string) {
    return getButton(page, name).last().click();
}

function openDeepLink(page: Page, path: string) {
    return page.evaluate((url) => fakeServices.linking.receiveUrl(url), `slovko://${path}`);
}

defineScenario("search and entries", async ({ page, strings, openApp, captureScreenshot }) => {
    await openApp();
    await page.getByRole("button", { name: strings.word.addFavorite }).waitFor();
    await captureScreenshot("home");

    const searchField = page.getByLabel(strings.dictionary.search.label);
    for (const [name, query] of Object.entries(SEARCH_QUERIES)) {
        await searchField.fill(query);
        await captureScreenshot(`home-${name}`);
    }

    for (const [name, query] of Object.entries(ENTRY_QUERIES)) {
        await searchField.fill(query);
        await searchField.press("Enter");
        await page.getByRole("button", { name: strings.common.actions.share }).waitFor();
        await captureScreenshot(`entry-${name}`);
        await clickLastButton(page, strings.common.actions.back);
    }

    await searchField.clear();
    for (const tab of ["history", "favorites", "important", "idioms", "verbs", "prepositions"] as const) {
        await clickTab(page, strings.dictionary.tabs[tab]);
        await captureScreenshot(`home-${tab}`);
    }
    await page.getByRole("button", { name: strings.dictionary.filters.category.allLabel }).click();
    await captureScreenshot("home-filter-sheet");
});

defineScenario("list and entry states", async (scenario) => {
    const { page, strings, openApp, captureScreenshot } = scenario;
    const { tabs, filters, categories, search } = strings.dictionary;
    await openApp();
    await captureLoadStates(scenario, "home", () => clickTab(page, tabs.history));
    await captureScreenshot("home-history-empty");
    await clickLastButton(page, strings.word.addFavorite);
    await clickTab(page, tabs.favorites);
    await captureScreenshot("home-favorites-full");
    await page.getByLabel(search.label).fill("marigold");
    await captureScreenshot("home-list-no-match");
    await page.getByLabel(search.label).clear();

    await clickTab(page, tabs.important);
    await page.getByRole("button", { name: filters.topic.allLabel }).click();
    await page.getByRole("radio", { name: categories.law }).click();
    await page.getByRole("button", { name: filters.level.allLabel }).click();
    await page.getByRole("radio", { name: "A1" }).click();
    await captureScreenshot("home-filter-empty");

    await captureLoadStates(scenario, "entry", () => openDeepLink(page, "word/en/big"));
    await page.getByRole("link", { name: /, / }).first().click();
    await captureScreenshot("entry-translations");
    await page.keyboard.press("Escape");
    await page.getByRole("heading", { name: strings.word.phrases }).scrollIntoViewIfNeeded();
    await captureScreenshot("entry-end");

    await openDeepLink(page, "word/en/qzxqzx");
    await page.getByRole("heading", { name: strings.word.missing.title }).waitFor();
    await captureScreenshot("entry-missing");

    await openDeepLink(page, "word/en/color");
    await configureFake(page, "speech", { installedLanguages: [] });
    await clickLastButton(page, strings.word.speech.label.replace("{{headword}}", "color"));
    await captureScreenshot("entry-no-voice");
});

defineScenario("word editor", async (scenario) => {
    const { page, strings, openApp, captureScreenshot } = scenario;
    const { actions } = strings.common;
    const { fields, merge, removeButton } = strings.editor;
    const getField = (name: string) => page.getByRole("textbox", { name, exact: true });
    await openApp();
    await captureLoadStates(scenario, "editor", () => clickLastButton(page, strings.dictionary.addWord));
    await getField(fields.headword).waitFor();
    await captureScreenshot("editor-empty");
    await getField(fields.headword).fill("book");
    await clickLastButton(page, actions.save);
    await captureScreenshot("editor-invalid");
    await page.getByRole("button", { name: fields.pos }).click();
    await captureScreenshot("editor-parts-of-speech");
    await page.keyboard.press("Escape");

    await getField(fields.meanings).fill("bichľa");
    await clickLastButton(page, actions.save);
    await captureScreenshot("editor-merge");
    await clickLastButton(page, merge.confirmLabel);
    await page.getByText(strings.word.sources.override).waitFor();
    await captureScreenshot("entry-edited");

    await clickLastButton(page, actions.edit);
    await captureScreenshot("entry-edit-sheet");
    await page.getByRole("radio", { name: strings.word.partsOfSpeech.noun }).click();
    await captureScreenshot("editor-full");
    await clickLastButton(page, removeButton.override);
    await captureScreenshot("editor-reset");
    await clickLastButton(page, actions.cancel);

    await getField(fields.antonyms).fill("e-book");
    await clickLastButton(page, actions.close);
    await captureScreenshot("editor-discard");
    await page.keyboard.press("Escape");
    await setDatabaseMode(page, "failing");
    await clickLastButton(page, actions.save);
    await captureScreenshot("editor-save-failed");
});
