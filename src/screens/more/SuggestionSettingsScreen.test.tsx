import { readSettings } from "@/storage/settings/settings-storage";

import { pressButton, pressControl, searchDictionary } from "../../../test/support/interactions";
import { renderSettingsScreen } from "../../../test/support/settings-interactions";

test("the app's maximum limits Home's suggestions at once", async () => {
    await renderSettingsScreen("Suggestions");

    await pressButton("Decrease: Most suggestions in the app");
    await pressButton("Back");
    await pressControl("tab", "Dictionary");

    expect((await searchDictionary("ho")).getAllByRole("button")).toHaveLength(7);
});

test("the Instant Window's settings are stored apart from the app's", async () => {
    const { services } = await renderSettingsScreen("Suggestions");

    await pressButton("Increase: Most suggestions in the Instant Window");
    await pressControl("switch", "Suggest in the Instant Window");

    expect(await readSettings(services.keyValueStore)).toMatchObject({
        suggestApp: { on: true, max: 8 },
        suggestInstant: { on: false, max: 6 },
    });
});
