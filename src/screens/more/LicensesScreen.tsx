import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { LICENSE_NOTICES } from "@/components/about/license-notices";
import LicenseRow from "@/components/about/LicenseRow";
import ListSeparator from "@/components/ui/ListSeparator";
import Screen from "@/components/ui/Screen";

/** The licenses of the npm packages and Android libraries that the app is built from. */
export default function LicensesScreen(): ReactNode {
    const { t } = useTranslation("settings");

    return (
        <Screen title={t("about.licensesTitle")}>
            <FlatList
                data={LICENSE_NOTICES}
                keyExtractor={({ name }) => name}
                renderItem={({ item }) => <LicenseRow name={item.name} description={item.license} notice={item} />}
                ItemSeparatorComponent={ListSeparator}
                initialNumToRender={16}
                windowSize={7}
            />
        </Screen>
    );
}
