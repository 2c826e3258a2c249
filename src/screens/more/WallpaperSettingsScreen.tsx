import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function WallpaperSettingsScreen(): ReactNode {
    return <Screen title="WallpaperSettings">{null}</Screen>;
}
