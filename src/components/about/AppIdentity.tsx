import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import appIcon from "@/assets/icons/icon.png";
import AppText from "@/components/ui/AppText";
import { useServices } from "@/context/runtime-context";

/** The app's icon, name and version. */
export default function AppIdentity(): ReactNode {
    const { t } = useTranslation(["settings", "common"]);
    const { version } = useServices().appInfo;

    return (
        <View className="items-center pt-2">
            <Image aria-hidden source={appIcon} style={{ width: 72, height: 72, borderRadius: 18 }} />
            <AppText variant="headwordMedium" className="mt-2">
                {t("common:appName")}
            </AppText>
            <AppText variant="detail" className="text-center">
                {t("about.tagline")}
            </AppText>
            <AppText selectable variant="detail" color="muted">
                {t("about.version", { version })}
            </AppText>
        </View>
    );
}
