import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAutolinking } from "./android/check-autolinking";
import { checkExport } from "./android/check-export";
import { checkPrebuild } from "./android/check-prebuild";
import { runScript } from "./support/run-script";

runScript(async () => {
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "slovko-android-"));
    try {
        await checkPrebuild(path.join(temporaryDirectory, "project"));
        checkAutolinking();
        checkExport(path.join(temporaryDirectory, "export"));
    } finally {
        await rm(temporaryDirectory, { recursive: true, force: true });
    }
});
