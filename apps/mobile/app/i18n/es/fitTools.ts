import type { fitTools as english } from "../en/fitTools"
import type { Translation } from "../types"

export const fitTools: Translation<typeof english> = {
  title: "Siguientes pasos",
  check: {
    title: "Medir mi almohada",
    subtitle: "Comprueba si la que tienes ya te sirve",
    steps: {
      flatten: "Ahueca la almohada y colócala en el suelo o en otra superficie dura.",
      compress: "Apoya la cabeza durante un minuto, como cuando duermes.",
      measure:
        "Pide a alguien que mida con una regla desde el suelo hasta la parte más baja de tu cabeza.",
    },
    stepLabel: "Paso %{step}",
    field: "Altura medida",
    fieldHint:
      "¿No tienes ayuda? En lugar de tu cabeza, usa un peso de aproximadamente %{weight}, como una garrafa de agua.",
    submit: "Comprobar altura",
    measureAgain: "Volver a medir",
    yourPillow: "Tu almohada",
    verdict: {
      inside: "Tu almohada te sirve",
      below: "Muy baja: añade aprox.",
      above: "Muy alta: quita aprox.",
    },
    correctionNote: "Con este cambio quedaría en el centro.",
    howTo: "Qué puedes probar",
    below: {
      fill: {
        title: "Añade relleno",
        body: "Si la funda se abre, añade un puñado cada vez y repártelo bien.",
      },
      insert: {
        title: "Añade una capa",
        body: "Mete una lámina de espuma en la funda, debajo de la almohada.",
      },
      towel: {
        title: "Usa una toalla doblada",
        body: "Extiéndela bajo toda la almohada y vuelve a medir.",
      },
    },
    above: {
      fill: {
        title: "Quita relleno",
        body: "Si la funda se abre, saca un puñado cada vez y guárdalo en una bolsa.",
      },
      insert: {
        title: "Retira una capa",
        body: "Si tu almohada tiene capas extraíbles, empieza por la más fina.",
      },
      towel: {
        title: "Parte de una almohada más fina",
        body: "Si no puedes quitarle nada, eleva una más fina con una toalla doblada.",
      },
    },
    fitsNote:
      "Úsala unas noches y fíjate en cómo te sientes. El relleno se aplasta con el tiempo, así que vuelve a medirla de vez en cuando.",
    keep: "Guardar como seguimiento",
    saveAndKeep: "Guardar ajuste y seguimiento",
  },
  allMatches: {
    title: "Todas las opciones",
    open: "Ver las %{total} opciones",
    ties: {
      one: "%{count} almohada más empata con la última de la lista",
      other: "%{count} almohadas más empatan con la última de la lista",
    },
    sort: "Ordenar por",
    order: { score: "Puntuación", midpointDistance: "Cercanía a %{midpoint}" },
    filter: "Filtrar por relleno",
    allFills: "Todos los rellenos",
    done: "Listo",
    count: { one: "%{count} almohada", other: "%{count} almohadas" },
  },
  compare: {
    pickerTitle: "Comparar almohadas",
    subtitle: "Dos o tres, una junto a otra",
    title: "Comparación",
    instruction: "Elige dos o tres almohadas.",
    limit: "Puedes comparar hasta tres. Desmarca una primero.",
    submit: "Comparar (%{total} de 3)",
  },
  summary: {
    title: "Compartir un resumen",
    subtitle: "Un texto para llevar a una tienda o a un profesional",
    failed: "No se pudo compartir el resumen. Inténtalo de nuevo.",
    heading: "Mi ajuste de almohada, de Loftline (%{date})",
    ranges: "Altura estimada de la almohada con la cabeza apoyada",
    primary: "%{position} (principal)",
    lofts: "Altura aproximada que buscar en la etiqueta, para mi postura principal",
    loftLine: "%{fills}: %{medium} si es de firmeza media, %{firm} si es firme",
    none: "Ninguno",
  },
}
