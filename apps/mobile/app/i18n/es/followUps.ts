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
  heightFeedback: {
    label: "¿Cómo sentiste la altura? (opcional)",
    option: { tooLow: "Muy baja", aboutRight: "Adecuada", tooHigh: "Muy alta" },
  },
  measuredHeight: {
    label: "Altura medida (opcional)",
    hint: "Con la almohada en el suelo, desde el suelo hasta la parte más baja de tu cabeza.",
    value: "Medida: %{height}",
  },
  ownPillow: "Mi almohada",
  advice: {
    raise: "Prueba a subirla",
    lower: "Prueba a bajarla",
    newHeight: "Quedaría en aproximadamente %{height} con la cabeza apoyada.",
    method: {
      raise: "Añade relleno, una capa o una toalla doblada, y úsala unas noches.",
      lower: "Quita algo de relleno o una capa, y úsala unas noches.",
    },
    noFeedback: {
      title: "¿Cómo sientes la altura?",
      body: "Indícalo en un seguimiento para recibir una sugerencia.",
    },
    keepHeight: {
      title: "Mantén esta altura",
      body: "Te resulta adecuada, así que no hay nada que cambiar.",
    },
    contradictory: {
      title: "Sin sugerencia por ahora",
      body: "Tus últimos seguimientos son del mismo día, pero no coinciden sobre la altura. Edita uno o añade otro tras la próxima noche.",
    },
    atLimit: {
      title: "No sugerimos más cambios",
      body: "Con otro cambio podría salirse del rango de %{range} que cubre Loftline. Vuelve a medir la almohada o prueba otra.",
    },
    checkSafety: {
      title: "Revisa primero tus síntomas",
      body: "Tu rigidez de cuello es intensa o va en aumento, así que no sugerimos cambiar la altura. Si respondes que sí a alguna de estas preguntas, busca una valoración profesional.",
      action: "Responder las preguntas de seguridad",
    },
  },
  best: {
    title: "La más cómoda hasta ahora",
    summary: {
      one: "%{comfort} de 5, en %{count} seguimiento",
      other: "%{comfort} de 5 en promedio, en %{count} seguimientos",
    },
  },
  trend: {
    latest: "Última: %{level}",
    averaged: "Los seguimientos cercanos se promedian.",
    single: "Añade un seguimiento otro día para ver la evolución.",
    description:
      "%{metric}, en una escala de %{min} a %{max}: %{first} el %{firstDate}, %{last} el %{lastDate} y %{mean} en promedio.",
  },
  invitation: {
    title: "¿Qué tal tu almohada?",
    body: "Este ajuste lleva dos semanas o más sin seguimiento.",
    dismiss: "Ahora no",
  },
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
