import type { PartOfSpeech } from "@/models/part-of-speech";

/** A word of a phrase that may stand in any of its forms. */
type InflectedElement = { lemma: string; pos: PartOfSpeech };

/** One word order of a phrase. A string is a literal word or the name of a slot. */
export type Pattern = (string | InflectedElement)[];
