export default {
    favorite: "Favorite",
    saved: "Saved",
    openInApp: "Open in app",
    openFailed: "Couldn’t open Slovko. Try again.",
    alternatives: "Also",
    moreSenses_one: "{{count}} more meaning",
    moreSenses_other: "{{count}} more meanings",
    searchAnother: "Search for another word",
    searchHint: "Type or paste a word, a phrase or a sentence.",
    lookUp: "Look up",
    noMatchHint: "Check the spelling, or search for another word.",
    detectOnline: "Detect language online",
    tooLong: {
        title: "That text is too long",
        message:
            "This window reads up to {{limit, number}} characters. Select less, or paste the text on Slovko’s Translate tab.",
    },
};
