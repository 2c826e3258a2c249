/** The 5×5 board of one seed. It depends on data/games/word-grid-seed-words.txt, but not on the lexicon. */
export const SAMPLE_BOARD = {
    seed: 399,
    rows: ["oesac", "tetts", "sfrnd", "osaew", "lwtol"],
    paths: { cat: [4, 3, 8], tree: [8, 12, 6, 1], trees: [8, 12, 6, 1, 2], frn: [11, 12, 13] },
};
