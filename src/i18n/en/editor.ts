export default {
    addTitle: "New word",
    editTitle: "Edit word",
    meaningsHint: { en: "In English, one on each line", sk: "In Slovak, one on each line" },
    listHint: "Optional, one on each line",
    fields: {
        headword: "Word",
        lang: "Language",
        pos: "Part of speech",
        meanings: "Meanings",
        synonyms: "Synonyms",
        antonyms: "Antonyms",
        examples: "Examples",
    },
    errors: {
        headwordMissing: "Enter a word.",
        headwordTooLong: "A word can have at most {{maxHeadwordLength}} characters.",
        meaningMissing: "Add at least one meaning.",
        listItemTooLong: "Each line can have at most {{maxItemLength}} characters.",
    },
    merge: {
        title: "Merge the entries?",
        message: "“{{headword}}” already exists with this language and part of speech. Your lines will be added to it.",
        confirmLabel: "Merge",
    },
    removeButton: { user: "Delete this entry", override: "Reset to the original" },
    remove: {
        user: { title: "Delete “{{headword}}”?", message: "This can’t be undone.", confirmLabel: "Delete" },
        override: {
            title: "Reset “{{headword}}”?",
            message: "The dictionary’s own entry replaces your changes.",
            confirmLabel: "Reset",
        },
    },
};
