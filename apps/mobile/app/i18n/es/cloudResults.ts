import type { cloudResults as english } from "../en/cloudResults"
import type { Translation } from "../types"

export const cloudResults: Translation<typeof english> = { title: "Resultados en la nube" }
