import type { Language } from "@/models/language";
import { nativePackages } from "@/services/native-packages";

export type AdCampaign = {
    id: string;
    /** An https URL or a deep link into the app. `linking.openUrl` opens both. */
    url: string;
    text: Record<Language, { title: string; body: string; action: string }>;
};

export type Ads = {
    /** Empty when the publisher has turned ads off. */
    getCampaigns(): AdCampaign[];
};

/** Creates the reader of the campaigns that the ad-banner config plugin validated and embedded at build time. */
export function createAds(): Ads {
    const { expoConfig } = nativePackages.loadConstants().default;
    const campaigns: AdCampaign[] = expoConfig?.extra?.adCampaigns ?? [];
    return { getCampaigns: () => campaigns };
}
