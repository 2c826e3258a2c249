import type { ReactNode } from "react";
import { Pressable } from "react-native";

import AppText from "@/components/ui/AppText";

type TextButtonProps = { label: string; onPress: () => void; className?: string };

/** A small action beside other content, with a 48 dp target. */
export default function TextButton({ label, onPress, className = "" }: TextButtonProps): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            className={`min-h-12 min-w-12 justify-center active:opacity-60 ${className}`}
        >
            <AppText variant="chip" color="accent">
                {label}
            </AppText>
        </Pressable>
    );
}
