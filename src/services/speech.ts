import { requireNativeModule } from "expo";

import type { Language } from "@/models/language";
import { nativePackages } from "@/services/native-packages";

export type Speech = {
    /** Interrupts any current utterance. Never falls back to the voice of another language. */
    speak(text: string, lang: Language): Promise<"started" | "noVoice">;
    stop(): Promise<void>;
    /** Opens the system screen on which voices are installed. */
    openVoiceSettings(): Promise<void>;
};

type SpeechModule = {
    /** Resolves to false when no engine starts or it has no voice for `languageTag`. */
    speak(text: string, languageTag: string): Promise<boolean>;
    stop(): Promise<void>;
};

// The dictionary's IPA is American, so the voice is too.
const LANGUAGE_TAGS: Record<Language, string> = { en: "en-US", sk: "sk-SK" };

/** Creates the service of modules/speech. */
export function createSpeech(): Speech {
    const nativeModule = requireNativeModule<SpeechModule>("Speech");
    const { sendIntent } = nativePackages.loadLinking();
    return {
        speak: async (text, lang) => ((await nativeModule.speak(text, LANGUAGE_TAGS[lang])) ? "started" : "noVoice"),
        stop: () => nativeModule.stop(),
        openVoiceSettings: () => sendIntent("com.android.settings.TTS_SETTINGS"),
    };
}
