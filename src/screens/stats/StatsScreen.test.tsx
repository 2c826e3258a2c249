import { fireEventAsync, screen } from "@testing-library/react-native";

import { openEntry, pressButton } from "../../../test/support/interactions";
import { renderApp } from "../../../test/support/render-app";
import { createTestDevice } from "../../../test/support/test-device";

test("the statistics replace the empty state after the first lookup", async () => {
    const { services } = await createTestDevice();
    await renderApp(services);
    await fireEventAsync.press(screen.getByLabelText("Stats"));
    await pressButton("Look up a word");
    await openEntry("house");
    await pressButton("Back");

    await fireEventAsync.press(screen.getByLabelText("Stats"));

    expect(await screen.findByLabelText("Lookups, 30 days: 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("Lookups per day; Today: 1")).toBeOnTheScreen();
    expect(screen.getByText("Star a word to start this chart.")).toBeOnTheScreen();
});
