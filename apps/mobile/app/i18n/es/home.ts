import type { home as english } from "../en/home"
import type { Translation } from "../types"

export const home: Translation<typeof english> = {
  headline: "Encuentra tu altura de almohada",
  introduction:
    "Responde unas preguntas y obtén un rango de altura y una lista de almohadas reales. Sin cuenta y sin conexión.",
  newAssessment: "Nueva evaluación",
  recentFit: "Ajuste más reciente",
  topMatch: "Mejor opción",
}
