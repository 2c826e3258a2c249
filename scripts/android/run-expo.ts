import { spawnSync } from "node:child_process";

import { PROJECT_DIRECTORY } from "../support/paths";

/** Runs an Expo `executable` offline for the production variant, and returns its standard output. */
export function runExpo(executable: "cli" | "autolinking", commandArguments: string[]): string {
    const { status, stdout, stderr } = spawnSync(
        process.execPath,
        [require.resolve(`expo/bin/${executable}`), ...commandArguments],
        {
            cwd: PROJECT_DIRECTORY,
            encoding: "utf8",
            env: { ...process.env, APP_VARIANT: "production", CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        },
    );
    if (status !== 0) {
        throw new Error(`expo ${commandArguments.join(" ")} exited with status ${status}\n${stdout}${stderr}`);
    }
    return stdout;
}
