import { spawnSync } from "node:child_process";

const port = process.env.PORT ?? "8081";

console.log(`\nBrowser preview:  http://localhost:${port}`);
console.log(`Device simulator: http://localhost:${port}/?page=device\n`);

const expoArguments = ["start", "dev", "--dev-client", "--port", port, ...process.argv.slice(2)];
const { status } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    env: { ...process.env, APP_VARIANT: "development", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});
process.exitCode = status ?? 0;
