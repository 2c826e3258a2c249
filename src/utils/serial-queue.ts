type SerialQueue = <Result>(key: object, task: () => Promise<Result>) => Promise<Result>;

/** Creates a function that starts `task` once every earlier task with the same `key` has resolved or rejected. */
export function createSerialQueue(): SerialQueue {
    const lastResults = new WeakMap<object, Promise<unknown>>();
    return (key, task) => {
        const result = (lastResults.get(key) ?? Promise.resolve()).then(task, task);
        lastResults.set(key, result);
        return result;
    };
}
