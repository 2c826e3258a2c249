import { createContext } from "react";

import type { ColorToken } from "@/styles/color-tokens";
import type { TextVariant } from "@/styles/typography";

/** Lets a block style the Markdown paragraphs inside it, which are rendered before their container is known. */
export const ParagraphStyleContext = createContext<{ variant?: TextVariant; color?: ColorToken }>({});
