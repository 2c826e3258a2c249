import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

type ScrimProps = { onPress: () => void };

/** Dims what lies behind a sheet or dialog, and closes it on a tap. */
export default function Scrim({ onPress }: ScrimProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Pressable
            role="button"
            aria-label={t("actions.close")}
            onPress={onPress}
            className="absolute inset-0 bg-black/50"
        />
    );
}
