import type en from "@/i18n/en/ocr";
import type { TranslationOf } from "@/i18n/translation-of";

export default {
    title: "Snímanie textu",
    allowCamera: "Povoliť fotoaparát",
    gallery: "Vybrať z galérie",
    newPhoto: "Nová fotka",
    cameraStates: {
        undetermined: {
            title: "Vyhľadajte slová z\u00a0fotky",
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
        hint: "Držte telefón rovno a nehýbte ním.",
        takePhoto: "Odfotiť",
        torchOn: "Zapnúť svetlo",
        torchOff: "Vypnúť svetlo",
    },
    crop: {
        hint: "Potiahnutím rohov ohraničte text.",
        reset: "Celá fotka",
        confirm: "Prečítať",
        failed: "Text sa nepodarilo prečítať. Skúste to znova alebo urobte novú fotku.",
        corners: {
            topLeft: "Ľavý horný roh",
            topRight: "Pravý horný roh",
            bottomLeft: "Ľavý dolný roh",
            bottomRight: "Pravý dolný roh",
        },
    },
    noText: {
        title: "Nenašiel sa žiadny text",
        message: "Priblížte sa, posvieťte si a vyrovnajte stranu. Najlepšie sa číta tlačený text.",
        changeCrop: "Zmeniť výrez",
    },
    result: {
        toast_one: "Našlo sa {{count}} slovo",
        toast_few: "Našli sa {{count}} slová",
        toast_other: "Našlo sa {{count}} slov",
        photo: "Vaša fotka s vyznačeným rozpoznaným textom",
        glossAll: "Preložiť text",
        documentTitle: "Nasnímaný text",
        zoomIn: "Priblížiť",
        zoomOut: "Oddialiť",
    },
} satisfies TranslationOf<typeof en>;
