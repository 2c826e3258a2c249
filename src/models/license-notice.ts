/** The license that `packageNames` share. */
export type LicenseNotice = { packageNames: string[]; license: string; text: string };
