import { act, fireEventAsync, screen, waitFor, within } from "@testing-library/react-native";

import * as glossStorage from "@/storage/glossing/gloss-storage";
import { getFavorite } from "@/storage/user/favorite-storage";

import { SAMPLE_SUBTITLES, SAMPLE_WINDOWS_1250_BYTES } from "../../dev/fakes/sample-subtitles";
import { openFile } from "../support/file-translator";
import { enterText, pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";
import { createTestDevice } from "../support/test-device";

let device: Awaited<ReturnType<typeof createTestDevice>>;

beforeEach(async () => {
    device = await createTestDevice();
});

afterEach(() => jest.restoreAllMocks());

async function startWithFile(name: string, content: string | Uint8Array) {
    await renderApp(device.services);
    await openFile(device.services, name, content);
}

function findGloss(name: RegExp) {
    return screen.findByLabelText(name);
}

describe("subtitles", () => {
    beforeEach(async () => {
        await startWithFile("episode.srt", SAMPLE_SUBTITLES);
        await findGloss(/^testify: /);
    });

    test("show their timing, direction and encoding", () => {
        expect(screen.getByText("00:01:12,400 --> 00:01:15,100")).toBeOnTheScreen();
        expect(screen.getByText("English → Slovak\nUTF-8")).toBeOnTheScreen();
    });

    test("gloss easy words only when the switch is off", async () => {
        expect(screen.queryByLabelText(/^house: dom/)).toBeNull();
        await pressControl("switch", "Harder words only");
        expect(await findGloss(/^house: dom/)).toBeOnTheScreen();
    });

    test("open the entry of a tapped word", async () => {
        await fireEventAsync.press(screen.getByText("swore"));
        expect(await screen.findByRole("heading", { name: "swear" })).toBeOnTheScreen();
    });

    test("offer every word of a tapped line as a button", async () => {
        await pressButton("He swore he'd testify.");
        await fireEventAsync.press(await screen.findByLabelText("He"));
        expect(await screen.findByRole("heading", { name: "he" })).toBeOnTheScreen();
    });

    test("open the full entry of a tapped gloss", async () => {
        await pressControl("link", /^testify: /);
        expect(await screen.findByRole("button", { name: "Edit" })).toBeOnTheScreen();
    });

    test("count a repeated word once in the vocabulary", async () => {
        await pressControl("tab", /^Vocabulary/);
        const vocabulary = within(screen.getByTestId("vocabulary-list"));
        const [firstRow] = await vocabulary.findAllByRole("button");
        expect(firstRow).toHaveAccessibleName(/^witness, 2×/);
    });

    test("add the listed vocabulary to the favorites with its sentences", async () => {
        await pressControl("tab", /^Vocabulary/);
        await pressButton(/^Add \d+ words to favorites$/);
        await pressButton("Add");
        await screen.findByText(/words added to favorites$/);

        const { user } = device.databases;
        const favorite = await getFavorite(user, { lang: "en", headword: "testify" });
        expect(favorite?.sentence).toBe("He swore he'd testify.");
        expect(await getFavorite(user, { lang: "en", headword: "house" })).toBeNull();
    });

    test.each([
        ["Text (.txt)", "episode.glossed.txt"],
        ["Subtitles (.srt)", "episode.glossed.srt"],
    ])("are exported as %s", async (label, name) => {
        await pressButton("Export");
        await pressButton(label);
        await waitFor(() =>
            expect(device.services.sharing.sharedFiles).toMatchObject([
                { name, content: expect.stringContaining("testify – ") },
            ]),
        );
    });

    test("report a failed export", async () => {
        device.services.sharing.shouldFail = true;
        await pressButton("Export");
        await pressButton("Text (.txt)");
        expect(await screen.findByText("Couldn’t share. Try again.")).toBeOnTheScreen();
    });
});

test("opens UTF-16 with a byte order mark directly", async () => {
    await startWithFile("episode.srt", Uint8Array.from(Buffer.from(`\ufeff${SAMPLE_SUBTITLES}`, "utf16le")));
    expect(await screen.findByText("English → Slovak\nUTF-16LE")).toBeOnTheScreen();
});

describe("an unreadable file", () => {
    test("opens in the encoding that the user selects", async () => {
        await startWithFile("notice.txt", SAMPLE_WINDOWS_1250_BYTES);
        expect(await screen.findByText("Unreadable file")).toBeOnTheScreen();

        await pressButton(/Windows-1250.*Prosíme nefajčiť/);
        expect(await screen.findByText("Slovak → English\nWINDOWS-1250")).toBeOnTheScreen();
    });

    test("offers no encoding when it is binary", async () => {
        await startWithFile("photo.txt", Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0));
        expect(await screen.findByText("Unreadable file")).toBeOnTheScreen();
        expect(screen.queryByText(/Windows-1250/)).toBeNull();
    });

    test("can be picked again after a failed read", async () => {
        device.services.filePicker.shouldFailReads = true;
        await startWithFile("episode.srt", SAMPLE_SUBTITLES);
        await screen.findByText("Unreadable file");

        device.services.filePicker.shouldFailReads = false;
        await pressButton("Choose another file");
        expect(await findGloss(/^testify: /)).toBeOnTheScreen();
    });
});

describe("glossing in progress", () => {
    const { glossTexts } = glossStorage;

    test("shows the first lines, stops on Cancel and continues to the end", async () => {
        let releaseSecondBatch = () => {};
        const glossTextsSpy = jest
            .spyOn(glossStorage, "glossTexts")
            .mockImplementationOnce(glossTexts)
            .mockImplementationOnce(async (...parameters) => {
                await new Promise<void>((resolve) => (releaseSecondBatch = resolve));
                return glossTexts(...parameters);
            });
        await startWithFile("season.srt", SAMPLE_SUBTITLES.repeat(30));
        await screen.findAllByLabelText(/^testify: /);

        await pressButton("Cancel");
        await act(async () => releaseSecondBatch());
        expect(screen.getByText(/^Stopped at \d+%$/)).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Export" })).toBeDisabled();
        expect(glossTextsSpy).toHaveBeenCalledTimes(2);

        await pressButton("Continue");
        expect(await screen.findByText("Lines 150")).toBeOnTheScreen();
        expect(screen.queryByRole("progressbar")).toBeNull();
    });

    test("can be retried after a database error", async () => {
        jest.spyOn(glossStorage, "glossTexts").mockRejectedValueOnce(new Error("disk I/O error"));
        await startWithFile("episode.srt", SAMPLE_SUBTITLES);
        await pressButton("Try again");
        expect(await findGloss(/^testify: /)).toBeOnTheScreen();
    });
});

describe("online translation", () => {
    async function findLines() {
        return within(await screen.findByTestId("passage-list"));
    }

    test("sends a line only on a tap", async () => {
        const { online } = device.services;
        await startWithFile("note.txt", "Dobré ráno.");
        await findLines();
        expect(online.translationRequests).toEqual([]);

        await pressButton("Translate");
        expect(await screen.findByText("Good morning.")).toBeOnTheScreen();
        expect(online.translationRequests).toEqual([{ text: "Dobré ráno.", from: "sk", to: "en" }]);
    });

    test.each(["slow", "offline", "refusing"] as const)("keeps the glosses when the service is %s", async (mode) => {
        // The query client logs each failed query.
        jest.spyOn(console, "info").mockImplementation();
        Object.assign(device.services.online, { mode, timeoutMs: 0 });
        await startWithFile("note.txt", "They will testify.");
        await findLines();
        await pressButton("Translate");

        expect(await screen.findByText("Offline – try later")).toBeOnTheScreen();
        expect(await findGloss(/^testify: /)).toBeOnTheScreen();
        expect(device.services.online.translationRequests).toHaveLength(1);
    });

    test("is hidden without an endpoint", async () => {
        await renderApp({ ...device.services, online: null });
        await openFile(device.services, "note.txt", "They will testify.");
        expect((await findLines()).queryByText("Translate")).toBeNull();
    });
});

describe("pasted text", () => {
    beforeEach(async () => {
        await renderApp(device.services);
        await pressControl("tab", "Translate");
        await pressButton("Paste text");
    });

    test("is read from the clipboard and glossed", async () => {
        device.services.clipboard.text = "They will testify.";
        await pressButton("Paste from clipboard");
        await pressButton("Show meanings");
        expect(await findGloss(/^testify: /)).toBeOnTheScreen();
    });

    test("must not be blank", async () => {
        await enterText("Text", " \n");
        await pressButton("Show meanings");
        expect(screen.getByText("Paste or type some text first.")).toBeOnTheScreen();
    });

    test("is not discarded without a confirmation", async () => {
        await enterText("Text", "They will testify.");
        await pressButton("Back");
        expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
    });
});
