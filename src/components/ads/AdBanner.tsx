import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import { useServices } from "@/context/runtime-context";
import { useTheme } from "@/context/theme-context";
import { useInterfaceLanguage } from "@/hooks/use-interface-language";
import { useOpenUrl } from "@/hooks/use-open-url";

/** In a narrower window the body would be truncated, so only the title shows. */
const MIN_WIDTH_WITH_BODY_EM = 32;

/** One of the publisher's campaigns as a labelled banner; nothing when there are none. */
export default function AdBanner(): ReactNode {
    const { t } = useTranslation();
    const { ads, random } = useServices();
    const language = useInterfaceLanguage();
    const openUrl = useOpenUrl();
    const { width, fontScale } = useWindowDimensions();
    const hasBody = width >= useTheme().typography.caption.fontSize * fontScale * MIN_WIDTH_WITH_BODY_EM;
    const [seed] = useState(() => random.createSeed());
    const campaigns = ads.getCampaigns();
    const campaign = campaigns.at(seed % campaigns.length);

    if (campaign === undefined) {
        return null;
    }
    const { title, body, action } = campaign.text[language];
    return (
        <Pressable
            testID="ad-banner"
            role="link"
            aria-label={`${t("ad")}: ${title}`}
            accessibilityHint={body}
            onPress={() => openUrl(campaign.url)}
            className="min-h-12 flex-row items-center gap-2.5 border-t border-border bg-card px-4 py-1 active:bg-border"
        >
            <Badge label={t("ad")} />
            <View className="flex-1">
                <AppText variant="caption" numberOfLines={2}>
                    {title}
                </AppText>
                {hasBody && (
                    <AppText variant="caption" color="muted" numberOfLines={1}>
                        {body}
                    </AppText>
                )}
            </View>
            <AppText variant="label" color="accent">
                {action}
            </AppText>
        </Pressable>
    );
}
