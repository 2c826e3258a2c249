import { requireNativeModule } from "expo";

import type { Language } from "@/models/language";
import { nativePackages } from "@/services/native-packages";

export type Speech = {
    /** Interrupts any current utterance. Never falls back to the voice of another language. */
    speak(text: string, lang: Language): Promise<"started" | "noVoice">;
    /** Opens the system screen on which voices are installed. */
    openVoiceSettings(): Promise<void>;
};

type SpeechModule = {
    /** Resolves to whether an engine started. A broken engine never settles it. */
    startEngine(): Promise<boolean>;
    releaseEngine(): Promise<void>;
    /** Resolves to false when no voice for `languageTag` is installed. */
    speak(text: string, languageTag: string): Promise<boolean>;
};

const ENGINE_TIMEOUT_MS = 5_000;

// The dictionary's IPA is American, so that voice is preferred.
const LANGUAGE_TAGS: Record<Language, string[]> = { en: ["en-US", "en-GB", "en"], sk: ["sk-SK"] };

/** Creates the service of modules/speech. The engine starts with the first utterance. */
export function createSpeech(): Speech {
    const nativeModule = requireNativeModule<SpeechModule>("Speech");
    const { sendIntent } = nativePackages.loadLinking();
    let engineStart: Promise<boolean> | null = null;

    function startEngine(): Promise<boolean> {
        return new Promise((resolve) => {
            const timer = setTimeout(() => resolve(false), ENGINE_TIMEOUT_MS);
            void nativeModule
                .startEngine()
                .then(resolve, () => resolve(false))
                .finally(() => clearTimeout(timer));
        });
    }

    async function speakWithFirstVoice(text: string, lang: Language): Promise<boolean> {
        for (const languageTag of LANGUAGE_TAGS[lang]) {
            if (await nativeModule.speak(text, languageTag)) {
                return true;
            }
        }
        return false;
    }

    async function speak(text: string, lang: Language): Promise<"started" | "noVoice"> {
        const isNewEngine = engineStart === null;
        engineStart ??= startEngine();
        if ((await engineStart) && (await speakWithFirstVoice(text, lang))) {
            return "started";
        }
        engineStart = null;
        await nativeModule.releaseEngine();
        // An older engine may have lost its connection, or may predate the installation of the voice.
        return isNewEngine ? "noVoice" : speak(text, lang);
    }

    return {
        speak,
        openVoiceSettings: () => sendIntent("com.android.settings.TTS_SETTINGS"),
    };
}
