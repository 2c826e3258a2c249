import { screen } from "@testing-library/react-native";

import { SAMPLE_SUBTITLES } from "../../dev/fakes/sample-subtitles";
import { openFile } from "../support/file-translator";
import { createTestDevice, renderApp } from "../support/render-app";

test("refuses a subtitle file over 2 MB without reading it", async () => {
    const { services } = await createTestDevice();
    await renderApp(services);

    await openFile(services, "film.srt", SAMPLE_SUBTITLES.padEnd(2_097_153, "\n"));

    expect(await screen.findByText("File too large")).toBeOnTheScreen();
    expect(services.filePicker.readCount).toBe(0);
});
