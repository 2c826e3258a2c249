import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ButtonPair from "@/components/controls/ButtonPair";

type StepFooterProps = { label: string; isBusy?: boolean; onPress: () => void; onRetake: () => void };

/** The way back to the camera, beside the main action of a step. */
export default function StepFooter({ onRetake, ...mainAction }: StepFooterProps): ReactNode {
    const { t } = useTranslation("ocr");

    return (
        <View className="px-4 pb-4 pt-3">
            <ButtonPair secondary={{ label: t("newPhoto"), onPress: onRetake }} primary={mainAction} />
        </View>
    );
}
