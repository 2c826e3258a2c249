import type { Question } from "@/models/question";

/** Returns the prompt as it is shown, with a gap where a preposition is asked for. */
export function formatPrompt({ kind, prompt }: Question): string {
    return kind === "preposition" ? `${prompt.text} …` : prompt.text;
}
