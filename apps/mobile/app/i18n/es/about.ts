import type { about as english } from "../en/about"
import type { Translation } from "../types"

export const about: Translation<typeof english> = {
  title: "Acerca de",
  subtitle: "Versión, privacidad y licencias",
  version: "Versión %{version}",
  privacyTitle: "Privacidad",
  privacy: {
    fits: {
      title: "Tus respuestas se quedan en este teléfono",
      body: "Las medidas, los ajustes guardados y los seguimientos nunca se suben ni se sincronizan, aunque inicies sesión. Solo salen en una copia de seguridad o un resumen que tú compartas.",
    },
    photos: {
      title: "Las fotos se analizan aquí",
      body: "Nunca se suben, y Loftline borra sus copias temporales. Solo se conservan las estimaciones que aceptes.",
    },
    account: {
      title: "La cuenta es opcional",
      body: "Si creas una, nuestro servidor guarda tu correo o identificador de proveedor, lo necesario para que inicies sesión y tus resultados en la nube. También ve tu dirección IP cuando usas la cuenta o la ayuda. Puedes exportar o eliminar la cuenta cuando quieras.",
    },
    tracking: {
      title: "Sin anuncios ni rastreo",
      body: "Loftline no recopila estadísticas de uso. Los enlaces de afiliado y las donaciones nunca influyen en el acceso, las puntuaciones ni el orden.",
    },
  },
  licensesTitle: "Licencias",
  licenses: { models: "Modelos de análisis de fotos", font: "Tipografía Inter" },
  licenseLanguage: "La licencia se muestra en su redacción original, en inglés.",
  crash: {
    title: "Algo salió mal",
    body: "Loftline no pudo mostrar esa pantalla. Tus ajustes guardados y las respuestas de tu evaluación siguen en este teléfono.",
    recover: "Volver al inicio",
  },
}
