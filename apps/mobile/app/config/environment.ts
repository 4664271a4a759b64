/** Passwords and tokens travel only over https, or over http to this device's own loopback. */
export function parseApiUrl(value = ""): string | null {
  const url = value.trim().replace(/\/+$/, "")
  return /^(https:\/\/\S+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?)$/i.test(url) ? url : null
}

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time. */
export const environment = {
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  donationUrl: process.env.EXPO_PUBLIC_DONATION_URL || null,
}
