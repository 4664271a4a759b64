import type { common as english } from "../en/common"
import type { Translation } from "../types"

export const common: Translation<typeof english> = {
  appName: "Loftline",
  tagline: "Guía de ajuste de almohada",
  goBack: "Volver",
  goHome: "Inicio",
  next: "Siguiente",
  yes: "Sí",
  no: "No",
  cancel: "Cancelar",
  close: "Cerrar",
  delete: "Eliminar",
  tooLong: "Usa %{max} caracteres como máximo.",
  retry: "Reintentar",
  linkFailure: {
    offline: "Conéctate para abrir este enlace",
    failed: "No se puede abrir este enlace.",
  },
  disclaimer: {
    title: "Un punto de partida, no un consejo médico",
    body: "Loftline ofrece orientación educativa para personas adultas. No diagnostica, no indica tratamientos ni promete alivio. Sus medidas, fórmulas y recomendaciones son estimaciones sin validación clínica. Úsalas para comparar almohadas y revisa tu comodidad con el tiempo.",
  },
  position: { side: "De lado", back: "Boca arriba", stomach: "Boca abajo" },
  material: {
    memoryFoam: "Espuma viscoelástica",
    latex: "Látex",
    down: "Plumón",
    feather: "Pluma",
    polyester: "Poliéster",
    buckwheat: "Trigo sarraceno",
    shreddedFoam: "Espuma triturada",
    foam: "Espuma",
    gelGrid: "Rejilla de gel",
    shreddedLatex: "Látex triturado",
    water: "Agua",
  },
}
