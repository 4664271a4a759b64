/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time. */
export const environment = {
  donationUrl: process.env.EXPO_PUBLIC_DONATION_URL || null,
}
