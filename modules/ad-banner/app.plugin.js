const { z } = require("zod");

const defaultCampaigns = require("./default-campaigns.json");

const textSchema = z.strictObject({
    title: z.string().trim().min(1).max(40),
    body: z.string().trim().min(1).max(80),
    action: z.string().trim().min(1).max(16),
});

function createCampaignsSchema(scheme) {
    const campaignSchema = z.strictObject({
        id: z.string().min(1),
        url: z.url({ protocol: new RegExp(`^(https|${scheme})$`), error: `Expected an https:// or ${scheme}:// URL` }),
        text: z.strictObject({ en: textSchema, sk: textSchema }),
    });
    return z
        .array(campaignSchema)
        .refine((campaigns) => new Set(campaigns.map(({ id }) => id)).size === campaigns.length, "Expected unique ids");
}

/** Validates `campaigns` and embeds them in the app config, where the ads service reads them. */
module.exports = function withAdBanner(config, { campaigns = defaultCampaigns } = {}) {
    const result = createCampaignsSchema(config.scheme).safeParse(campaigns);
    if (!result.success) {
        throw new Error(`The "campaigns" option of ad-banner is invalid:\n${z.prettifyError(result.error)}`);
    }
    return { ...config, extra: { ...config.extra, adCampaigns: result.data } };
};
