import type { Tag } from "@/domain/glossing/english-tags";
import { createWordSet } from "@/utils/collections";

/** First names and surnames that are spelled like a word, and are commoner than it when capitalized. */
const LIKELY_NAMES = createWordSet(
    "Abbey Abbot Ace Amber Angel Archer Baker Barber Belle Berry Bill Bob Bobby Bonnie Booth Brandy Brook Brooks",
    "Buck Bud Bush Buster Butler Carol Carpenter Chad Chambers Cherry Chuck Cliff Colt Crane Daisy Dale Daphne Dawn",
    "Dean Derrick Dick Doe Dolly Dot Drake Drew Earl Fanny Felicity Fern Finch Fisher Flint Flora Ford Foster Fox",
    "Frank Gale Glen Gore Grace Grant Graves Griffin Hale Hardy Hazel Heath Heather Hector Herb Holly Hood Hopper",
    "Hunter Iris Ivy Jack Jade Jasmine Jasper Jay Khan Kirk Kit Kitty Lance Laurel Lily Lynch Mac Mack Marina Mark",
    "Marsh Mason Matt Max Melody Miller Mills Misty Newton Nick Norm Pat Patty Pearl Peg Penny Pierce Pike Piper",
    "Poppy Porter Potter Randy Raven Ray Reed Rob Robin Rocky Rod Roger Rose Rosemary Ruby Rusty Sally Sanders",
    "Sandy Scarlet Shepherd Sherry Smith Sonny Spike Stark Stern Sue Tanner Teddy Trump Victor Viola Violet Wade",
    "Walker Wally Ward Warren Watt Watts Weaver Willow Willy Woody",
);
/** Names that are spelled like a word that often starts a sentence. */
const AMBIGUOUS_NAMES = createWordSet(
    "Ash Basil Bell Bond Bridges Brown Burns Candy Chase Chip Clay Cook Crystal Faith Frost Gates Gene Ginger Gray",
    "Grey Hunt Joy Miles Moss Olive Pepper Price Rice Sparks Stone Swift Wells Wood Woods",
);
const SPEAKER_LABELS = new Set(Array.from(LIKELY_NAMES, (name) => name.toUpperCase()));
const CLITIC = /['’](s|d|ll)$/;

const TAGS_AFTER_NAME: Tag[] = ["name", "pastVerb"];
const TAGS_AFTER_WORD: Tag[] = ["article", "object", "demonstrative", "det", "noun", "adj", "of"];

/** Tests whether `text` is spelled and capitalized like a common name. */
export function hasNameSpelling(text: string): boolean {
    const name = text.replace(CLITIC, "");
    return LIKELY_NAMES.has(name) || AMBIGUOUS_NAMES.has(name);
}

/** Tests whether the token `text`, at `index` in its clause and before a token with `nextTag`, names a person. */
export function isPersonalName(text: string, index: number, nextTag: Tag): boolean {
    if (index > 0) {
        return hasNameSpelling(text);
    }
    // The first word of a clause is capitalized anyway: "Mark the page", "Stone walls".
    if (AMBIGUOUS_NAMES.has(text)) {
        return TAGS_AFTER_NAME.includes(nextTag);
    }
    return SPEAKER_LABELS.has(text)
        ? nextTag === "boundary"
        : hasNameSpelling(text) && !TAGS_AFTER_WORD.includes(nextTag);
}
