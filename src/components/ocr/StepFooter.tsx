import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/controls/Button";

type StepFooterProps = { label: string; isBusy?: boolean; onPress: () => void; onRetake: () => void };

/** The way back to the camera, beside the main action of a step. */
export default function StepFooter({ onRetake, ...mainAction }: StepFooterProps): ReactNode {
    const { t } = useTranslation("ocr");

    return (
        <View className="flex-row gap-2.5 px-4 pb-4 pt-3">
            <Button variant="secondary" label={t("newPhoto")} onPress={onRetake} className="flex-1" />
            <Button {...mainAction} className="flex-1" />
        </View>
    );
}
