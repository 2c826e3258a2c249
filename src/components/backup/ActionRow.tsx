import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RowContent } from "@/components/controls/PressableRow";
import SettingsRow from "@/components/controls/SettingsRow";

type ActionRowProps = RowContent & { isBusy: boolean; onPress: () => void };

/** A row that starts an operation. While that runs, the row says so and cannot be pressed. */
export default function ActionRow({ isBusy, ...props }: ActionRowProps): ReactNode {
    const { t } = useTranslation("backup");
    return <SettingsRow {...props} value={isBusy ? t("working") : undefined} isDisabled={isBusy} />;
}
