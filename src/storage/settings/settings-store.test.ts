import { readSettings } from "@/storage/settings/settings-storage";
import { loadSettingsStore } from "@/storage/settings/settings-store";

import { createFakeCoreServices } from "../../../dev/fakes/fake-core-services";

async function createStores() {
    const { keyValueStore } = createFakeCoreServices();
    return { keyValueStore, store: await loadSettingsStore(keyValueStore) };
}

test("a patch is visible before its write ends", async () => {
    const { store } = await createStores();

    const write = store.updateSettings({ fontSize: 20 });

    expect(store.getSettings().fontSize).toBe(20);
    await write;
});

test("concurrent patches are all stored, in order", async () => {
    const { keyValueStore, store } = await createStores();

    await Promise.all([
        store.updateSettings({ fontSize: 20 }),
        store.updateSettings({ themeId: "plum" }),
        store.updateSettings({ fontSize: 24 }),
    ]);

    expect(await readSettings(keyValueStore)).toMatchObject({ fontSize: 24, themeId: "plum" });
});

test("a failed write rejects and notifies subscribers of the rollback", async () => {
    const { keyValueStore, store } = await createStores();
    const observedSizes: number[] = [];
    store.subscribe(() => observedSizes.push(store.getSettings().fontSize));
    keyValueStore.shouldFailWrites = true;

    await expect(store.updateSettings({ fontSize: 20 })).rejects.toThrow("keyValueStore.setItem");

    expect(observedSizes).toEqual([20, 16]);
});

test("a failed write rolls back its own patch and keeps the one queued after it", async () => {
    const { keyValueStore, store } = await createStores();
    jest.spyOn(keyValueStore, "setItem").mockRejectedValueOnce(new Error("disk full"));

    await Promise.allSettled([store.updateSettings({ fontSize: 20 }), store.updateSettings({ themeId: "plum" })]);

    expect(store.getSettings()).toMatchObject({ fontSize: 16, themeId: "plum" });
    expect(await readSettings(keyValueStore)).toEqual(store.getSettings());
});
