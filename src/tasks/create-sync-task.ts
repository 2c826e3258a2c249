import type { Runtime } from "@/context/runtime";

export type SyncTask = (runtime: Runtime) => Promise<void>;

/**
 * Creates a task that copies the result of `readState` to the device. Its runs never overlap, so an older state cannot
 * replace a newer one, and a state equal to the last one written is skipped.
 */
export function createSyncTask<State>(
    readState: (runtime: Runtime) => Promise<State>,
    writeState: (runtime: Runtime, state: State) => Promise<void>,
): SyncTask {
    const lastRuns = new WeakMap<Runtime, Promise<string | null>>();

    async function copyState(runtime: Runtime, writtenJson: string | null): Promise<string> {
        const state = await readState(runtime);
        const json = JSON.stringify(state);
        if (json !== writtenJson) {
            await writeState(runtime, state);
        }
        return json;
    }

    return async (runtime) => {
        const run = (lastRuns.get(runtime) ?? Promise.resolve(null)).then(
            (writtenJson) => copyState(runtime, writtenJson),
            () => copyState(runtime, null),
        );
        lastRuns.set(runtime, run);
        await run;
    };
}
