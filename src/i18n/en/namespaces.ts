import backup from "@/i18n/en/backup";
import common from "@/i18n/en/common";
import dictionary from "@/i18n/en/dictionary";
import editor from "@/i18n/en/editor";
import fileTranslator from "@/i18n/en/file-translator";
import games from "@/i18n/en/games";
import grammar from "@/i18n/en/grammar";
import learn from "@/i18n/en/learn";
import ocr from "@/i18n/en/ocr";
import quotes from "@/i18n/en/quotes";
import reading from "@/i18n/en/reading";
import settings from "@/i18n/en/settings";
import stats from "@/i18n/en/stats";
import word from "@/i18n/en/word";

export default {
    backup,
    common,
    dictionary,
    editor,
    fileTranslator,
    games,
    grammar,
    learn,
    ocr,
    quotes,
    reading,
    settings,
    stats,
    word,
};
