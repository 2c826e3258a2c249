import type { Config } from "tailwindcss";

import { COLOR_TOKENS } from "./src/styles/color-tokens";

export default {
    content: { relative: true, files: ["./src/**/*.{ts,tsx}", "./dev/preview/**/*.tsx"] },
    // The package publishes no module declaration for its preset.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    presets: [require("nativewind/preset")],
    darkMode: "class",
    theme: {
        extend: {
            colors: Object.fromEntries(COLOR_TOKENS.map((token) => [token, `var(--color-${token})`])),
            borderRadius: { card: "10px", button: "12px", dialog: "16px", sheet: "20px" },
        },
    },
} satisfies Config;
