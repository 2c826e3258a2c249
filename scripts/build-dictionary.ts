import { parseArgs } from "node:util";

import { ensureDictionary } from "./dictionary/ensure-dictionary";
import { runScript } from "./support/run-script";

runScript(async () => {
    const { values } = parseArgs({ options: { data: { type: "string" }, output: { type: "string" } } });
    await ensureDictionary(values.data, values.output);
});
