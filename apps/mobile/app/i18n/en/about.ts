export const about = {
  title: "About",
  subtitle: "Version, privacy and licenses",
  version: "Version %{version}",
  privacyTitle: "Privacy",
  privacy: {
    fits: {
      title: "Your answers stay on this phone",
      body: "Measurements, saved fits and follow-ups are never uploaded or synced, even when you sign in. They leave only in a backup or summary that you share.",
    },
    photos: {
      title: "Photos are analyzed here",
      body: "They are never uploaded, and Loftline deletes its temporary copies. Only the estimates that you accept are kept.",
    },
    account: {
      title: "An account is optional",
      body: "If you create one, our server keeps your email or provider ID, what it needs to sign you in, and any cloud results. It also sees your IP address when you use the account or Help. You can export or delete the account at any time.",
    },
    tracking: {
      title: "No ads or tracking",
      body: "Loftline has no analytics. Affiliate status and donations never affect access, scores or rankings.",
    },
  },
  licensesTitle: "Licenses",
  licenses: { models: "Photo analysis models", font: "Inter typeface" },
  licenseLanguage: "The license is shown in its original wording.",
  crash: {
    title: "Something went wrong",
    body: "Loftline couldn’t show that screen. Your saved fits and your assessment answers are still on this phone.",
    recover: "Back to Home",
  },
} as const
