import type { Language } from "@/models/language";
import type { Speech } from "@/services/speech";

export type FakeSpeech = Speech & {
    installedLanguages: Language[];
    utterances: { text: string; lang: Language }[];
    voiceSettingsOpenCount: number;
};

/** Creates a silent speech engine with both voices installed. */
export function createFakeSpeech(): FakeSpeech {
    const fake: FakeSpeech = {
        installedLanguages: ["en", "sk"],
        utterances: [],
        voiceSettingsOpenCount: 0,
        async speak(text, lang) {
            if (!fake.installedLanguages.includes(lang)) {
                return "noVoice";
            }
            fake.utterances.push({ text, lang });
            return "started";
        },
        async openVoiceSettings() {
            fake.voiceSettingsOpenCount += 1;
        },
    };
    return fake;
}
