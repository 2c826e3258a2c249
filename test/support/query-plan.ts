import type { Database } from "@/storage/database";

/** Runs `operation`, and lists the query plan steps of every `getAllAsync` call that it makes on `database`. */
export async function listQueryPlanSteps(database: Database, operation: () => Promise<unknown>) {
    const querySpy = jest.spyOn(database, "getAllAsync");
    await operation();
    const queries = [...querySpy.mock.calls];
    querySpy.mockRestore();
    const plans = await Promise.all(
        queries.map(([sql, parameters]) =>
            database.getAllAsync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters),
        ),
    );
    return plans.flat().map(({ detail }) => detail);
}
