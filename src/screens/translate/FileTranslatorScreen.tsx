import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function FileTranslatorScreen(): ReactNode {
    return <Screen title="FileTranslator">{null}</Screen>;
}
