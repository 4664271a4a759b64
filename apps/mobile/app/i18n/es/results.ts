import type { results as english } from "../en/results"
import type { Translation } from "../types"

export const results: Translation<typeof english> = {
  title: "Resultados",
  heroLabel: {
    side: "Al dormir de lado",
    back: "Al dormir boca arriba",
    stomach: "Al dormir boca abajo",
  },
  heroCaption: "Altura estimada de la almohada con la cabeza apoyada. No es un consejo médico.",
  educationOnly: "Solo con fines educativos",
  ranges: "Tus rangos",
  supportRange: "Rango de soporte total",
  rangeGap:
    "Ninguna altura sirve para todas tus posturas. La postura principal es la que más cuenta.",
  incompleteTitle: "Faltan algunas respuestas",
  matches: {
    title: "Mejores opciones",
    note: "Las alturas son estimaciones de cada almohada ya comprimida. Los empates se ordenan alfabéticamente por modelo.",
    closestOnly:
      "Ninguna de estas almohadas está dentro de tu rango principal. Solo son las más cercanas.",
    excluded: {
      one: "Tus filtros descartaron %{count} almohada.",
      other: "Tus filtros descartaron %{count} almohadas.",
    },
    noneExcluded: "Tus filtros no descartaron ninguna almohada.",
    emptyTitle: "Ninguna almohada del catálogo cumple estos filtros",
    emptyBody: "Tu rango de altura también sirve para cualquier otra almohada que encuentres.",
    editPreferences: "Editar preferencias",
    score: "Puntuación: %{score} de 100",
    estimatedHeight: "%{height} aprox.",
    spokenHeight: "Altura estimada: %{height}",
    coverUnknown: "Se desconoce el material de la funda; puede contener poliéster.",
  },
  reason: {
    why: "Por qué: %{reasons}",
    range: {
      side: "tu rango de lado",
      back: "tu rango boca arriba",
      stomach: "tu rango boca abajo",
    },
    inside: "Dentro de %{range}",
    below: "%{distance} por debajo de %{range}",
    above: "%{distance} por encima de %{range}",
    lessThan: "Menos de %{distance}",
    adjustablePreferred: "Ajustable, como prefieres",
    adjustableIntoRange: "Quitar relleno podría dejarla dentro del rango",
  },
  method: {
    title: "Cómo lo calculamos",
    shoulder: "Ancho de hombros",
    head: "Ancho de cabeza",
    sink: "Hundimiento del colchón",
    source: {
      photo: "Estimado a partir de tus fotos",
      height: "24,5 % de tu estatura",
      heightAndWeight: "24,5 % de tu estatura, corregido según tu peso",
      circumference: "Tu contorno de cabeza ÷ 3,3",
      default: "Un valor típico en adultos",
    },
    mattress: { soft: "Colchón blando", medium: "Colchón de firmeza media", firm: "Colchón firme" },
    midpoint: {
      side: "Punto medio de lado",
      back: "Punto medio boca arriba",
      stomach: "Punto medio boca abajo",
    },
    range: { side: "Rango de lado", back: "Rango boca arriba", stomach: "Rango boca abajo" },
    formula: {
      side: "(Hombros − cabeza) ÷ 2 − hundimiento",
      back: "4,5 % de tu estatura − la mitad del hundimiento",
      stomach: "2 % de tu estatura − la mitad del hundimiento, con un mínimo de %{minimum}",
    },
    rangeFormula: "Punto medio ± %{margin}, siempre entre %{min} y %{max}",
  },
  answers: {
    title: "Tus respuestas",
    editSafety: "Editar respuestas de seguridad",
    editMeasurements: "Editar medidas",
    safetyClear: "No a las cuatro preguntas",
    safetyFlagged: "Recomendaciones en pausa",
    head: "Cabeza: %{circumference}",
    avoiding: "Evitas: %{materials}",
    adjustable: { want: "Prefieres relleno ajustable", avoid: "Sin relleno ajustable" },
  },
}
