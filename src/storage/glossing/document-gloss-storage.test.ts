import type { GlossedDocument } from "@/domain/documents/document";
import { glossDocument } from "@/storage/glossing/document-gloss-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

async function listSnapshots(text: string) {
    const snapshots: GlossedDocument[] = [];
    for await (const snapshot of glossDocument(await openTestDatabases(), text)) {
        snapshots.push(snapshot);
    }
    return snapshots;
}

test("yields the start of a 2 MB line before it glosses the rest", async () => {
    const text = "".padEnd(2_097_152, "the house ");
    const { value } = await glossDocument(await openTestDatabases(), text).next();
    expect(value.progressPercent).toBe(0);
    expect(value.passages[0].glosses).toMatchObject([{ headword: "the" }, { headword: "house" }]);
});

test("reports increasing progress that ends at 100", async () => {
    const percents = (await listSnapshots("A house.\n".repeat(1_000))).map((snapshot) => snapshot.progressPercent);
    expect(percents).toEqual([...new Set(percents)].sort((left, right) => left - right));
    expect(percents.length).toBeGreaterThan(2);
    expect(percents.at(-1)).toBe(100);
});

test("counts all forms of a phrase as one vocabulary item with its first sentence", async () => {
    const [{ vocabulary }] = await listSnapshots("It rained. We gave up. Go home.\nNever give it up.");
    expect(vocabulary.filter(({ word }) => word.headword === "give up")).toMatchObject([
        { occurrenceCount: 2, sentence: "We gave up." },
    ]);
});

test("saves a word with its own speaker's sentence, without the dialogue dash", async () => {
    const [{ vocabulary }] = await listSnapshots("1\n00:00:01,000 --> 00:00:02,000\n- Why?\n- Mrs. Hale had a hunch.");
    expect(vocabulary.at(-1)).toMatchObject({ word: { headword: "hunch" }, sentence: "Mrs. Hale had a hunch." });
});

test("analyzes a token once, so its occurrences in all batches share one result", async () => {
    const { passages } = (await listSnapshots("The house.\n".repeat(1_000))).at(-1);
    expect(passages.at(-1).tokens[1].word).toBe(passages[0].tokens[1].word);
});

test("lets a pending timer run between batches that need no query", async () => {
    const snapshots = glossDocument(await openTestDatabases(), "".padEnd(100_000, "the house "));
    await snapshots.next();
    await snapshots.next();
    const handleTimeout = jest.fn();
    setTimeout(handleTimeout, 0);

    await snapshots.next();

    expect(handleTimeout).toHaveBeenCalled();
});
