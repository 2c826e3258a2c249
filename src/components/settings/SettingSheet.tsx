import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/controls/Button";
import Sheet from "@/components/ui/Sheet";

type SettingSheetProps = {
    title: string;
    isDefault: boolean;
    onReset: () => void;
    onClose: () => void;
    children: ReactNode;
};

/** A sheet for one setting whose changes apply at once, with Reset and Done below its controls. */
export default function SettingSheet({ title, isDefault, onReset, onClose, children }: SettingSheetProps): ReactNode {
    const { t } = useTranslation(["settings", "common"]);
    const footer = (
        <View className="flex-row gap-2.5">
            <Button
                variant="secondary"
                label={t("reset")}
                isDisabled={isDefault}
                onPress={onReset}
                className="flex-1"
            />
            <Button label={t("common:actions.done")} onPress={onClose} className="flex-1" />
        </View>
    );

    return (
        <Sheet title={title} footer={footer} onClose={onClose}>
            {children}
        </Sheet>
    );
}
