import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function OcrScreen(): ReactNode {
    return <Screen title="Ocr">{null}</Screen>;
}
