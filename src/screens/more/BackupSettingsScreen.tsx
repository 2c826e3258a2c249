import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function BackupSettingsScreen(): ReactNode {
    return <Screen title="BackupSettings">{null}</Screen>;
}
