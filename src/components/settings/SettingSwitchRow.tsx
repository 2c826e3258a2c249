import type { ReactNode } from "react";

import type { RowContent } from "@/components/controls/PressableRow";
import SwitchRow from "@/components/controls/SwitchRow";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";

type SettingSwitchRowProps = RowContent & { settingKey: "keyboardOnStart" | "wodHome" | "ocrToast" };

/** A switch that shows and stores the setting `settingKey`. */
export default function SettingSwitchRow({ settingKey, ...content }: SettingSwitchRowProps): ReactNode {
    const isOn = useSetting(settingKey);
    const updateSettings = useUpdateSettings();

    return <SwitchRow {...content} value={isOn} onChange={(value) => updateSettings({ [settingKey]: value })} />;
}
