import type { AppServices } from "../appServices"

export type LinkFailure = "offline" | "failed"

/** Resolves to `null` on success. Only https opens, because `url` may come from a backup file. */
export async function openExternalLink(
  services: Pick<AppServices, "isOnline" | "openUrl">,
  url: string,
): Promise<LinkFailure | null> {
  if (!/^https:\/\/\S+$/i.test(url)) return "failed"
  if (!(await services.isOnline())) return "offline"
  try {
    await services.openUrl(url)
    return null
  } catch {
    return "failed"
  }
}
