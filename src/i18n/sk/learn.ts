import type en from "@/i18n/en/learn";
import type { TranslationOf } from "@/i18n/translation-of";

export default {
    position: "{{position}} z {{totalCount}}",
    progress: "Priebeh",
    question: {
        rightOption: "{{option}}, správna odpoveď",
        wrongOption: "{{option}}, nesprávna odpoveď",
        right: "Správne",
        wrong: "Nesprávne. Správna odpoveď je {{option}}.",
        finish: "Zobraziť výsledok",
    },
    result: {
        scoreLabel: "Skóre: {{score}} zo 100",
        maxScore: "zo 100",
        correctCount: "Správne: {{correctCount}} z {{totalCount}}",
        verdicts: { perfect: "Bez chyby!", high: "Výborne!", medium: "Ide vám to", low: "Len trénujte ďalej" },
    },
} satisfies TranslationOf<typeof en>;
