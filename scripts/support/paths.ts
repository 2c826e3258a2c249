import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
export const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, "data");
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets/generated");
export const DICTIONARY_FILE_NAME = "dictionary.db";
export const MANIFEST_FILE_NAME = "dictionary.json";
