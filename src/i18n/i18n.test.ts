import en from "@/i18n/en/namespaces";
import { i18n } from "@/i18n/i18n";
import { applyInterfaceLanguage } from "@/i18n/interface-language";
import sk from "@/i18n/sk/namespaces";

function listPlaceholders(resource: object, prefix = ""): string[] {
    return Object.entries(resource).flatMap(([key, value]) => {
        const path = `${prefix}${key.replace(/_(one|few|many|other)$/, "")}.`;
        return typeof value === "string"
            ? [...value.matchAll(/{{(\w+)/g)].map(([, name]) => path + name)
            : listPlaceholders(value, path);
    });
}

test("Slovak strings use the same placeholders as English ones", () => {
    expect(new Set(listPlaceholders(sk))).toEqual(new Set(listPlaceholders(en)));
});

test.each([
    ["system", ["sk", "en"], "sk"],
    ["system", ["de", "sk"], "sk"],
    ["system", ["de"], "en"],
    ["sk", ["en"], "sk"],
] as const)("the preference %s on a device set to %j gives %s", (preference, deviceLanguageCodes, expectedLanguage) => {
    applyInterfaceLanguage(preference, [...deviceLanguageCodes]);

    expect(i18n.language).toBe(expectedLanguage);
});
