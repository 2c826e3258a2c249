import type { WordLinkTarget } from "@/domain/links/deep-link";
import type { WordKey } from "@/models/word";

/** Leaves the Instant Window for the entry of `word`, or for the editor that adds it. */
export type OpenInAppHandler = (target: WordLinkTarget, word: WordKey) => void;
