export const cloudResults = { title: "Cloud results" } as const
