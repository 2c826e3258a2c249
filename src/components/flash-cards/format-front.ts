import type { FlashCard } from "@/models/flash-card";

/** Returns the text on the front of a card: its headword, or its main meanings if the card is reversed. */
export function formatFront({ frontLang, lang, headword, entries }: FlashCard): string {
    return frontLang === lang ? headword : entries[0].meanings.join(", ");
}
