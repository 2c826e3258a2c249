import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import TextButton from "@/components/controls/TextButton";
import AppText from "@/components/ui/AppText";
import ProgressBar from "@/components/ui/ProgressBar";

type GlossingProgressProps = { percent: number; isRunning: boolean; onCancel: () => void; onResume: () => void };

/** The bar below an unfinished document, where its removal moves no line that is being read. */
export default function GlossingProgress({ percent, isRunning, onCancel, onResume }: GlossingProgressProps): ReactNode {
    const { t } = useTranslation(["fileTranslator", "common"]);

    return (
        <View className="border-t border-border px-4 pb-3">
            <View className="flex-row items-center gap-3">
                <AppText variant="detail" color="muted" className="flex-1 py-1">
                    {t(isRunning ? "progress.running" : "progress.canceled", { percent })}
                </AppText>
                <TextButton
                    label={t(isRunning ? "common:actions.cancel" : "progress.resume")}
                    onPress={isRunning ? onCancel : onResume}
                    className="items-end"
                />
            </View>
            <ProgressBar value={percent} max={100} label={t("progress.label")} />
        </View>
    );
}
