import backup from "@/i18n/sk/backup";
import common from "@/i18n/sk/common";
import dictionary from "@/i18n/sk/dictionary";
import editor from "@/i18n/sk/editor";
import fileTranslator from "@/i18n/sk/file-translator";
import games from "@/i18n/sk/games";
import grammar from "@/i18n/sk/grammar";
import learn from "@/i18n/sk/learn";
import ocr from "@/i18n/sk/ocr";
import quotes from "@/i18n/sk/quotes";
import reading from "@/i18n/sk/reading";
import settings from "@/i18n/sk/settings";
import stats from "@/i18n/sk/stats";
import word from "@/i18n/sk/word";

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
