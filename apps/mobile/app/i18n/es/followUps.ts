import type { followUps as english } from "../en/followUps"
import type { Translation } from "../types"

export const followUps: Translation<typeof english> = {
  title: "Seguimientos",
  count: { one: "%{count}\u00a0seguimiento", other: "%{count}\u00a0seguimientos" },
  emptyTitle: "Aún no hay seguimientos",
  emptyBody: "Después de unas noches con una almohada, anota cómo te fue.",
  showAll: "Ver los %{count} seguimientos",
  add: "Añadir seguimiento",
  newTitle: "Nuevo seguimiento",
  editTitle: "Editar seguimiento",
  save: "Guardar seguimiento",
  saved: "Seguimiento guardado",
  hasErrors: "Revisa los campos marcados.",
  date: {
    label: "Fecha",
    picker: "Elige una fecha",
    future: "Elige la fecha de hoy o una anterior.",
  },
  pillow: {
    label: "Almohada que probaste",
    source: { catalog: "Del catálogo", freeText: "Otra almohada" },
    choose: "Elige una almohada",
    name: "Nombre de la almohada",
    required: {
      catalog: "Elige la almohada que probaste.",
      freeText: "Escribe qué almohada probaste.",
    },
    search: "Busca por marca o modelo",
    matches: "Opciones para este ajuste",
    catalog: "Catálogo",
    notFoundTitle: "No se encontró ninguna almohada",
    notFoundBody: "Revisa la ortografía o conserva el nombre tal como lo escribiste.",
    useQuery: "Usar este nombre",
  },
  comfort: {
    label: "Comodidad",
    level: { 1: "Muy mala", 2: "Mala", 3: "Regular", 4: "Buena", 5: "Excelente" },
    required: "Valora tu comodidad.",
  },
  stiffness: {
    label: "Rigidez de cuello",
    level: { 0: "Ninguna", 1: "Leve", 2: "Moderada", 3: "Intensa" },
    required: "Valora la rigidez de tu cuello.",
  },
  note: { label: "Nota (opcional)", length: "%{length} de %{max} caracteres" },
  discard: {
    title: "¿Descartar los cambios?",
    message: "Lo que anotaste aquí no se ha guardado.",
    confirm: "Descartar",
    dismiss: "Seguir editando",
  },
  delete: {
    action: "Eliminar seguimiento",
    title: "¿Eliminar este seguimiento?",
    message: "Se eliminará de este teléfono el seguimiento del %{date}. No se puede deshacer.",
    done: "Seguimiento eliminado",
  },
}
