import withAdBanner from "./app.plugin";
import defaultCampaigns from "./default-campaigns.json";

const config = { scheme: "slovko", extra: { other: 1 } };
const [campaign] = defaultCampaigns;

test("embeds the default campaigns beside other extra values", () => {
    expect(withAdBanner(config).extra).toEqual({ other: 1, adCampaigns: defaultCampaigns });
});

test("embeds a publisher's https campaign", () => {
    const campaigns = [{ ...campaign, url: "https://example.com/course" }];
    expect(withAdBanner(config, { campaigns }).extra.adCampaigns).toEqual(campaigns);
});

test("an empty list turns ads off", () => {
    expect(withAdBanner(config, { campaigns: [] }).extra.adCampaigns).toEqual([]);
});

test.each(["http://example.com", "javascript:void(0)", "example.com"])("rejects the URL %s", (url) => {
    expect(() => withAdBanner(config, { campaigns: [{ ...campaign, url }] })).toThrow("[0].url");
});

test("rejects a campaign without a Slovak title", () => {
    const text = { ...campaign.text, sk: { ...campaign.text.sk, title: " " } };
    expect(() => withAdBanner(config, { campaigns: [{ ...campaign, text }] })).toThrow("[0].text.sk.title");
});

test("rejects duplicate ids", () => {
    expect(() => withAdBanner(config, { campaigns: [campaign, campaign] })).toThrow("unique ids");
});
