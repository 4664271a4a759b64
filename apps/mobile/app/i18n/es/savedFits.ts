import type { savedFits as english } from "../en/savedFits"
import type { Translation } from "../types"

export const savedFits: Translation<typeof english> = {
  title: "Ajustes guardados",
  fitTitle: "Ajuste guardado",
  emptyTitle: "Aún no hay ajustes guardados",
  emptyBody: "Guarda tus resultados para volver a verlos y anotar cómo te va con cada almohada.",
  localOnly:
    "Solo están en este teléfono. Para conservarlos, crea una copia de seguridad en Configuración.",
  loading: "Cargando los ajustes guardados",
  defaultName: "%{sleeper}, %{mattress}",
  sleeper: { side: "De lado", back: "Boca arriba", stomach: "Boca abajo" },
  mattress: { soft: "colchón blando", medium: "colchón medio", firm: "colchón firme" },
  bodyHeight: "Estatura: %{height}",
  savedOn: "Guardado el %{date}",
  paused: "Recomendaciones en pausa",
  save: "Guardar ajuste",
  saved: "Ajuste guardado en este teléfono",
  view: "Ver ajuste guardado",
  manage: "Opciones",
  redo: "Repetir con cambios",
  redoHint: "Empieza otra evaluación con estas respuestas",
  actionOnFit: "%{action}: %{name}",
  rename: {
    action: "Cambiar nombre",
    title: "Cambiar el nombre",
    label: "Nombre",
    confirm: "Guardar nombre",
    done: "Nombre cambiado",
    required: "Escribe un nombre.",
  },
  delete: {
    action: "Eliminar ajuste",
    title: "¿Eliminar este ajuste?",
    message: "Se eliminará «%{name}» de este teléfono. No se puede deshacer.",
    messageWithFollowUps: {
      one: "Se eliminarán «%{name}» y su seguimiento de este teléfono. No se puede deshacer.",
      other:
        "Se eliminarán «%{name}» y sus %{count} seguimientos de este teléfono. No se puede deshacer.",
    },
    done: "Ajuste eliminado",
  },
}
