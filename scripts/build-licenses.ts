import fs from "node:fs";
import path from "node:path";

import { packNotices } from "@/domain/licenses/notice-packing";

import { collectNotices } from "./licenses/collect-notices";
import { OUTPUT_DIRECTORY } from "./support/paths";
import { runScript } from "./support/run-script";

runScript(async () => {
    fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    fs.writeFileSync(path.join(OUTPUT_DIRECTORY, "licenses.json"), JSON.stringify(packNotices(collectNotices())));
});
