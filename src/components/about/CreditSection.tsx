import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LICENSE_NOTICES } from "@/components/about/license-notices";
import LicenseRow from "@/components/about/LicenseRow";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import type { Credit } from "@/models/credits";
import type { LicenseNotice } from "@/models/license-notice";

type CreditSectionProps = { title: string; credits: readonly Credit[] };

function getNotice(packageName: string): LicenseNotice {
    const notice = LICENSE_NOTICES.find(({ name }) => name === packageName);
    if (!notice) {
        throw new Error(`licenses.json has no notice for packageName "${packageName}"`);
    }
    return notice;
}

/** A group of `credits`, each of which opens its license. */
export default function CreditSection({ title, credits }: CreditSectionProps): ReactNode {
    const { t } = useTranslation("settings");

    return (
        <Section title={title}>
            <RowGroup>
                {credits.map(({ name, role, packageName, url }) => (
                    <LicenseRow
                        key={name}
                        name={name}
                        description={t(`about.credits.${role}`)}
                        notice={getNotice(packageName)}
                        url={url}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
