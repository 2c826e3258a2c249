import { nativePackages } from "@/services/native-packages";
import type { Services } from "@/services/services";

/** Creates the real clock, random source, locale and key-value store. */
export function createCoreServices(): Pick<Services, "clock" | "random" | "locale" | "keyValueStore"> {
    const { getRandomValues, randomUUID } = nativePackages.loadCrypto();
    const { getLocales } = nativePackages.loadLocalization();
    return {
        clock: { getNow: () => new Date() },
        random: { createSeed: () => getRandomValues(new Uint32Array(1))[0], createUuid: randomUUID },
        locale: { getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []) },
        keyValueStore: nativePackages.loadAsyncStorage().default,
    };
}
