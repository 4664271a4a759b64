import type { assessment as english } from "../en/assessment"
import type { Translation } from "../types"

export const assessment: Translation<typeof english> = {
  step: "Paso %{step} de %{total}",
  updateResults: "Actualizar resultados",
  unfinished: {
    resume: "Retomar evaluación",
    resumeHint: "Sigue donde la dejaste",
    replaceTitle: "Tienes una evaluación sin terminar",
    replaceBody: "Si empiezas otra, se descartarán las respuestas que diste.",
    replace: "Descartar y empezar",
  },
  safety: {
    title: "Seguridad",
    introduction: "Algunos síntomas requieren un profesional, no otra almohada.",
    question: {
      numbness: "¿Sientes entumecimiento u hormigueo en los brazos?",
      recentInjury: "¿Has tenido una lesión o cirugía de cuello en los últimos 12 meses?",
      headaches: "¿Tienes dolores de cabeza intensos al despertar?",
      worsening: "¿Tienes algún dolor que esté empeorando?",
    },
    unanswered: "Elige sí o no.",
    incomplete: "Responde las cuatro preguntas para continuar.",
    pausedTitle: "Busca una valoración profesional",
    pausedBody:
      "Las recomendaciones de almohadas están en pausa. Consulta estos síntomas con un médico o fisioterapeuta antes de cambiar de almohada.",
    urgentSigns:
      "Acude a urgencias si notas debilidad repentina, dificultad para hablar o caminar, o un dolor de cabeza súbito y muy intenso.",
    continuePaused: "Continuar solo con fines educativos",
  },
  measurements: {
    title: "Medidas",
    introduction: "Solo necesitas tu estatura. La estimación es para personas adultas.",
    label: {
      heightCm: "Estatura",
      weightKg: "Peso (opcional)",
      headCircCm: "Contorno de cabeza (opcional)",
    },
    useLast: "Usar mis últimas medidas",
    headHint: "Rodea la cabeza con una cinta métrica, justo por encima de las cejas y las orejas.",
    error: {
      required: "Escribe tu estatura, entre %{min} y %{max}.",
      outOfRange: "Escribe un número entre %{min} y %{max}.",
      fractionalFeet:
        "Escribe los pies sin decimales y las pulgadas en la otra casilla (entre %{min} y %{max}).",
      inchesOutOfRange:
        "Las pulgadas deben ser menos de 12, para una estatura entre %{min} y %{max}.",
      metersEntered:
        "Parece una medida en metros. ¿Quisiste decir %{suggestion}? Escribe entre %{min} y %{max}.",
    },
  },
  preferences: {
    title: "Preferencias",
    positions: "Posturas al dormir",
    positionsHint: "Elige todas las que uses.",
    positionsError: "Elige al menos una postura.",
    primaryPosition: "Postura principal",
    primaryHint: "En la que pasas más tiempo.",
    primaryOption: { side: "Más de lado", back: "Más boca arriba", stomach: "Más boca abajo" },
    mattress: "Firmeza del colchón",
    mattressHint: "En un colchón más blando te hundes más y necesitas menos almohada.",
    mattressOption: { soft: "Blando", medium: "Medio", firm: "Firme" },
    adjustable: "Relleno ajustable",
    adjustableHint: "Permite añadir o quitar relleno para cambiar la altura.",
    adjustableOption: { want: "Lo prefiero", any: "Me da igual", avoid: "Evitar" },
    avoidMaterials: "Materiales que evitas",
    calculate: "Calcular",
  },
}
