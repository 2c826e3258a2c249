import { createSpeech } from "@/services/speech";

const mockModule = { startEngine: jest.fn(), releaseEngine: jest.fn(), speak: jest.fn() };

jest.mock("expo", () => ({ requireNativeModule: () => mockModule }));
jest.mock("expo-linking", () => ({}));

function installVoices(languageTags: string[]) {
    mockModule.speak.mockImplementation(async (_text, languageTag) => languageTags.includes(languageTag));
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.resetAllMocks();
    mockModule.startEngine.mockResolvedValue(true);
    installVoices(["en-US", "sk-SK"]);
});

afterEach(() => jest.useRealTimers());

test("starts one engine for several utterances", async () => {
    const speech = createSpeech();
    await Promise.all([speech.speak("house", "en"), speech.speak("dom", "sk")]);
    expect(mockModule.startEngine).toHaveBeenCalledTimes(1);
});

test("uses a British voice when no American one is installed", async () => {
    installVoices(["en-GB"]);
    await expect(createSpeech().speak("house", "en")).resolves.toBe("started");
});

test("does not speak Slovak with an English voice", async () => {
    installVoices(["en-US"]);
    await expect(createSpeech().speak("dom", "sk")).resolves.toBe("noVoice");
});

test("reports no voice when the engine never starts", async () => {
    mockModule.startEngine.mockReturnValue(new Promise(() => undefined));
    const result = createSpeech().speak("dom", "sk");
    await jest.runAllTimersAsync();
    await expect(result).resolves.toBe("noVoice");
});

test("replaces an engine that has lost its connection", async () => {
    const speech = createSpeech();
    await speech.speak("dom", "sk");
    mockModule.speak.mockResolvedValueOnce(false);
    await expect(speech.speak("čas", "sk")).resolves.toBe("started");
    expect(mockModule.startEngine).toHaveBeenCalledTimes(2);
});
