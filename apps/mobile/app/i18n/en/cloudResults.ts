export const cloudResults = {
  title: "Cloud results",
  introduction:
    "Read-only results linked to your account. Fits saved on this phone are not uploaded.",
  loading: "Loading cloud results",
  connection: "Cloud results need a connection",
  emptyTitle: "No cloud results",
  emptyBody:
    "This list shows results already linked to your account. Fits saved on this phone are not uploaded; you can find them in Saved fits.",
  unknownPillow: "A pillow that is not in this catalog",
} as const
