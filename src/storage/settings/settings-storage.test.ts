import * as fc from "fast-check";

import { DEFAULT_SETTINGS, HOME_TABS, type Settings } from "@/models/settings";
import { CorruptSettingsError, readSettings, SETTINGS_KEY } from "@/storage/settings/settings-storage";

import { createFakeCoreServices } from "../../../dev/fakes/fake-core-services";

const CUSTOM_SETTINGS: Settings = {
    ...DEFAULT_SETTINGS,
    themeId: "sepia",
    syncDark: false,
    fontColor: "#17408b",
    fontSize: 22,
    tabOrder: [...HOME_TABS].reverse(),
    wodTime: "19:30",
    suggestApp: { on: false, max: 3 },
    wallpaper: { fontSize: 48, bg: "#000000", intervalMin: 5, sourceList: "history" },
};

function createStore(json?: string) {
    const { keyValueStore } = createFakeCoreServices();
    if (json !== undefined) {
        keyValueStore.values.set(SETTINGS_KEY, json);
    }
    return keyValueStore;
}

function readPatchedSettings(patch: object) {
    return readSettings(createStore(JSON.stringify({ ...CUSTOM_SETTINGS, ...patch })));
}

test("a missing value gives the defaults", async () => {
    expect(await readSettings(createStore())).toEqual(DEFAULT_SETTINGS);
});

test.each<[keyof Settings, unknown]>([
    ["themeId", "neon"],
    ["syncDark", "false"],
    ["fontColor", "#12345"],
    ["fontSize", 11],
    ["fontSize", 29],
    ["fontSize", 16.5],
    ["fontSize", undefined],
    ["tabOrder", "words"],
    ["wodTime", "24:00"],
    ["wodTime", "08:00:30"],
    ["suggestApp", null],
    ["wallpaper", []],
])("%s = %j falls back alone", async (key, value) => {
    expect(await readPatchedSettings({ [key]: value })).toEqual({ ...CUSTOM_SETTINGS, [key]: DEFAULT_SETTINGS[key] });
});

test("an invalid field of a group leaves the group's other fields", async () => {
    const { wallpaper } = await readPatchedSettings({ wallpaper: { ...CUSTOM_SETTINGS.wallpaper, intervalMin: 0 } });

    expect(wallpaper).toEqual({ ...CUSTOM_SETTINGS.wallpaper, intervalMin: 30 });
});

test("a tab order with unknown, repeated and missing tabs keeps the order of its valid tabs", async () => {
    const { tabOrder } = await readPatchedSettings({ tabOrder: ["idioms", "slang", "history", "idioms"] });

    expect(tabOrder).toEqual(["idioms", "history", "words", "important", "favorites", "verbs", "prepositions"]);
});

test("no JSON value under one key changes another setting", async () => {
    const key = fc.constantFrom(...(Object.keys(CUSTOM_SETTINGS) as (keyof Settings)[]));

    await fc.assert(
        fc.asyncProperty(key, fc.jsonValue(), async (changedKey, value) => {
            const settings = await readPatchedSettings({ [changedKey]: value });
            expect({ ...settings, [changedKey]: CUSTOM_SETTINGS[changedKey] }).toEqual(CUSTOM_SETTINGS);
        }),
        { seed: 1, numRuns: 300 },
    );
});

test.each(['{"themeId":"sep', "", "null", "[]", "42"])("the value %j is rejected and left as it is", async (json) => {
    const store = createStore(json);

    await expect(readSettings(store)).rejects.toThrow(CorruptSettingsError);
    expect(store.values.get(SETTINGS_KEY)).toBe(json);
});

test("a failed read is not treated as a missing value", async () => {
    const store = createStore(JSON.stringify(CUSTOM_SETTINGS));
    store.shouldFailReads = true;

    await expect(readSettings(store)).rejects.toThrow("keyValueStore.getItem");
});
