import { type ElementPattern, findMismatches } from "./manifest-pattern";

const application = {
    $: {},
    activity: [
        { $: { "android:name": "Main", "android:exported": "true" } },
        { $: { "android:name": "Window" }, "intent-filter": [{ action: [{ $: { "android:name": "SEND" } }] }] },
    ],
};

test("accepts an element that contains the pattern", () => {
    const pattern = {
        activity: [{ name: "Window", exported: null, "intent-filter": [{ action: [{ name: "SEND" }] }] }],
    };
    expect(findMismatches(application, pattern)).toEqual([]);
});

test.each<[string, ElementPattern]>([
    ["a missing element", { service: [{ name: "Bubble" }] }],
    ["a different attribute value", { activity: [{ name: "Main", exported: "false" }] }],
    ["an attribute that must be absent", { activity: [{ name: "Main", exported: null }] }],
    ["a child of another element", { activity: [{ name: "Main", "intent-filter": [{ action: [{ name: "SEND" }] }] }] }],
])("reports %s", (_description, pattern) => {
    expect(findMismatches(application, pattern)).toHaveLength(1);
});
