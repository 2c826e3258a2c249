import { z } from "zod";

import { nativePackages } from "@/services/native-packages";

const appInfoSchema = z.object({ version: z.string(), scheme: z.string() });

/** `scheme` is the URL scheme of deep links, without "://". */
export type AppInfo = z.infer<typeof appInfoSchema>;

/** Reads the version and the URL scheme from the embedded app config. */
export function readAppInfo(): AppInfo {
    return appInfoSchema.parse(nativePackages.loadConstants().default.expoConfig);
}
