import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SelectRow from "@/components/controls/SelectRow";
import RowGroup from "@/components/ui/RowGroup";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { STUDY_DIRECTIONS } from "@/models/settings";

/** Sets the language in which tests and flash cards ask. */
export default function StudyDirectionRow(): ReactNode {
    const { t } = useTranslation("learn");
    const direction = useSetting("studyDirection");
    const updateSettings = useUpdateSettings();

    return (
        <RowGroup>
            <SelectRow
                icon="swap-horizontal"
                label={t("direction.label")}
                options={STUDY_DIRECTIONS.map((value) => ({ value, label: t(`direction.options.${value}`) }))}
                value={direction}
                onChange={(studyDirection) => updateSettings({ studyDirection })}
            />
        </RowGroup>
    );
}
