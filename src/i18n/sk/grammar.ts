import type en from "@/i18n/en/grammar";
import type { TranslationOf } from "@/i18n/translation-of";

export default {
    title: "Gramatika",
    levelProgress: "Hotové: {{completedCount}} / {{totalCount}}",
    upNext: "Nasleduje",
    openLesson: "Otvoriť lekciu",
    allCompleted: "Dokončili ste všetky lekcie. Skóre si zlepšíte zopakovaním kvízu.",
    bestScore: "najlepšie skóre {{score}}",
    notCompleted: "zatiaľ nedokončená",
    readIn: { en: "Čítať po anglicky", sk: "Čítať po slovensky" },
    startQuiz: "Spustiť kvíz",
    instruction: "Doplňte vetu",
    gap: "vynechané miesto",
    explanation: "Prečo",
    incorrect: "Nesprávne",
    correct: "Správne",
    retryQuiz: "Zopakovať kvíz",
    nextLesson: "Ďalšia lekcia",
    allLessons: "Všetky lekcie",
} satisfies TranslationOf<typeof en>;
