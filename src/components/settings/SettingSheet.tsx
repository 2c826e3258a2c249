import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ButtonPair from "@/components/controls/ButtonPair";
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
        <ButtonPair
            secondary={{ label: t("reset"), isDisabled: isDefault, onPress: onReset }}
            primary={{ label: t("common:actions.done"), onPress: onClose }}
        />
    );

    return (
        <Sheet title={title} footer={footer} onClose={onClose}>
            {children}
        </Sheet>
    );
}
