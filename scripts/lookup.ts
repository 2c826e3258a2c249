import readline from "node:readline";

import { ensureDictionary } from "./dictionary/ensure-dictionary";
import { createLookupReport } from "./support/lookup-report";
import { openDatabases } from "./support/node-database";
import { runScript } from "./support/run-script";

runScript(async () => {
    await ensureDictionary();
    const databases = await openDatabases();
    for await (const query of readline.createInterface({ input: process.stdin, crlfDelay: Infinity })) {
        console.log(JSON.stringify(await createLookupReport(databases, query)));
    }
});
