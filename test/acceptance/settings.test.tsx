import { act, screen, waitFor, within } from "@testing-library/react-native";

import { importBackup } from "../support/backup-interactions";
import { getHomeTabLabels, openEntry, pressButton, pressControl } from "../support/interactions";
import { renderApp, restartApp } from "../support/render-app";
import { saveTestEntry } from "../support/save-test-entry";
import { openSettingsScreen, renderSettingsScreen } from "../support/settings-interactions";
import { createTestDevice } from "../support/test-device";

const IDIOMS_FIRST = ["Idioms", "Words", "Important", "History", "Favorites", "Verbs", "Prepositions"];

describe("moving the Idioms tab to the first position", () => {
    // Jest has no layout to drag over, so this reports the drop. e2e/flows/settings.spec.ts performs the gesture.
    test("by dragging shows it first on Home after a restart", async () => {
        const { services } = await renderSettingsScreen("Display");
        await pressButton("Tab order");
        const { onDragEnd } = screen.UNSAFE_getAllByProps({ customHandle: true })[0].props;

        await act(() => onDragEnd({ data: IDIOMS_FIRST.map((label) => label.toLowerCase()) }));
        await restartApp(services);

        expect(getHomeTabLabels()).toEqual(IDIOMS_FIRST);
        expect(await screen.findByTestId("idioms-list")).toBeOnTheScreen();
    });

    test("with its button shows it first on Home after a restart", async () => {
        const { services } = await renderSettingsScreen("Display");
        await pressButton("Tab order");

        for (let position = 4; position >= 1; position -= 1) {
            await pressButton("Move Idioms up");
            await screen.findByLabelText(`Idioms, ${position} of 7`);
        }
        expect(screen.getByRole("button", { name: "Move Idioms up" })).toBeDisabled();
        await restartApp(services);

        expect(getHomeTabLabels()).toEqual(IDIOMS_FIRST);
        expect(await screen.findByTestId("idioms-list")).toBeOnTheScreen();
    });
});

test("importing an exported backup after deleting all data restores favorites, history and user words", async () => {
    const { services, databases } = await createTestDevice();
    await saveTestEntry(databases.user, { lang: "sk", headword: "brblať", meanings: ["grumble"] });
    await renderApp(services);
    await openEntry("house");
    await pressButton("Add to favorites");
    await screen.findByRole("button", { name: "Remove from favorites" });
    await restartApp(services);
    await openSettingsScreen("Backup");

    await pressButton("Export a backup");
    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    await pressButton("Delete all data");
    await pressButton("Delete everything");
    await screen.findByText("Your data was deleted");
    await pressButton("Back");
    await pressControl("tab", "Dictionary");
    await pressControl("tab", "Favorites");
    expect(await screen.findByText("Tap the star on a word")).toBeOnTheScreen();

    await openSettingsScreen("Backup");
    await importBackup(services, services.sharing.sharedFiles[0].content);
    await pressButton("Restore");
    expect(await screen.findByLabelText("Custom words, 1 added")).toBeOnTheScreen();
    await pressButton("Done");
    await pressButton("Back");

    await pressControl("tab", "Dictionary");
    expect(within(await screen.findByTestId("favorites-list")).getByText("house")).toBeOnTheScreen();
    await pressControl("tab", "History");
    expect(within(await screen.findByTestId("history-list")).getByText("house")).toBeOnTheScreen();
    await openSettingsScreen("Custom word list");
    expect(await screen.findByText("brblať")).toBeOnTheScreen();
});
