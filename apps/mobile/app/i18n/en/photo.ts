export const photo = { title: "Photo check" } as const
