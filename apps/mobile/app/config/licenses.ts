import licenses from "../../assets/licenses.json"

export const LICENSE_IDS = ["models", "font"] as const
export type LicenseId = (typeof LICENSE_IDS)[number]

export const LICENSES: Record<
  LicenseId,
  { spdxId: string; attribution: string; paragraphs: string[] }
> = licenses
