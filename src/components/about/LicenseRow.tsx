import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import SettingsRow from "@/components/controls/SettingsRow";
import AppText from "@/components/ui/AppText";
import Sheet from "@/components/ui/Sheet";
import { useOpenUrl } from "@/hooks/use-open-url";
import type { LicenseNotice } from "@/models/license-notice";

type LicenseRowProps = { name: string; description: string; notice: LicenseNotice; url?: string };

const ZERO_WIDTH_SPACE = "\u200b";

/** A row that opens a sheet with the full text of `notice` and a link to `url`. */
export default function LicenseRow({ name, description, notice, url }: LicenseRowProps): ReactNode {
    const { t } = useTranslation(["settings", "common"]);
    const openUrl = useOpenUrl();
    const [isOpen, setIsOpen] = useState(false);
    // Lets a long package name wrap after a separator instead of inside a word.
    const label = name.replace(/[/:.](?=[a-z])/g, `$&${ZERO_WIDTH_SPACE}`);

    return (
        <>
            <SettingsRow label={label} description={description} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet
                    title={label}
                    footer={<Button label={t("common:actions.done")} onPress={() => setIsOpen(false)} />}
                    onClose={() => setIsOpen(false)}
                >
                    <AppText variant="detail" color="muted">
                        {t("about.license", { license: notice.license })}
                    </AppText>
                    {url !== undefined && (
                        <Button
                            variant="secondary"
                            icon="open-outline"
                            label={t("about.website")}
                            onPress={() => openUrl(url)}
                        />
                    )}
                    <AppText selectable variant="detail">
                        {notice.text}
                    </AppText>
                </Sheet>
            )}
        </>
    );
}
