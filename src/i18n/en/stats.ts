export default {
    tiles: {
        lookups: "Lookups, 30 days",
        favorites: "Favorites",
        knownWords: "Words known",
        testAverage: "Test average",
    },
    percent: "{{value}}%",
    lookupsPerDay: "Lookups per day",
    favoritesPerWeek: "Favorites added per week",
    noLookups: "Look up a word to start this chart.",
    noFavorites: "Star a word to start this chart.",
    axisDatePattern: "d MMM",
    recentTests: "Recent tests",
    takeTest: "Take your first test",
    empty: {
        title: "Nothing to count yet",
        message: "Look up a few words or finish a test, and your progress will show here.",
        action: "Look up a word",
    },
};
