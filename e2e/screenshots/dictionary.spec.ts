import { captureLoadStates } from "../support/load-states";
import { defineScenario } from "../support/screenshot-scenario";

defineScenario("search and entries", async ({ page, strings, openApp, captureScreenshot }) => {
    await openApp();
    await page.getByRole("button", { name: strings.word.addFavorite }).waitFor();
    await captureScreenshot("home");

    const searchField = page.getByLabel(strings.dictionary.search.label);
    for (const [name, query] of Object.entries({ suggestions: "had", corrections: "recieve", "no-match": "qzxqzx" })) {
        await searchField.fill(query);
        await captureScreenshot(`home-${name}`);
    }

    const entries = {
        common: "book",
        long: "ran",
        bare: "marigold",
        slovak: "čas",
        negated: "nefajčiť",
        "false-friend": "actual",
    };
    for (const [name, query] of Object.entries(entries)) {
        await searchField.fill(query);
        await searchField.press("Enter");
        await page.getByRole("button", { name: strings.common.actions.share }).waitFor();
        await captureScreenshot(`entry-${name}`);
        await page.getByRole("button", { name: strings.common.actions.back, exact: true }).click();
    }

    await searchField.clear();
    for (const tab of ["history", "favorites", "important", "idioms", "verbs", "prepositions"] as const) {
        await page.getByRole("tab", { name: strings.dictionary.tabs[tab] }).click();
        await captureScreenshot(`home-${tab}`);
    }
    await page.getByRole("button", { name: strings.dictionary.filters.category.allLabel }).click();
    await captureScreenshot("home-filter-sheet");
});

defineScenario("list states and the editor", async (scenario) => {
    const { page, strings, openApp, captureScreenshot } = scenario;
    await openApp();
    await captureLoadStates(scenario, "home", () =>
        page.getByRole("tab", { name: strings.dictionary.tabs.history }).click(),
    );
    await captureScreenshot("home-history-empty");
    await page.getByRole("button", { name: strings.word.addFavorite }).click();
    await page.getByRole("tab", { name: strings.dictionary.tabs.favorites }).click();
    await captureScreenshot("home-favorites-full");

    await page.getByRole("tab", { name: strings.dictionary.tabs.words, exact: true }).click();
    await captureLoadStates(scenario, "entry", () => page.getByTestId("word-list").getByRole("button").first().click());
    await page.getByRole("button", { name: strings.common.actions.back, exact: true }).click();

    await page.getByRole("button", { name: strings.dictionary.addWord }).click();
    await page.getByRole("textbox", { name: strings.editor.fields.headword, exact: true }).fill("brblať");
    await page.getByRole("button", { name: strings.common.actions.save }).click();
    await captureScreenshot("editor-error");
    await page.getByRole("button", { name: strings.common.actions.close }).click();
    await captureScreenshot("editor-discard");
});
