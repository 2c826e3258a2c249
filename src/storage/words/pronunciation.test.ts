import { joinPronunciations } from "@/domain/text/pronunciation";
import type { Entry } from "@/models/word-detail";
import { findStudyWords } from "@/storage/study/study-word-storage";
import { getWordDetail } from "@/storage/words/word-detail-storage";

import { saveTestEntry } from "../../../test/support/save-test-entry";
import { openTestDatabases } from "../../../test/support/test-databases";

async function getEnglishWord(headword: string) {
    return (await getWordDetail(await openTestDatabases(), { lang: "en", headword }))!;
}

function findNounIpa(entries: Entry[], translation: string) {
    const senses = entries.find(({ pos }) => pos === "noun")?.senses;
    return senses?.find(({ translations }) => translations.some(({ text }) => text === translation))?.ipa;
}

test.each([
    ["record", { noun: "ˈrekərd", verb: "rəˈkɔːrd" }],
    ["object", { noun: "ˈɑːbdʒekt", verb: "əbˈdʒekt" }],
    ["present", { adj: "ˈprezənt", noun: "ˈprezənt", verb: "prɪˈzent" }],
    ["estimate", { noun: "ˈestəmət", verb: "ˈestəmeɪt" }],
    ["document", { noun: "ˈdɑːkjəmənt", verb: "ˈdɑːkjəment" }],
    ["excuse", { noun: "ɪkˈskjuːs", verb: "ɪkˈskjuːz" }],
    ["use", { noun: "juːs", verb: "juːz" }],
    ["wind", { noun: "wɪnd", verb: "waɪnd" }],
    ["live", { adj: "laɪv", verb: "lɪv" }],
    ["close", { adj: "kloʊs", adv: "kloʊs", noun: "kloʊz", verb: "kloʊz" }],
    ["content", { adj: "kənˈtent", noun: "ˈkɑːntent" }],
    ["minute", { adj: "maɪˈnuːt", noun: "ˈmɪnət" }],
    ["tear", { noun: "tɪr, ter", verb: "ter" }],
])("each part of speech of %s has its own pronunciation", async (headword, expectedIpas) => {
    const { entries } = await getEnglishWord(headword);

    const ipas = Object.fromEntries(entries.map(({ pos, senses }) => [pos, joinPronunciations(senses)]));

    expect(ipas).toMatchObject(expectedIpas);
});

test.each([
    ["bow", "luk", "boʊ"],
    ["bow", "poklona", "baʊ"],
    ["row", "rad", "roʊ"],
    ["row", "hádka", "raʊ"],
    ["lead", "náskok", "liːd"],
    ["lead", "olovo", "led"],
    ["bass", "bas", "beɪs"],
    ["bass", "ostriež", "bæs"],
])("the noun %s in the sense %s is pronounced %s", async (headword, translation, expectedIpa) => {
    expect(findNounIpa((await getEnglishWord(headword)).entries, translation)).toBe(expectedIpa);
});

test.each(["book", "spring", "effect", "comment", "report"])("%s is no heteronym", async (headword) => {
    const { entries } = await getEnglishWord(headword);

    expect(joinPronunciations(entries.flatMap(({ senses }) => senses))).toBeNull();
});

test.each([
    ["read", "riːd"],
    ["perfect", "ˈpɜːrfɪkt"],
    ["polish", "ˈpɑːlɪʃ"],
    ["Polish", "ˈpoʊlɪʃ"],
    ["wind up", "waɪnd ʌp"],
    ["object to", "əbˈdʒekt tuː"],
    ["live music", "laɪv ˈmjuːzɪk"],
    ["world record", "wɜːrld ˈrekərd"],
])("the first sense of %s is pronounced %s", async (headword, expectedIpa) => {
    expect((await getEnglishWord(headword)).ipa).toBe(expectedIpa);
});

test("an edited entry keeps the pronunciation of its meanings", async () => {
    const databases = await openTestDatabases();
    const key = { lang: "en", headword: "lead" } as const;
    const meanings = ["olovo", "prvenstvo"];
    await saveTestEntry(databases.user, { ...key, meanings });

    const { entries } = (await getWordDetail(databases, key))!;

    expect(meanings.map((meaning) => findNounIpa(entries, meaning))).toEqual(["led", "liːd"]);
});

test.each([
    ["wind", { noun: "wɪnd", verb: "waɪnd" }],
    ["book", { noun: "bʊk", verb: "bʊk" }],
])("the study word %s has a pronunciation for each part of speech", async (headword, expectedIpas) => {
    const [word] = (await findStudyWords(await openTestDatabases(), [{ lang: "en", headword }])).values();

    expect(word.pronunciations).toEqual(expectedIpas);
});
