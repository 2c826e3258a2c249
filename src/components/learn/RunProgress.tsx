import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ProgressBar from "@/components/ui/ProgressBar";

type RunProgressProps = { completedCount: number; totalCount: number };

/** The progress bar under the header of a run. */
export default function RunProgress({ completedCount, totalCount }: RunProgressProps): ReactNode {
    const { t } = useTranslation("learn");

    return (
        <View className="px-4 pb-1 pt-3">
            <ProgressBar value={completedCount} max={totalCount} label={t("progress")} />
        </View>
    );
}
