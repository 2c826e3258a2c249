import type { Database } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";

import { openTestDatabases } from "../../test/support/test-databases";

function insertDay(user: Database, date: string) {
    return user.runAsync("INSERT INTO study_days (date) VALUES (?)", [date]);
}

test("rolls back a failed transaction without affecting a concurrent one", async () => {
    const { user } = await openTestDatabases();

    const results = await Promise.allSettled([
        runInTransaction(user, async () => {
            await insertDay(user, "2027-01-01");
            throw new Error("task failed");
        }),
        runInTransaction(user, () => insertDay(user, "2027-01-02")),
    ]);

    expect(results.map((result) => result.status)).toEqual(["rejected", "fulfilled"]);
    expect(await user.getAllAsync("SELECT date FROM study_days", [])).toEqual([{ date: "2027-01-02" }]);
});
