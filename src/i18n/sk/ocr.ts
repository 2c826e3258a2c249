import type en from "@/i18n/en/ocr";
import type { TranslationOf } from "@/i18n/translation-of";

export default {
    title: "Snímanie textu",
    allowCamera: "Povoliť fotoaparát",
    gallery: "Vybrať z galérie",
    newPhoto: "Nová fotka",
    cameraStates: {
        undetermined: {
            title: "Vyhľadajte slová z fotky",
            message: "Namierte fotoaparát na stranu, nápis alebo jedálny lístok. Fotka zostane vo vašom telefóne.",
        },
        denied: {
            title: "Slovko nemôže použiť fotoaparát",
            message: "Povoľte fotoaparát alebo vyberte fotku, ktorú už máte.",
        },
        blocked: {
            title: "Prístup k fotoaparátu je vypnutý",
            message: "Zapnite ho v nastaveniach systému v časti Povolenia alebo vyberte fotku, ktorú už máte.",
        },
        failed: { title: "Fotoaparát sa nespustil", message: "Možno ho používa iná aplikácia." },
    },
    imageFailed: {
        camera: "Fotku sa nepodarilo urobiť. Skúste to znova.",
        gallery: "Obrázok sa nepodarilo otvoriť. Vyberte iný.",
    },
    viewfinder: {
        hint: "Držte telefón pevne a text vodorovne.",
        takePhoto: "Odfotiť",
        torchOn: "Zapnúť svetlo",
        torchOff: "Vypnúť svetlo",
    },
    crop: {
        hint: "Potiahnutím rohov ohraničte text.",
        reset: "Obnoviť",
        confirm: "Prečítať text",
        failed: "Fotku sa nepodarilo prečítať. Skúste to znova alebo urobte novú.",
        corners: {
            topLeft: "Ľavý horný roh",
            topRight: "Pravý horný roh",
            bottomLeft: "Ľavý dolný roh",
            bottomRight: "Pravý dolný roh",
        },
    },
    noText: {
        title: "Nenašiel sa žiadny text",
        message: "Priblížte sa, pridajte svetlo a vyrovnajte stranu. Najlepšie sa číta tlačený text.",
        changeCrop: "Zmeniť výrez",
    },
    result: {
        toast_one: "Rozpoznalo sa {{count}} slovo",
        toast_few: "Rozpoznali sa {{count}} slová",
        toast_other: "Rozpoznalo sa {{count}} slov",
        glossAll: "Preložiť text",
        documentTitle: "Nasnímaný text",
        zoomIn: "Priblížiť",
        zoomOut: "Oddialiť",
    },
} satisfies TranslationOf<typeof en>;
