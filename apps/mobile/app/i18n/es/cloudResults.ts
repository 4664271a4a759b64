import type { cloudResults as english } from "../en/cloudResults"
import type { Translation } from "../types"

export const cloudResults: Translation<typeof english> = {
  title: "Resultados en la nube",
  introduction:
    "Resultados de solo lectura vinculados a tu cuenta. Los ajustes guardados en este teléfono no se suben.",
  loading: "Cargando los resultados en la nube",
  connection: "Necesitas conexión para ver tus resultados en la nube",
  emptyTitle: "No hay resultados en la nube",
  emptyBody:
    "Esta lista muestra los resultados ya vinculados a tu cuenta. Los ajustes que guardas en este teléfono no se suben; los encuentras en Ajustes guardados.",
  unknownPillow: "Una almohada que no está en este catálogo",
}
