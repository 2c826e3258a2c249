import { act, screen } from "@testing-library/react-native";

import { pressButton } from "../support/interactions";
import { restartApp } from "../support/render-app";
import { getHomeTabLabels, renderSettingsScreen } from "../support/settings-interactions";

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
