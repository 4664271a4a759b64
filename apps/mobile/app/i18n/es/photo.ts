import type { photo as english } from "../en/photo"
import type { Translation } from "../types"

export const photo: Translation<typeof english> = { title: "Revisión con fotos" }
