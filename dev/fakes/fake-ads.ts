import type { AdCampaign, Ads } from "@/services/ads";

import defaultCampaigns from "../../modules/ad-banner/default-campaigns.json";

export type FakeAds = Ads & { campaigns: AdCampaign[] };

/** Creates ads that start with the default campaigns. */
export function createFakeAds(): FakeAds {
    const fake: FakeAds = { campaigns: defaultCampaigns, getCampaigns: () => fake.campaigns };
    return fake;
}
