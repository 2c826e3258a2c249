const TRAILING_URL = /(?:^|\s)https?:\/\/\S+$/;
const QUOTATION = /^["“„«]([^"“”„«»]*)["”“»]$/;

/** Removes the quotation marks and the page URL that a browser adds to shared `text`. A bare URL leaves nothing. */
export function extractSharedText(text: string | null): string {
    const content = (text ?? "").trim().replace(TRAILING_URL, "").trim();
    return content.replace(QUOTATION, "$1").trim();
}
