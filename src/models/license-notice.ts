/** The license of one npm package, or of one Android library named "group:artifact". */
export type LicenseNotice = { name: string; license: string; text: string };
