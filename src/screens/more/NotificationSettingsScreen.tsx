import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function NotificationSettingsScreen(): ReactNode {
    return <Screen title="NotificationSettings">{null}</Screen>;
}
