import type { storage as english } from "../en/storage"
import type { Translation } from "../types"

export const storage: Translation<typeof english> = {
  title: "Tus datos",
  hint: "Los ajustes y seguimientos solo están en este teléfono y no se incluyen en sus copias automáticas. Crea una copia de seguridad antes de cambiar de teléfono o desinstalar la aplicación.",
  saveFailed: "No se pudo guardar. Libera espacio en el teléfono e inténtalo de nuevo.",
  deleteFailed: "No se pudo eliminar. Inténtalo de nuevo.",
  autosaveFailed: "No se pudieron guardar tus últimos cambios. Libera espacio en el teléfono.",
  startup: {
    slow: { title: "Abriendo tus datos guardados", body: "Está tardando más de lo normal." },
    failed: {
      title: "No se pudieron abrir tus datos",
      body: "No se modificó nada. Inténtalo de nuevo, o libera espacio y reinicia el teléfono.",
    },
  },
  unreadable: {
    title: {
      one: "No se puede abrir %{count} elemento guardado",
      other: "No se pueden abrir %{count} elementos guardados",
    },
    corrupt: "Algunos datos están dañados.",
    newerVersion: "Actualiza Loftline para abrir los datos de una versión más reciente.",
    readFailed:
      "No se pudieron leer algunos datos. Reinicia la aplicación para intentarlo de nuevo.",
    kept: "Esos datos se conservan sin cambios en este teléfono y no se incluyen en las copias de seguridad.",
  },
  backup: {
    action: "Crear copia de seguridad",
    hint: "Incluye tus medidas y notas; guárdala en un lugar privado",
    emptyHint: "Disponible cuando guardes un ajuste",
    failed: "No se pudo crear la copia de seguridad. Libera espacio e inténtalo de nuevo.",
  },
  restore: {
    action: "Restaurar copia de seguridad",
    hint: "Antes verás qué se añadirá",
    title: "¿Restaurar esta copia?",
    message: "Se creó el %{date}. No se reemplazará nada más reciente de este teléfono.",
    noChangesTitle: "No hay nada que restaurar",
    noChangesMessage: "La copia del %{date} no tiene nada que se pueda añadir a este teléfono.",
    count: {
      addedFits: "Ajustes nuevos",
      addedFollowUps: "Seguimientos nuevos",
      updatedFits: "Ajustes con cambios",
      updatedFollowUps: "Seguimientos con cambios",
      unchanged: "Ya están al día",
      blocked: "Omitidos",
    },
    blockedHint:
      "Los elementos omitidos tienen una versión en este teléfono que no se puede reemplazar sin riesgo.",
    confirm: "Restaurar",
    done: "Copia de seguridad restaurada",
    interrupted:
      "La restauración no terminó. Libera espacio e inténtalo de nuevo para añadir el resto.",
    failureTitle: "No se puede restaurar este archivo",
    unchanged: "No se modificó nada en este teléfono.",
    failure: {
      truncated: "El archivo está incompleto. Vuelve a copiarlo a este teléfono.",
      accountExport:
        "Es una exportación de cuenta, que no contiene ajustes guardados. Elige un archivo llamado loftline-backup.",
      notBackup:
        "No es una copia de seguridad de Loftline. Elige un archivo llamado loftline-backup.",
      newerVersion:
        "Esta copia se creó con una versión más reciente de Loftline. Actualiza primero la aplicación.",
      corrupt: "La copia contiene datos dañados. Crea una nueva en tu otro teléfono.",
      tooLarge: "El archivo supera los %{megabytes} MB, el límite de una copia de seguridad.",
      readFailed: "No se pudo leer el archivo. Descárgalo en este teléfono e inténtalo de nuevo.",
    },
  },
  erase: {
    action: "Borrar todo en este teléfono",
    title: "¿Borrar todo?",
    message:
      "Se borrarán todos los datos de Loftline en este teléfono: ajustes, seguimientos, medidas, configuración y los elementos que no se puedan abrir. También se cerrará tu sesión. No se puede deshacer. Tu cuenta y las copias de seguridad que guardaste en otro lugar se conservan.",
    confirm: "Borrar",
    done: "Se borró todo",
    failed: "No se pudo borrar todo. Inténtalo de nuevo.",
  },
}
