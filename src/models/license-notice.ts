/** The license that `packageNames` share. `text` is null when the packages publish no license file. */
export type LicenseNotice = { packageNames: string[]; license: string; text: string | null };
