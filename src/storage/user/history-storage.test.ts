import { listHistory, MAX_HISTORY_ROW_COUNT, recordWordView } from "@/storage/user/history-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

const START_TIME = Date.UTC(2027, 0, 9);

async function listViewedHeadwords(views: [headword: string, second: number][], filter = "") {
    const databases = await openTestDatabases();
    for (const [headword, second] of views) {
        await recordWordView(databases.user, { lang: "sk", headword }, new Date(START_TIME + second * 1000));
    }
    const items = await listHistory(databases, { filter, offset: 0, limit: 2 * MAX_HISTORY_ROW_COUNT });
    return items.map((item) => item.headword);
}

test("adds no row for a word viewed within the last 60 seconds", async () => {
    expect(
        await listViewedHeadwords([
            ["dom", 0],
            ["čas", 10],
            ["dom", 60],
        ]),
    ).toEqual(["čas", "dom"]);
});

test("adds a row for a word viewed again after 60 seconds", async () => {
    expect(
        await listViewedHeadwords([
            ["dom", 0],
            ["dom", 61],
        ]),
    ).toEqual(["dom", "dom"]);
});

test("drops the oldest row above the cap", async () => {
    const views = Array.from({ length: MAX_HISTORY_ROW_COUNT + 1 }, (_, index): [string, number] => [
        `w${index}`,
        index,
    ]);

    const headwords = await listViewedHeadwords(views);

    expect(headwords).toHaveLength(MAX_HISTORY_ROW_COUNT);
    expect(headwords.at(-1)).toBe("w1");
});

test("filters without regard to case or diacritics", async () => {
    expect(
        await listViewedHeadwords(
            [
                ["dom", 0],
                ["čas", 1],
            ],
            "CA",
        ),
    ).toEqual(["čas"]);
});

test("treats SQL wildcards in the filter as text", async () => {
    expect(await listViewedHeadwords([["dom", 0]], "d%m")).toEqual([]);
});
