import type en from "@/i18n/en/ocr";
import type { TranslationOf } from "@/i18n/translation-of";

export default {} satisfies TranslationOf<typeof en>;
