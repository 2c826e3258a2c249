export const ARTICLE_URL = "https://example.com/night-train";
export const ARTICLE_TITLE = "The Night Train";

/** Includes a phrasal verb, an idiom, ambiguous words, a misspelling and a negated Slovak verb. */
export const ARTICLE_PARAGRAPHS = [
    "After two hours on the cold platform, most passengers would have given up and gone home.",
    "I had a book, so I stayed. At midnight we saw the lights, and a reluctant conductor broke the ice with a joke. His note promised that we would recieve a refund.",
    "Vlak prešiel cez starý most. Na dverách visel nápis: Prosíme nefajčiť.",
];
