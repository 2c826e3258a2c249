import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import notices from "@/assets/generated/licenses.json";
import LicenseRow from "@/components/about/LicenseRow";
import ListSeparator from "@/components/ui/ListSeparator";
import Screen from "@/components/ui/Screen";
import type { LicenseNotice } from "@/models/license-notice";

/** The licenses of the packages that the app is built from. */
export default function LicensesScreen(): ReactNode {
    const { t } = useTranslation("settings");

    function renderNotice(notice: LicenseNotice): ReactElement {
        const [name, ...otherNames] = notice.packageNames;
        return (
            <LicenseRow
                name={otherNames.length === 0 ? name : t("about.morePackages", { name, otherCount: otherNames.length })}
                description={notice.license}
                notice={notice}
            />
        );
    }

    return (
        <Screen title={t("about.licensesTitle")}>
            <FlatList
                data={notices}
                keyExtractor={(notice) => notice.packageNames[0]}
                renderItem={({ item }) => renderNotice(item)}
                ItemSeparatorComponent={ListSeparator}
            />
        </Screen>
    );
}
