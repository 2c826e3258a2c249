import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../test/support/interactions";
import { renderApp } from "../../../test/support/render-app";
import { openSettingsScreen, renderSettingsScreen } from "../../../test/support/settings-interactions";
import { createTestDevice } from "../../../test/support/test-device";

test("states the version and that the content is model-written", async () => {
    await renderSettingsScreen("About");

    expect(screen.getByText("Version 1.0.0")).toBeOnTheScreen();
    expect(screen.getByText(/are model-written/)).toBeOnTheScreen();
});

test("states what ML Kit sends to Google", async () => {
    await renderSettingsScreen("About");

    expect(screen.getByText(/sends Google details about your device, an installation ID and usage/)).toBeOnTheScreen();
});

test("a credit opens its license text and its website", async () => {
    const { services } = await renderSettingsScreen("About");

    await pressButton("WordNet 3.1");
    await pressButton("Open website");

    expect(screen.getByText(/WordNet 3\.1 Copyright 2011 by Princeton University/)).toBeOnTheScreen();
    expect(services.linking.openedUrls).toEqual(["https://wordnet.princeton.edu/"]);
});

test("a transitive dependency's license text can be opened", async () => {
    await renderSettingsScreen("About");

    await pressButton("Open-source licenses");
    await pressButton(/^@babel.+runtime$/);

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test.each([true, false])("mentions online translation only if the build has it (%s)", async (hasOnlineService) => {
    const { services } = await createTestDevice();
    await renderApp({ ...services, online: hasOnlineService ? services.online : null });

    await openSettingsScreen("About");

    expect(screen.queryAllByText("Online translation")).toHaveLength(hasOnlineService ? 1 : 0);
});
