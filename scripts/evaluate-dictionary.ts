import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { ensureDictionary } from "./dictionary/ensure-dictionary";
import { EVALUATION_SETS } from "./evaluation/evaluation-sets";
import { parseEvaluationRows, scoreRows } from "./evaluation/scoring";
import { openDatabases } from "./support/node-database";
import { runScript } from "./support/run-script";

runScript(async () => {
    const { values, positionals } = parseArgs({ allowPositionals: true, options: { misses: { type: "boolean" } } });
    if (positionals.length !== 1) {
        throw new Error("Usage: npm run evaluate:dictionary -- DIRECTORY [--misses]");
    }
    const sets = EVALUATION_SETS.map((set) => ({ ...set, file: path.join(positionals[0], `${set.name}.tsv`) }));
    const presentSets = sets.filter(({ file }) => fs.existsSync(file));
    if (presentSets.length === 0) {
        throw new Error(`None of these files exists: ${sets.map(({ file }) => file).join(", ")}`);
    }
    await ensureDictionary();
    const databases = await openDatabases();
    for (const set of presentSets) {
        const rows = parseEvaluationRows(set.file, fs.readFileSync(set.file, "utf8"));
        const { percent, misses } = await scoreRows(databases, set, rows);
        const status = percent >= set.targetPercent ? "met" : "missed";
        console.log(`${set.name.padEnd(16)} ${percent.toFixed(2)}%  target ${set.targetPercent}% ${status}`);
        if (values.misses) {
            misses.forEach((row) => console.log(`\t${row.query}\t${row.expected.join("|")}\t${row.weight}`));
        }
    }
});
