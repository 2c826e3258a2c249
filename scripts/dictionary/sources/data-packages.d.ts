declare module "popular-english-words/words.js" {
    export const words: string[];
}

declare module "wink-lexicon/src/*" {
    const valuesByWord: Record<string, string>;
    export default valuesByWord;
}
