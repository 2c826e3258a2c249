import { openTestDatabases } from "../../../test/support/test-databases";
import { listBundledQuotes } from "./bundled-quote-storage";

test("has 100 quotes", async () => {
    expect(await listBundledQuotes((await openTestDatabases()).dictionary)).toHaveLength(100);
});
