import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import type { BackupSection } from "@/models/backup-rows";

type SectionCountRowProps = { section: BackupSection; countText: string };

/** The name of one section of a backup beside its row counts. */
export default function SectionCountRow({ section, countText }: SectionCountRowProps): ReactNode {
    const { t } = useTranslation("backup");
    const label = t(`sections.${section}`);

    return (
        <View
            accessible
            aria-label={`${label}, ${countText}`}
            className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2"
        >
            <AppText variant="detail" className="max-w-full">
                {label}
            </AppText>
            <AppText variant="detailStrong" className="max-w-full">
                {countText}
            </AppText>
        </View>
    );
}
