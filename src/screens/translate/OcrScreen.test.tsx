import { screen, within } from "@testing-library/react-native";

import type { Settings } from "@/models/settings";

import { layOutText } from "../../../dev/fakes/sample-page";
import { performAccessibilityAction, pressButton, pressControl } from "../../../test/support/interactions";
import { renderApp } from "../../../test/support/render-app";
import { createTestDevice } from "../../../test/support/test-device";

async function openScreen(settings?: Partial<Settings>) {
    const { services } = await createTestDevice(settings);
    services.ocr.blocks = layOutText("She gave\nup the house.");
    await renderApp(services);
    await pressButton("Scan text with the camera");
    return services;
}

async function scanGalleryImage() {
    await pressButton("Choose from gallery");
    await pressButton("Read text");
}

test("a tapped word of a photo opens its phrase in the sheet, and from there its entry", async () => {
    const services = await openScreen();

    for (const buttonName of ["Allow camera", "Take photo", "Read text", "gave"]) {
        await pressButton(buttonName);
    }
    const sheet = within(await screen.findByTestId("instant-window"));
    expect(sheet.getByRole("heading", { name: "give up" })).toBeOnTheScreen();
    await pressButton("Open in app");

    expect(await screen.findByRole("button", { name: "Edit" })).toBeOnTheScreen();
    expect(services.instantWindow.openedUrls).toEqual([]);
});

test("line detail selects a whole line", async () => {
    await openScreen();
    await scanGalleryImage();

    await pressControl("radio", "Line");
    await pressButton("up the house.");

    expect(within(await screen.findByTestId("instant-sentence")).getAllByRole("button")).toHaveLength(3);
});

test.each([
    [true, 1],
    [false, 0],
])("with ocrToast %s, shows %i confirmation", async (ocrToast, expectedCount) => {
    await openScreen({ ocrToast });

    await scanGalleryImage();
    await screen.findByTestId("text-regions");

    expect(screen.queryAllByText("5 words recognized")).toHaveLength(expectedCount);
});

test("passes all text to the File Translator", async () => {
    await openScreen();
    await scanGalleryImage();

    await pressButton("Gloss all text");

    expect(await screen.findByText("She gave up the house.")).toBeOnTheScreen();
});

test("keeps a crop made by accessibility action after Back from the result", async () => {
    const services = await openScreen();
    await pressButton("Choose from gallery");

    const corner = await screen.findByLabelText("Top left corner");
    await performAccessibilityAction(corner, "decrement");
    await pressButton("Read text");
    await screen.findByTestId("text-regions");
    await pressButton("Back");
    await pressButton("Read text");
    await screen.findByTestId("text-regions");

    const expectedBox = { x: 60, y: 80, width: 1140, height: 1520 };
    expect(services.camera.cropBoxes).toEqual([expectedBox, expectedBox]);
});

test("asks again after a denial, and links to system settings once the permission is blocked", async () => {
    const services = await openScreen();

    services.camera.permissionResponse = "denied";
    await pressButton("Allow camera");
    await screen.findByText("Slovko can’t use the camera");
    services.camera.permissionResponse = "blocked";
    await pressButton("Allow camera");
    await pressButton("Open settings");

    expect(services.linking.appSettingsOpenCount).toBe(1);
});

test("restarts a camera that failed", async () => {
    const services = await openScreen();
    services.camera.shouldFail = true;
    await pressButton("Allow camera");
    await screen.findByText("The camera didn’t start");

    services.camera.shouldFail = false;
    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("keeps the photo when recognition fails", async () => {
    const services = await openScreen();
    services.ocr.shouldFail = true;

    await scanGalleryImage();

    expect(await screen.findByText(/Couldn’t read the photo/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Read text" })).toBeEnabled();
});

test("says when a photo has no text", async () => {
    const services = await openScreen();
    services.ocr.blocks = [];

    await scanGalleryImage();

    expect(await screen.findByText("No text found")).toBeOnTheScreen();
});
