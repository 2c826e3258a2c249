import type { FormKind, MatchedForm } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";

const PARTS_OF_SPEECH_BY_FORM_KIND: Partial<Record<FormKind, PartOfSpeech[]>> = {
    plural: ["noun"],
    possessive: ["noun"],
    present: ["verb"],
    past: ["verb"],
    pastParticiple: ["verb"],
    presentParticiple: ["verb"],
    comparative: ["adj", "adv"],
    superlative: ["adj", "adv"],
};

/** A form that is both a plural and a present tense, such as "books", is indexed under only one of the two kinds. */
function listPartsOfSpeech({ text, kind }: MatchedForm): PartOfSpeech[] | undefined {
    const isAmbiguous = (kind === "plural" || kind === "present") && text.endsWith("s");
    return isAmbiguous ? ["noun", "verb"] : PARTS_OF_SPEECH_BY_FORM_KIND[kind];
}

/** Keeps the `entries` that can have `form`, so that "booked" is not a noun. If none can, all are kept. */
export function filterEntriesByForm<Item extends { pos: PartOfSpeech }>(
    entries: Item[],
    form: MatchedForm | null,
): Item[] {
    const partsOfSpeech = form && listPartsOfSpeech(form);
    const matchingEntries = partsOfSpeech ? entries.filter(({ pos }) => partsOfSpeech.includes(pos)) : entries;
    return matchingEntries.length > 0 ? matchingEntries : entries;
}
