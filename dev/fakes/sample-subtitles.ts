const CUES = [
    ["00:01:12,400 --> 00:01:15,100", "We can't put off the hearing again."],
    ["00:01:15,900 --> 00:01:18,300", "The witness is getting <i>cold feet</i>."],
    ["00:01:19,000 --> 00:01:20,200", "Good morning."],
    ["00:01:21,000 --> 00:01:24,600", "{\\an8}He swore he'd testify."],
    ["00:01:25,000 --> 00:01:27,000", "- Then remind him.\n- Our witness has left the house."],
];

/** Five English cues with a phrasal verb, an idiom and formatting tags. */
export const SAMPLE_SUBTITLES = CUES.map(([timing, text], index) => `${index + 1}\n${timing}\n${text}\n\n`).join("");

/** "Prosíme nefajčiť. Ďakujeme." in Windows-1250. */
export const SAMPLE_WINDOWS_1250_BYTES = Uint8Array.from("Pros\xedme nefaj\xe8i\x9d. \xcfakujeme.\r\n", (character) =>
    character.charCodeAt(0),
);
