import type { Runtime } from "@/context/runtime";
import { createSerialQueue } from "@/utils/serial-queue";

export type SyncTask = (runtime: Runtime) => Promise<void>;

/**
 * Creates a task that copies the result of `readState` to the device. Its runs never overlap, so an older state cannot
 * replace a newer one, and a state equal to the last one written is skipped.
 */
export function createSyncTask<State>(
    readState: (runtime: Runtime) => Promise<State>,
    writeState: (runtime: Runtime, state: State) => Promise<void>,
): SyncTask {
    const enqueueRun = createSerialQueue();
    const writtenJsonByRuntime = new WeakMap<Runtime, string>();

    async function copyState(runtime: Runtime): Promise<void> {
        const state = await readState(runtime);
        const json = JSON.stringify(state);
        if (json === writtenJsonByRuntime.get(runtime)) {
            return;
        }
        // A failed write leaves the device's state unknown.
        writtenJsonByRuntime.delete(runtime);
        await writeState(runtime, state);
        writtenJsonByRuntime.set(runtime, json);
    }

    return (runtime) => enqueueRun(runtime, () => copyState(runtime));
}
