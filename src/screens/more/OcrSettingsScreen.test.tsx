import { readSettings } from "@/storage/settings/settings-storage";

import { pressControl } from "../../../test/support/interactions";
import { renderSettingsScreen } from "../../../test/support/settings-interactions";

test("the detail level and the toast switch are stored", async () => {
    const { services } = await renderSettingsScreen("Camera (OCR)");

    await pressControl("radio", "Line");
    await pressControl("switch", "Confirm each scan");

    expect(await readSettings(services.keyValueStore)).toMatchObject({ ocrDetail: "line", ocrToast: false });
});
